import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useDisplay } from '../contexts/DisplayContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { RADII, SPACING, TOUCH_TARGET } from '../styles/tokens';
import { AppText, getMaxControlFontScale } from './AppText';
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
  /** Sizes the control to its labels. In a row, growing segments would take all the width on a phone. */
  isContentSized?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onSelect,
  isContentSized,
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
            style={[styles.target, !isContentSized && styles.growingTarget]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {option.icon && !isNarrow && <Icon name={option.icon} size={16} color={color} />}
              <AppText
                weight="semibold"
                color={color}
                align="center"
                maxFontSizeMultiplier={getMaxControlFontScale('body')}
                style={styles.label}
              >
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
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: theme.tint,
  },
  target: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  growingTarget: { flexGrow: 1 },
  pill: {
    minHeight: TOUCH_TARGET - 2 * SPACING.xs,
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
