import { StyleSheet, View } from 'react-native';
import type { Baby } from '../records/schemas';
import { THEMES } from '../styles/themes';
import { RADII } from '../styles/tokens';
import { AppText } from './AppText';

/** The baby's initial in the baby's own theme. */
export function Avatar({ baby, isLarge }: { baby: Baby; isLarge?: boolean }) {
  const theme = THEMES[baby.theme];
  const [initial = ''] = baby.name;
  const backgroundColor = isLarge ? theme.headerEnd : theme.primary;
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large, { backgroundColor }]}>
      <AppText
        size={isLarge ? 'heading' : 'body'}
        weight="bold"
        allowFontScaling={false}
        style={{ color: isLarge ? theme.primary : theme.onPrimary }}
      >
        {initial.toUpperCase()}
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
