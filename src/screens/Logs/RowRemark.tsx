import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { COLORS } from '../../styles/themes';
import { SPACING } from '../../styles/tokens';

/** A line at the foot of a log row. Renders nothing without `text`. */
export function RowRemark({ icon, text }: { icon: IconName; text: string | undefined }) {
  if (!text) return null;
  return (
    <View style={styles.remark}>
      <Icon name={icon} size={16} color="softInk" />
      <AppText size="caption" color="softInk" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: {
    flexDirection: 'row',
    gap: 6,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  text: { flex: 1 },
});
