import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { useFormatter } from '../contexts/FormatterContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { needsWho2007 } from '../growth/coverage';
import { scorePoint } from '../growth/score';
import type { SeriesPoint } from '../growth/series';
import { applyWho2007Setting } from '../growth/tableSelection';
import { useSetting } from '../hooks/useRecords';
import { RADII, SPACING } from '../styles/tokens';
import { describeChangeWithInterval } from '../text/changeText';
import { getPercentileLabel } from '../text/labels';
import { explainPoint } from '../text/percentileText';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { FactList } from './FactList';
import { Sheet } from './Sheet';
import { Who2007Button } from './StandardNote';
import { ValueText } from './ValueText';

const MARKER_SIZE = 18;

export function PercentileSheet({ point }: { point: SeriesPoint }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const { indicator, value } = point;
  // `point` predates a tap on the WHO 2007 button below.
  const choice = applyWho2007Setting(point.context.standardChoice, useSetting('usesWho2007'));
  const score = scorePoint(point, choice);
  const { summary, transition, facts, notes } = explainPoint(point, formatter, choice);
  const change = describeChangeWithInterval(point, formatter);
  return (
    <Sheet title={getPercentileLabel(indicator)}>
      <View style={styles.summaryCard}>
        <View style={styles.figures}>
          <View style={styles.value}>
            <ValueText indicator={indicator} value={value} size="display" />
            {change !== undefined && (
              <AppText size="caption" color="softInk">
                {change}
              </AppText>
            )}
          </View>
          {score.status === 'scored' && (
            <AppText size="display" weight="bold" color="primary">
              {formatter.formatScore(score)}
            </AppText>
          )}
        </View>
        {score.status === 'scored' && (
          <View aria-hidden style={styles.track}>
            <View style={styles.medianTick} />
            <View style={[styles.marker, { left: `${score.percentile}%` }]} />
          </View>
        )}
        <AppText size="label" weight="semibold">
          {summary}
        </AppText>
      </View>
      {needsWho2007([point], choice) && <Who2007Button variant="secondary" />}
      <Banner tone="info" message={transition} />
      <FactList facts={facts} />
      <AppText size="caption" color="softInk">
        {[
          ...notes,
          t`A doctor’s number can differ if it uses another standard or a rounded age. A percentile is not a grade, and this is not medical advice.`,
        ].join(' ')}
      </AppText>
    </Sheet>
  );
}

const useStyles = createThemedStyles((theme) => ({
  summaryCard: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: theme.tint,
  },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { flexShrink: 1 },
  track: {
    height: 8,
    justifyContent: 'center',
    marginHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: theme.band,
  },
  medianTick: { alignSelf: 'center', width: 2, height: 14, backgroundColor: theme.primary },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: theme.card,
    backgroundColor: theme.babyLine,
  },
}));
