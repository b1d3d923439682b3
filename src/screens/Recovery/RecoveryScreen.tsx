import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OverlayHost } from '../../components/OverlayHost';
import { Screen } from '../../components/Screen';
import type { LoadStatus } from '../../controllers/storage/openRecords';
import { RecoveryOptions } from './RecoveryOptions';

const TEXTS = {
  damaged: {
    title: 'Your records couldn’t be opened',
    message:
      'Inchling hasn’t changed or erased anything. Try again, or choose a way to get them back.',
  },
  newerVersion: {
    title: 'Please update Inchling',
    message:
      'Your records were saved by a newer version. They are untouched, and open again after the update.',
  },
};

interface RecoveryScreenProps {
  status: Exclude<LoadStatus, 'ready'>;
  onReload(): void;
}

export function RecoveryScreen({ status, onReload }: RecoveryScreenProps) {
  return (
    <OverlayHost>
      <Screen title="Inchling">
        <EmptyState {...TEXTS[status]}>
          <Button label="Try again" onPress={onReload} />
        </EmptyState>
        {status === 'damaged' && <RecoveryOptions onRecovered={onReload} />}
      </Screen>
    </OverlayHost>
  );
}
