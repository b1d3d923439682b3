import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { Freeze } from 'react-freeze';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { createOptions } from '../../components/options';
import { Segments } from '../../components/Segments';
import { TabScrollView } from '../../components/TabScrollView';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useDeleteMeasurement } from '../../hooks/useDeleteMeasurement';
import { useSeries } from '../../hooks/useSeries';
import { CONTENT_COLUMN, SPACING } from '../../styles/tokens';
import { ExportSheet } from '../Export/ExportSheet';
import { useCsvImport } from '../Import/useCsvImport';
import { useMeasurementEditor } from '../MeasurementEditor/useMeasurementEditor';
import { LogList } from './LogList';
import { MeasurementActionsContext } from './MeasurementActionsContext';
import { useLogGrouping } from './useLogGrouping';

const GROUPINGS = ['date', 'type'] as const;

export function LogsScreen() {
  const baby = useCurrentBaby();
  const series = useSeries(baby);
  const [grouping, setGrouping] = useLogGrouping();
  const openEditor = useMeasurementEditor();
  const openOverlay = useOpenOverlay();
  const importCsv = useCsvImport(baby);
  const deleteMeasurement = useDeleteMeasurement();
  const measurementActions = useMemo(
    () => ({
      editMeasurement: (measurementId: string) => openEditor(baby.id, measurementId),
      deleteMeasurement,
    }),
    [baby.id, openEditor, deleteMeasurement],
  );

  if (series.rows.length === 0) {
    return (
      <TabScrollView>
        <EmptyState
          title={t`No measurements yet`}
          message={t`Log today’s weight, height or head size, or start from an earlier date.`}
        >
          <Button label={t`Log the first one`} icon="add" onPress={() => openEditor(baby.id)} />
          <Button label={t`Import a CSV file`} variant="plain" onPress={importCsv} />
        </EmptyState>
      </TabScrollView>
    );
  }

  return (
    <View style={styles.screen}>
      <View style={styles.toolbar}>
        <Segments
          label={t`Grouping`}
          options={createOptions(GROUPINGS, { date: t`By date`, type: t`By type` })}
          value={grouping}
          onSelect={setGrouping}
          style={styles.segments}
        />
        <IconButton icon="download-outline" label={t`Import`} onPress={importCsv} />
        <IconButton
          icon="share-outline"
          label={t`Export`}
          onPress={() => openOverlay(<ExportSheet baby={baby} />)}
        />
      </View>
      <MeasurementActionsContext value={measurementActions}>
        {GROUPINGS.map((value) => (
          <Freeze key={value} freeze={value !== grouping}>
            <LogList babyId={baby.id} series={series} grouping={value} />
          </Freeze>
        ))}
      </MeasurementActionsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...CONTENT_COLUMN, flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  segments: { flex: 1 },
});
