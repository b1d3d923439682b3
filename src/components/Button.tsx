import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import type { ColorRole } from '../styles/themes';
import { RADII, SPACING, TOUCH_TARGET } from '../styles/tokens';
import { AppText, getMaxControlFontScale } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  destructive: 'error',
} satisfies Record<string, ColorRole>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const theme = useTheme();
  const color = LABEL_COLORS[variant];
  const textSize = isCompact ? 'body' : 'label';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={theme[color]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <AppText
        size={textSize}
        maxFontSizeMultiplier={getMaxControlFontScale(textSize)}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: theme.primary },
  secondary: { backgroundColor: theme.tint },
  plain: { minHeight: TOUCH_TARGET },
  destructive: { backgroundColor: theme.errorTint },
}));
