import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { useRevealOnError } from './RevealingScrollView';

export function SectionLabel({ label, style }: { label: string; style?: StyleProp<TextStyle> }) {
  return (
    <AppText
      role="heading"
      size="caption"
      weight="bold"
      color="primary"
      style={[styles.label, style]}
    >
      {label}
    </AppText>
  );
}

interface SectionProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

export function Section({ label, hint, error, children }: SectionProps) {
  const ref = useRef<View>(null);
  useRevealOnError(ref, error);

  return (
    <View ref={ref} style={styles.section}>
      <SectionLabel label={label} />
      {children}
      <ErrorText message={error} />
      {hint !== undefined && (
        <AppText size="caption" color="softInk" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginBottom: SPACING.sm },
  label: { letterSpacing: 1.5, textTransform: 'uppercase', paddingHorizontal: SPACING.xs },
  hint: { paddingHorizontal: SPACING.xs },
});
