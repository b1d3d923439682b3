import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OverlayHost } from '../../components/OverlayHost';
import { Screen } from '../../components/Screen';
import type { LoadProblem } from '../../services/startup';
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

export function RecoveryScreen({ problem, onReload }: { problem: LoadProblem; onReload(): void }) {
  return (
    <OverlayHost>
      <Screen title="Inchling">
        <EmptyState {...TEXTS[problem.status]}>
          <Button label="Try again" onPress={onReload} />
        </EmptyState>
        {problem.status === 'damaged' && (
          <RecoveryOptions partial={problem.partial} onRecovered={onReload} />
        )}
      </Screen>
    </OverlayHost>
  );
}
