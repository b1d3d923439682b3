import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useFieldStyles } from './TextField';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon: IconName;
  isInvalid?: boolean;
  onPress(): void;
}

/** A form field that shows a value and opens a picker. */
export function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: PickerFieldProps) {
  const fieldStyles = useFieldStyles();
  return (
    <Touchable
      aria-label={valueText ? `${label}, ${valueText}` : label}
      onPress={onPress}
      style={[fieldStyles.outline, isInvalid && fieldStyles.invalidOutline, styles.field]}
    >
      <AppText size="label" color={valueText ? 'ink' : 'softInk'} style={styles.value}>
        {valueText ?? placeholder}
      </AppText>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  value: { flex: 1 },
});
