import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useDisplay } from '../contexts/DisplayContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { RADII, SPACING, TOUCH_TARGET } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Option } from './options';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Also called when the selected option is pressed again. */
  onSelect(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onSelect,
  style,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  const { isNarrow } = useDisplay();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'ink';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibleName ?? option.label}
            onPress={() => onSelect(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {option.icon && !isNarrow && <Icon name={option.icon} size={16} color={color} />}
              <AppText weight="semibold" color={color} align="center" style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: theme.tint,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, paddingVertical: SPACING.xs },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sheet - SPACING.xs,
  },
  selectedPill: { backgroundColor: theme.primary },
  label: { flexShrink: 1 },
}));
