import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { useDisplay } from '../contexts/DisplayContext';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Card, Divider } from './Card';
import { ResponsiveRow } from './ResponsiveRow';

/** A card of label and value pairs. */
export function FactList({ facts }: { facts: readonly { label: string; text: string }[] }) {
  const { hasLargeText } = useDisplay();
  return (
    <Card>
      {facts.map(({ label, text }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ResponsiveRow accessible style={styles.row}>
            <AppText color="softInk" style={styles.label}>
              {label}
            </AppText>
            <AppText
              weight="semibold"
              align={hasLargeText ? undefined : 'right'}
              style={styles.text}
            >
              {text}
            </AppText>
          </ResponsiveRow>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, columnGap: SPACING.lg, rowGap: 0 },
  label: { flexShrink: 0 },
  text: { flexGrow: 1, flexShrink: 1 },
});
