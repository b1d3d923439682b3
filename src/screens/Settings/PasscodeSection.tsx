import { t } from '@lingui/core/macro';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useControllers } from '../../contexts/ControllersContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useObservable } from '../../hooks/useObservable';
import { PasscodeSheet } from '../Lock/PasscodeSheet';

export function PasscodeSection() {
  const { hasPasscode } = useObservable(useControllers().lock.state);
  const openOverlay = useOpenOverlay();
  return (
    <Section label={t`Passcode`} hint={t`Asked on launch and after a minute away.`}>
      {hasPasscode ? (
        <ListCard>
          <ListRow
            icon="keypad-outline"
            title={t`Change passcode`}
            onPress={() => openOverlay(<PasscodeSheet action="change" />)}
          />
          <ListRow
            icon="lock-open-outline"
            title={t`Remove passcode`}
            onPress={() => openOverlay(<PasscodeSheet action="remove" />)}
          />
        </ListCard>
      ) : (
        <ListCard>
          <ListRow
            icon="lock-closed-outline"
            title={t`Set passcode`}
            onPress={() => openOverlay(<PasscodeSheet action="set" />)}
          />
        </ListCard>
      )}
    </Section>
  );
}
