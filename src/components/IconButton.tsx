import { createThemedStyles } from '../contexts/ThemeContext';
import { RADII, TOUCH_TARGET } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'tint' | 'header' | 'plain';
}

export function IconButton({
  icon,
  label,
  variant = 'tint',
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} color={variant === 'tint' ? 'primary' : 'ink'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tint: { backgroundColor: theme.tint },
  header: { backgroundColor: theme.translucentCard },
}));
