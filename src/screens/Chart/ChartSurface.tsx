import { select, t } from '@lingui/core/macro';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { describeChartPoint, summarizeChart } from '../../chart/description';
import type { ChartGeometry } from '../../chart/geometry';
import type { ChartPoint } from '../../chart/model';
import { listVisiblePoints } from '../../chart/plot';
import { ChartCanvas } from '../../components/ChartCanvas';
import { IconButton } from '../../components/IconButton';
import { useTheme } from '../../contexts/ThemeContext';
import type { Interval } from '../../growth/interval';
import type { Baby } from '../../records/schemas';
import { SPACING } from '../../styles/tokens';
import { PointTooltip } from './PointTooltip';
import { useChartGesture } from './useChartGesture';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A sibling's percentile is among the sibling's own sex, whichever curves are drawn. */
function describeSiblingScore({ name, sex }: Baby): string {
  return select(sex, { female: `${name}, among girls`, other: `${name}, among boys` });
}

interface ChartSurfaceProps {
  geometry: ChartGeometry;
  baby: Baby;
  sibling: Baby | undefined;
  isZoomed: boolean;
  /** Undefined resets the window. */
  setWindow: Dispatch<SetStateAction<Interval | undefined>>;
  onEdit(measurementId: string): void;
}

/** The canvas with its gestures, selected point and screen reader actions. */
export function ChartSurface({
  geometry,
  baby,
  sibling,
  isZoomed,
  setWindow,
  onEdit,
}: ChartSurfaceProps) {
  const theme = useTheme();
  const { model, formatter, area } = geometry;
  const [selectedPoint, selectPoint] = useState<ChartPoint>();
  const gesture = useChartGesture(geometry, { setWindow, selectPoint });

  const visiblePoints = listVisiblePoints(geometry);
  const selectedIndex = visiblePoints.findIndex(({ point }) => point === selectedPoint);
  const selected = visiblePoints[selectedIndex];
  const isSiblingSelected = sibling && selected && model.siblingPoints.includes(selected.point);
  const description = selected && {
    owner: isSiblingSelected ? describeSiblingScore(sibling) : undefined,
    ...describeChartPoint(model, selected.point, formatter),
  };

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const previousIndex = (selected ? selectedIndex : visiblePoints.length) - 1;
    const nextIndex = nativeEvent.actionName === 'increment' ? selectedIndex + 1 : previousIndex;
    selectPoint(visiblePoints[nextIndex]?.point ?? selectedPoint);
  }

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={summarizeChart(model, baby.name, formatter)}
          aria-valuemin={0}
          aria-valuemax={visiblePoints.length}
          aria-valuenow={selectedIndex + 1}
          aria-valuetext={
            description
              ? Object.values(description).filter(Boolean).join(', ')
              : t`No point selected`
          }
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={stepSelection}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <ChartCanvas
            geometry={geometry}
            theme={theme}
            hidesLatestValue={selected !== undefined}
          />
        </View>
      </GestureDetector>
      {isZoomed && (
        <IconButton
          icon="refresh"
          label={t`Reset zoom`}
          onPress={() => setWindow(undefined)}
          style={{ position: 'absolute', top: area.top, left: area.left + SPACING.xs }}
        />
      )}
      {selected && description && (
        <PointTooltip
          key={selected.point.source.measurement.id}
          geometry={geometry}
          anchor={selected}
          description={description}
          onEdit={
            isSiblingSelected ? undefined : () => onEdit(selected.point.source.measurement.id)
          }
        />
      )}
    </>
  );
}
