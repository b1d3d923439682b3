import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function RecoveryScreen({ onReload }: { onReload(): void }) {
  return (
    <Screen title="Inchling">
      <EmptyState
        title="Your records couldn’t be opened"
        message="Nothing has been changed or erased."
      >
        <Button label="Try again" onPress={onReload} />
      </EmptyState>
    </Screen>
  );
}
