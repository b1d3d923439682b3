import { t } from '@lingui/core/macro';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OverlayHost } from '../../components/OverlayHost';
import { Screen } from '../../components/Screen';
import type { LoadStatus } from '../../controllers/storage/openRecords';
import { APP_NAME } from '../../text/labels';
import { RecoveryOptions } from './RecoveryOptions';

const getTexts = () => ({
  damaged: {
    title: t`Your records couldn’t be opened`,
    message: t`Inchling hasn’t changed or erased anything. Try again, or choose a way to get them back.`,
  },
  newerVersion: {
    title: t`Please update Inchling`,
    message: t`Your records were saved by a newer version. They are untouched, and open again after the update.`,
  },
});

interface RecoveryScreenProps {
  status: Exclude<LoadStatus, 'ready'>;
  onReload(): void;
}

export function RecoveryScreen({ status, onReload }: RecoveryScreenProps) {
  return (
    <OverlayHost>
      <Screen title={APP_NAME}>
        <EmptyState {...getTexts()[status]}>
          <Button label={t`Try again`} onPress={onReload} />
        </EmptyState>
        {status === 'damaged' && <RecoveryOptions onRecovered={onReload} />}
      </Screen>
    </OverlayHost>
  );
}
