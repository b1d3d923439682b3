import { createThemedStyles } from '../contexts/ThemeContext';
import { RADII } from '../styles/tokens';
import { Button } from './Button';

export function AddCard({ label, onPress }: { label: string; onPress(): void }) {
  const styles = useStyles();
  return <Button label={label} icon="add" variant="plain" onPress={onPress} style={styles.card} />;
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    minHeight: 64,
    backgroundColor: theme.card,
    borderColor: theme.band,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
}));
