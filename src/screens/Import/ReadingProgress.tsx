import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { RADII, SPACING } from '../../styles/tokens';

export function ReadingProgress({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const label = t`Reading the file…`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText size="caption" color="softInk" align="center">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { minHeight: 50, justifyContent: 'center', gap: SPACING.sm },
  track: { borderRadius: RADII.pill, backgroundColor: theme.tint },
  bar: { height: SPACING.sm, borderRadius: RADII.pill, backgroundColor: theme.primary },
}));
