import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PercentileBadge } from '../../components/PercentileBadge';
import { ValueText } from '../../components/ValueText';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { SeriesPoint } from '../../growth/series';
import { SPACING } from '../../styles/tokens';

export function BmiRow({ point }: { point: SeriesPoint | undefined }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText weight="semibold" style={styles.label}>
        BMI
      </AppText>
      {point ? (
        <>
          <ValueText indicator="bmi" value={point.value} />
          <PercentileBadge point={point} variant="card" />
        </>
      ) : (
        <AppText size="caption" color="softInk" align="right" style={styles.hint}>
          Needs weight and height
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: theme.tint,
  },
  label: { flexGrow: 1, flexShrink: 0 },
  hint: { flexShrink: 1 },
}));
