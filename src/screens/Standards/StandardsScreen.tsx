import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, MAX_FONT_SCALE } from '../../components/AppText';
import { listSexOptions } from '../../components/options';
import { Select } from '../../components/Select';
import { TabScrollView } from '../../components/TabScrollView';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { getScoringAge } from '../../growth/age';
import { findTable, listTables } from '../../growth/referenceTables';
import { getPrimaryMeasure } from '../../growth/series';
import { isTableForAge, scorePointOnTable } from '../../growth/standardsTable';
import { selectNearestTable } from '../../growth/tableSelection';
import {
  CHART_TYPES,
  getSourceIndicator,
  type ChartType,
  type Sex,
  type Standard,
} from '../../growth/types';
import { useSeries } from '../../hooks/useSeries';
import { getChartTypeLabel } from '../../text/labels';
import { getStandardName } from '../../text/standardText';
import { StandardsTable } from './StandardsTable';
import { describeAgeRow, describeLatestValue } from './standardsText';

const MIN_TABLE_HEIGHT = 190;

export function StandardsScreen() {
  const baby = useCurrentBaby();
  const series = useSeries(baby);
  const formatter = useFormatter();
  const today = useToday();
  const { fontScale } = useDisplay();
  const [chosenChartType, setChartType] = useState<ChartType>();
  const [chosenSex, setSex] = useState<Sex>();
  const [standard, setStandard] = useState<Standard>();

  const chartType = chosenChartType ?? getPrimaryMeasure(series);
  const sex = chosenSex ?? baby.sex;
  const age = getScoringAge(baby, today);
  const table =
    (standard && findTable(standard, chartType)) ??
    selectNearestTable(series.context.standardChoice, chartType, age.days);
  const latestPoint =
    sex === baby.sex ? series.points[getSourceIndicator(chartType)].at(-1) : undefined;
  const isByAge = table.xAxis === 'age';
  const hasAgeRow = isByAge && isTableForAge(table, age);
  const latestScore =
    latestPoint && (hasAgeRow || !isByAge) ? scorePointOnTable(latestPoint, table) : undefined;
  const markedX = hasAgeRow ? age.days : latestScore && latestPoint?.inputs?.height.value;
  const captions = [
    isByAge ? describeAgeRow(table, baby.name, age) : undefined,
    latestPoint && latestScore && describeLatestValue(latestPoint, table, formatter, today),
  ];

  return (
    <TabScrollView>
      <View style={styles.pickers}>
        <Select
          label={t`Standard`}
          options={listTables(chartType).map(({ standard: value }) => ({
            value,
            label: getStandardName(value),
          }))}
          value={table.standard}
          onSelect={setStandard}
          style={styles.picker}
        />
        <Select
          label={t`Sex`}
          options={listSexOptions()}
          value={sex}
          onSelect={setSex}
          style={styles.picker}
        />
        <Select
          label={t`Measure`}
          options={CHART_TYPES.map((value) => ({ value, label: getChartTypeLabel(value) }))}
          value={chartType}
          onSelect={setChartType}
          style={styles.picker}
        />
      </View>
      <View
        style={[
          styles.tableArea,
          { minHeight: MIN_TABLE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) },
        ]}
      >
        <View style={StyleSheet.absoluteFill}>
          {/* Whatever moves the marked row remounts the list, which opens at that row. */}
          <StandardsTable
            key={[table.standard, chartType, markedX, formatter.options.units, fontScale].join('/')}
            table={table}
            sex={sex}
            markedX={markedX}
            latestScore={latestScore}
          />
        </View>
      </View>
      <AppText size="caption" color="softInk" align="center">
        {captions.filter((caption) => caption !== undefined).join(' ')}
      </AppText>
    </TabScrollView>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 6 },
  picker: { flexGrow: 1, maxWidth: '100%' },
  // The table fills this area and scrolls inside it; the page scrolls only with very large text.
  tableArea: { flexGrow: 1 },
});
