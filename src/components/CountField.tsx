import { StyleSheet, View } from 'react-native';
import { useDisplay } from '../contexts/DisplayContext';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { TextField } from './TextField';

interface CountFieldProps {
  label: string;
  unit: string;
  value: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
}

/** A whole-number input followed by its unit. */
export function CountField({ unit, ...fieldProps }: CountFieldProps) {
  const { hasLargeText } = useDisplay();
  return (
    <View style={styles.row}>
      <TextField
        inputMode="numeric"
        {...fieldProps}
        style={hasLargeText ? styles.largeTextInput : styles.input}
      />
      <AppText color="softInk">{unit}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // On a phone, an input with `flexGrow` makes its row take the full width of the parent.
  input: { width: 68 },
  largeTextInput: { width: 100 },
});
