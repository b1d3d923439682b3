import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Offscreen } from '../../components/Offscreen';
import { TabScrollView } from '../../components/TabScrollView';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useDeleteMeasurement } from '../../hooks/useDeleteMeasurement';
import { useSeries } from '../../hooks/useSeries';
import { CONTENT_COLUMN } from '../../styles/tokens';
import { useCsvImport } from '../Import/useCsvImport';
import { useMeasurementEditor } from '../MeasurementEditor/useMeasurementEditor';
import { RecentlyDeletedButton } from '../RecentlyDeleted/RecentlyDeletedButton';
import { LogList } from './LogList';
import { GROUPINGS, LogToolbar } from './LogToolbar';
import { MeasurementActionsContext } from './MeasurementActionsContext';
import { useLogGrouping } from './useLogGrouping';

export function LogsScreen() {
  const baby = useCurrentBaby();
  const series = useSeries(baby);
  const [grouping, setGrouping] = useLogGrouping();
  const openEditor = useMeasurementEditor();
  const importCsv = useCsvImport(baby);
  const deleteMeasurement = useDeleteMeasurement();
  const measurementActions = {
    editMeasurement: (measurementId: string) => openEditor(baby.id, { measurementId }),
    deleteMeasurement,
  };

  if (series.rows.length === 0) {
    return (
      <TabScrollView>
        <EmptyState
          title={t`No measurements yet`}
          message={t`Log today’s weight, height or head size, or start from an earlier date.`}
        >
          <Button label={t`Log the first one`} icon="add" onPress={() => openEditor(baby.id)} />
          <Button label={t`Import a CSV file`} variant="plain" onPress={importCsv} />
          <RecentlyDeletedButton />
        </EmptyState>
      </TabScrollView>
    );
  }

  return (
    <View style={styles.screen}>
      <LogToolbar grouping={grouping} onGroupingChange={setGrouping} />
      <MeasurementActionsContext value={measurementActions}>
        {GROUPINGS.map((value) => (
          <Offscreen key={value} isHidden={value !== grouping}>
            <LogList babyId={baby.id} series={series} grouping={value} />
          </Offscreen>
        ))}
      </MeasurementActionsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...CONTENT_COLUMN, flex: 1 },
});
