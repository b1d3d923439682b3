import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { SPACING } from '../../styles/tokens';

/** A line at the foot of a log row.  */
export function RowRemark({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();

  return (
    <View style={styles.remark}>
      <Icon name={icon} size={16} color="softInk" />
      <AppText size="caption" color="softInk" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  remark: {
    flexDirection: 'row',
    gap: 6,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: theme.border,
  },
  text: { flex: 1 },
}));
