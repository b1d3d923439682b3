import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useRecords } from '../hooks/useRecords';
import type { Baby } from '../records/schemas';
import { RADII } from '../styles/tokens';
import { getInitials } from '../text/babyNames';
import { AppText } from './AppText';

/** The baby's initials in the baby's own theme. */
export function Avatar({ baby, isLarge }: { baby: Baby; isLarge?: boolean }) {
  const theme = useTheme(baby.theme);
  const babies = useRecords((records) => records.babies);
  const backgroundColor = isLarge ? theme.headerEnd : theme.primary;
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large, { backgroundColor }]}>
      <AppText
        size={isLarge ? 'heading' : 'body'}
        weight="bold"
        allowFontScaling={false}
        style={{ color: isLarge ? theme.primary : theme.onPrimary }}
      >
        {getInitials(baby, babies)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 58, height: 58 },
});
