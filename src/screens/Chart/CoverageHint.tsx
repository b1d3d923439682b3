import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import type { ChartModel } from '../../chart/model';
import { Banner } from '../../components/Banner';
import { isScoredOnlyBy, listOuterPoints, needsWho2007 } from '../../growth/coverage';
import type { GrowthSeries } from '../../growth/series';
import { isIndicator } from '../../growth/types';
import { useChangeSettings } from '../../hooks/useChangeSettings';
import { SPACING } from '../../styles/tokens';
import { listCoverageLimits } from '../../text/standardText';
import { useSelectChart } from './ChartSelectionContext';

/** Says why points have no curves, and offers a standard only if it covers them. */
export function CoverageHint({ series, model }: { series: GrowthSeries; model: ChartModel }) {
  const selectChart = useSelectChart();
  const changeSettings = useChangeSettings();
  const { chartType, standardChoice } = model;
  if (!isIndicator(chartType)) return null;
  const points = series.points[chartType];
  const limits = listCoverageLimits(listOuterPoints(points), standardChoice);
  if (limits.length === 0) return null;

  function findAction() {
    if (needsWho2007(points, standardChoice))
      return { label: t`Use WHO 2007`, onPress: () => changeSettings({ usesWho2007: true }) };
    if (points.some((point) => isScoredOnlyBy(point, standardChoice, 'auto')))
      return { label: t`Show Auto`, onPress: () => selectChart({ standard: 'auto' }) };
    return undefined;
  }

  return (
    <View style={styles.hint}>
      <Banner tone="info" message={limits.join(' · ')} action={findAction()} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
