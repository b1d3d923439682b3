import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ColorRole } from '../styles/themes';
import { RADII, SPACING, TOUCH_TARGET } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ResponsiveRow } from './ResponsiveRow';
import { Touchable } from './Touchable';

export const TONES = {
  info: { color: 'primary', background: 'tint', icon: 'information-circle' },
  good: { color: 'good', background: 'goodTint', icon: 'checkmark-circle' },
  notice: { color: 'notice', background: 'noticeTint', icon: 'alert-circle' },
  error: { color: 'error', background: 'errorTint', icon: 'alert-circle' },
} satisfies Record<string, { color: ColorRole; background: ColorRole; icon: IconName }>;

export type Tone = keyof typeof TONES;

interface BannerProps {
  tone: Tone;
  /** Nothing is rendered without a message. */
  message: string | undefined;
  title?: string;
  icon?: IconName;
  action?: { label: string; accessibleName?: string; onPress(): void };
}

export function Banner({ tone, message, title, icon, action }: BannerProps) {
  const theme = useTheme();
  const { color, background, icon: toneIcon } = TONES[tone];
  useAnnouncement(tone === 'info' ? undefined : message);
  if (!message) return null;
  return (
    <View style={[styles.banner, { backgroundColor: theme[background] }]}>
      <Icon name={icon ?? toneIcon} size={20} color={color} />
      <ResponsiveRow style={styles.content}>
        <View style={styles.text}>
          {title !== undefined && (
            <AppText weight="semibold" color={color}>
              {title}
            </AppText>
          )}
          <AppText role={tone === 'error' ? 'alert' : 'status'} size="caption" color={color}>
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable
            aria-label={action.accessibleName}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText weight="semibold" color={color}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </ResponsiveRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  content: { flex: 1, rowGap: 0 },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
