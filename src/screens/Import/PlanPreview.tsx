import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PagedList } from '../../components/PagedList';
import { PercentileBadge } from '../../components/PercentileBadge';
import { Section } from '../../components/Section';
import { useFormatter } from '../../contexts/FormatterContext';
import type { ImportPlan } from '../../csv/importPlan';
import { previewImport, type PreviewedEntry } from '../../csv/importPreview';
import type { SkippedRow } from '../../csv/readRows';
import type { GrowthSeries } from '../../growth/series';
import { MEASURES } from '../../growth/types';
import { SPACING } from '../../styles/tokens';
import { getIndicatorLabel } from '../../text/labels';

function PreviewRow({ planned, row, warnings }: PreviewedEntry) {
  const formatter = useFormatter().withOptions({ preciseWeights: true });
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <AppText weight="semibold" style={styles.fill}>
          {formatter.formatDate(planned.date)}
        </AppText>
        <AppText size="caption" color="softInk">
          Line {planned.line}
        </AppText>
      </View>
      {MEASURES.map(
        (measure) =>
          row[measure] && (
            <View key={measure} style={styles.line}>
              <AppText size="caption" color="softInk" style={styles.fill}>
                {getIndicatorLabel(measure)}{' '}
                <AppText weight="bold">
                  {formatter.formatValue(measure, row[measure].value)}
                </AppText>{' '}
                from {planned.sourceTexts[measure]}
              </AppText>
              <PercentileBadge point={row[measure]} isStacked />
            </View>
          ),
      )}
      {planned.note !== undefined && (
        <AppText size="caption" color="softInk">
          Note: {planned.note}
        </AppText>
      )}
      {warnings.length > 0 && (
        <AppText size="caption" weight="semibold" color="notice">
          {warnings.join(' ')}
        </AppText>
      )}
    </View>
  );
}

function renderMeasurement(measurement: PreviewedEntry) {
  return <PreviewRow key={measurement.planned.line} {...measurement} />;
}

function renderSkippedRow({ line, reason }: SkippedRow) {
  return (
    <AppText key={line} size="caption" style={styles.row}>
      Line {line}: {reason}
    </AppText>
  );
}

export function PlanPreview({ plan, series }: { plan: ImportPlan; series: GrowthSeries }) {
  const formatter = useFormatter();
  const entries = useMemo(
    () => previewImport(plan.entries, series, formatter),
    [plan, series, formatter],
  );
  const groups = {
    'To import, worth a look': entries.filter(({ warnings }) => warnings.length > 0),
    'To import': entries.filter(({ warnings }) => warnings.length === 0),
  };
  return (
    <>
      {Object.entries(groups).map(
        ([label, items]) =>
          items.length > 0 && (
            <Section key={label} label={`${label} (${formatter.formatNumber(items.length)})`}>
              <PagedList items={items} renderItem={renderMeasurement} />
            </Section>
          ),
      )}
      {plan.skippedRows.length > 0 && (
        <Section label={`Skipped (${formatter.formatNumber(plan.skippedRows.length)})`}>
          <PagedList items={plan.skippedRows} renderItem={renderSkippedRow} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, padding: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
