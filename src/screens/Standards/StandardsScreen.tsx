import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { listIndicatorOptions, listSexOptions, STANDARD_OPTIONS } from '../../components/options';
import { Select } from '../../components/Select';
import { TabScrollView } from '../../components/TabScrollView';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useToday } from '../../contexts/TodayContext';
import { getScoringAge, type ScoringAge } from '../../growth/age';
import { isAgeCovered, type TableKey } from '../../growth/reference';
import { resolveStandard } from '../../growth/score';
import { useSetting } from '../../hooks/useRecords';
import { describeCoverage } from '../../text/standardText';
import { StandardsTable } from './StandardsTable';

function describeMarkedRow(
  name: string,
  age: ScoringAge,
  { standard, indicator }: TableKey,
): string {
  if (age.days < 0) return `The table applies from ${name}’s due date.`;
  if (!isAgeCovered(standard, indicator, age.days)) return describeCoverage(standard, indicator);
  return `The marked row is nearest to ${name}’s ${age.isCorrected ? 'corrected age' : 'age'}.`;
}

export const StandardsScreen = memo(function StandardsScreen() {
  const baby = useCurrentBaby();
  const defaultSource = useSetting('defaultSource');
  const age = getScoringAge(baby, useToday());
  const [choices, setChoices] = useState<Partial<TableKey>>({});
  const updateChoices = (changes: Partial<TableKey>) => setChoices({ ...choices, ...changes });

  const { indicator = 'weight', sex = baby.sex } = choices;
  const standard = choices.standard ?? resolveStandard(defaultSource, indicator, age.days);
  const tableKey = { standard, indicator, sex };

  return (
    <TabScrollView>
      <View style={styles.pickers}>
        <Select
          label="Standard"
          options={STANDARD_OPTIONS}
          value={standard}
          onSelect={(value) => updateChoices({ standard: value })}
          style={styles.picker}
        />
        <Select
          label="Sex"
          options={listSexOptions()}
          value={sex}
          onSelect={(value) => updateChoices({ sex: value })}
          style={styles.picker}
        />
        <Select
          label="Measure"
          options={listIndicatorOptions()}
          value={indicator}
          onSelect={(value) => updateChoices({ indicator: value })}
          style={styles.picker}
        />
      </View>
      <View style={styles.tableArea}>
        <View style={StyleSheet.absoluteFill}>
          <StandardsTable
            key={`${standard}/${indicator}`}
            tableKey={tableKey}
            markedAgeDays={age.days}
          />
        </View>
      </View>
      <AppText size="caption" color="softInk" align="center">
        {describeMarkedRow(baby.name, age, tableKey)}
      </AppText>
    </TabScrollView>
  );
});

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  picker: { flexGrow: 1 },
  // The table fills this area and scrolls inside it; the page scrolls only with very large text.
  tableArea: { flexGrow: 1, minHeight: 200 },
});
