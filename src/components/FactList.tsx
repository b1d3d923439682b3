import { StyleSheet } from 'react-native';
import { useDisplay } from '../contexts/DisplayContext';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { ListCard } from './Card';
import { ResponsiveRow } from './ResponsiveRow';

/** A card of label and value pairs. */
export function FactList({ facts }: { facts: readonly { label: string; text: string }[] }) {
  const { hasLargeText } = useDisplay();
  return (
    <ListCard>
      {facts.map(({ label, text }, index) => (
        <ResponsiveRow key={index} accessible style={styles.row}>
          <AppText color="softInk" style={styles.label}>
            {label}
          </AppText>
          <AppText weight="semibold" align={hasLargeText ? undefined : 'right'} style={styles.text}>
            {text}
          </AppText>
        </ResponsiveRow>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, columnGap: SPACING.lg, rowGap: 0 },
  label: { flexShrink: 0 },
  text: { flexGrow: 1, flexShrink: 1 },
});
