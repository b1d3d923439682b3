import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useControllers } from '../../contexts/ControllersContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useObservable } from '../../hooks/useObservable';
import { PasscodeSheet } from '../Lock/PasscodeSheet';

export function DataSection() {
  const navigation = useNavigation();
  const { hasPasscode } = useObservable(useControllers().lock.state);
  const openOverlay = useOpenOverlay();

  return (
    <Section label={t`Your data`}>
      <ListCard>
        <ListRow
          icon="cloud-upload-outline"
          title={t`Backup`}
          subtitle={t`Dropbox, a file or another phone`}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={hasPasscode ? t`Change passcode` : t`Set passcode`}
          onPress={() => openOverlay(<PasscodeSheet action={hasPasscode ? 'change' : 'set'} />)}
        />
        {hasPasscode && (
          <ListRow
            icon="lock-open-outline"
            title={t`Remove passcode`}
            onPress={() => openOverlay(<PasscodeSheet action="remove" />)}
          />
        )}
      </ListCard>
    </Section>
  );
}
