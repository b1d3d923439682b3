import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { listChartCaptions } from '../../chart/description';
import type { Plot } from '../../chart/plot';
import { AppText } from '../../components/AppText';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { getCorrectionDays } from '../../growth/age';
import type { Baby } from '../../records/schemas';
import { SPACING } from '../../styles/tokens';

function describeSiblingLine({ model, siblingLine }: Plot, sibling: Baby): string {
  const { name } = sibling;
  if (model.siblingPoints.length === 0) return t`${name} has no entries for this chart`;
  if (siblingLine.length === 0) return t`${name} has no entries in this range`;
  if (model.xAxis === 'height') return name;
  return getCorrectionDays(sibling) > 0 ? t`${name}, by corrected age` : t`${name}, by age`;
}

export function ChartLegend({ plot, sibling }: { plot: Plot; sibling: Baby | undefined }) {
  const styles = useStyles();
  return (
    <>
      {sibling && (
        <View style={styles.sibling}>
          <View style={styles.dash} />
          <View style={styles.dash} />
          <AppText size="caption" weight="semibold" color="siblingLine" style={styles.name}>
            {describeSiblingLine(plot, sibling)}
          </AppText>
        </View>
      )}
      <AppText size="caption" color="softInk">
        {listChartCaptions(plot).join(' · ')}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  sibling: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
  dash: { width: 7, height: 2, backgroundColor: theme.siblingLine },
}));
