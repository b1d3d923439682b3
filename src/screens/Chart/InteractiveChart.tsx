import { useMemo, useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getInitialWindow } from '../../chart/ageWindow';
import { describeChartPoint, summarizeChart } from '../../chart/description';
import { computeChartGeometry, type Size } from '../../chart/geometry';
import type { AgeWindow, ChartModel, ChartPoint } from '../../chart/model';
import { ChartCanvas } from '../../components/ChartCanvas';
import { IconButton } from '../../components/IconButton';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useMeasurementEditor } from '../MeasurementEditor/useMeasurementEditor';
import { PointTooltip } from './PointTooltip';
import { useChartGesture } from './useChartGesture';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface InteractiveChartProps {
  model: ChartModel;
  size: Size;
  currentAgeDays: number;
}

export function InteractiveChart({ model, size, currentAgeDays }: InteractiveChartProps) {
  const baby = useCurrentBaby();
  const formatter = useFormatter();
  const openEditor = useMeasurementEditor();
  const [adjustedWindow, setAdjustedWindow] = useState<AgeWindow>();
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint>();

  // Another measure, standard or set of measurements is framed afresh.
  const [renderedModel, setRenderedModel] = useState(model);
  if (renderedModel !== model) {
    setRenderedModel(model);
    setAdjustedWindow(undefined);
    setSelectedPoint(undefined);
  }

  const { units } = formatter.options;
  const geometry = useMemo(
    () =>
      computeChartGeometry(
        model,
        adjustedWindow ?? getInitialWindow(model, currentAgeDays),
        size,
        units,
      ),
    [model, adjustedWindow, currentAgeDays, size, units],
  );
  const summary = useMemo(
    () => summarizeChart(model, baby.name, formatter),
    [model, baby.name, formatter],
  );
  const gesture = useChartGesture(geometry, {
    setWindow: setAdjustedWindow,
    selectPoint: setSelectedPoint,
  });
  const selectedPosition = geometry.babyLine.find(
    ({ point, isVisible }) => isVisible && point === selectedPoint,
  );
  const description = selectedPoint && describeChartPoint(model, selectedPoint, formatter);
  const selectedIndex = selectedPoint ? model.points.indexOf(selectedPoint) : -1;

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const previousIndex = selectedPoint ? selectedIndex - 1 : model.points.length - 1;
    const nextIndex = nativeEvent.actionName === 'increment' ? selectedIndex + 1 : previousIndex;
    setAdjustedWindow(undefined);
    setSelectedPoint(model.points[nextIndex] ?? selectedPoint);
  }

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={summary}
          aria-valuemin={0}
          aria-valuemax={model.points.length}
          aria-valuenow={selectedIndex + 1}
          aria-valuetext={
            description ? `${description.headline}, ${description.detail}` : 'No point selected'
          }
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={stepSelection}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <ChartCanvas geometry={geometry} />
        </View>
      </GestureDetector>
      {adjustedWindow && (
        <IconButton
          icon="scan-outline"
          label="Reset zoom"
          onPress={() => setAdjustedWindow(undefined)}
          style={styles.resetButton}
        />
      )}
      {selectedPosition && description && (
        <PointTooltip
          position={selectedPosition}
          chartSize={size}
          description={description}
          onEdit={() => openEditor(baby.id, selectedPosition.point.source.measurement.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  resetButton: { position: 'absolute', top: 0, left: 42 },
});
