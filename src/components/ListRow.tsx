import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDisplay } from '../contexts/DisplayContext';
import { useTheme } from '../contexts/ThemeContext';
import { SPACING } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** A separate control at the end of the row; replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isBusy?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isBusy,
  onPress,
}: ListRowProps) {
  const theme = useTheme();
  const { hasLargeText } = useDisplay();
  const content = (
    <>
      {!hasLargeText && leading}
      {icon && !hasLargeText && <IconTile name={icon} />}
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        {subtitle !== undefined && (
          <AppText size="caption" color="softInk">
            {subtitle}
          </AppText>
        )}
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={theme.primary} />}
      {onPress && !trailing && !isBusy && <Icon name="chevron-forward" size={18} color="softInk" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          aria-busy={isBusy}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  main: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
