import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TONES, type Tone } from '../../components/Banner';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeContext';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/tokens';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  message: string;
  onPress(): void;
  onDismiss(): void;
}

/** One line that leads to its remedy, and can be dismissed. */
export function Notice({ tone, icon, message, onPress, onDismiss }: NoticeProps) {
  const theme = useTheme();
  const { color, background } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: theme[background] }]}>
      <Touchable aria-label={message} onPress={onPress} style={styles.main}>
        <Icon name={icon} size={20} color={color} />
        <AppText weight="semibold" color={color} style={styles.message}>
          {message}
        </AppText>
      </Touchable>
      <IconButton icon="close" label={t`Dismiss: ${message}`} variant="plain" onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control },
  main: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1 },
});
