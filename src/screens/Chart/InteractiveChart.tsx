import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeChartGeometry } from '../../chart/geometry';
import type { ChartModel } from '../../chart/model';
import { getRangeWindow, type ChartRange } from '../../chart/window';
import { MAX_FONT_SCALE } from '../../components/AppText';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import type { Interval } from '../../growth/interval';
import { useViewSize } from '../../hooks/useViewSize';
import type { Baby } from '../../records/schemas';
import { SPACING, TOUCH_TARGET } from '../../styles/tokens';
import { ChartLegend } from './ChartLegend';
import { ChartSurface } from './ChartSurface';

/** Fits seven curve labels at the normal text size. */
const MIN_CHART_HEIGHT = 130;

export interface InteractiveChartProps {
  model: ChartModel;
  range: ChartRange;
  baby: Baby;
  sibling: Baby | undefined;
  onEdit(measurementId: string): void;
}

/** The chart and its legend, with `children` as buttons beside it. It grows to fill a column. */
export function InteractiveChart({
  model,
  range,
  children,
  ...props
}: PropsWithChildren<InteractiveChartProps>) {
  const formatter = useFormatter();
  const { fontScale } = useDisplay();
  const [size, areaProps] = useViewSize();
  const [adjustedWindow, setAdjustedWindow] = useState<Interval>();

  // Another measure, standard, range or set of measurements is framed afresh.
  const [rendered, setRendered] = useState({ model, range });
  if (rendered.model !== model || rendered.range !== range) {
    setRendered({ model, range });
    setAdjustedWindow(undefined);
  }

  const window = adjustedWindow ?? getRangeWindow(model, range);
  const geometry = size && computeChartGeometry(model, window, { size, formatter, fontScale });
  return (
    <>
      <View
        {...areaProps}
        style={[styles.area, { minHeight: MIN_CHART_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) }]}
      >
        {geometry && (
          <ChartSurface
            {...props}
            geometry={geometry}
            isZoomed={adjustedWindow !== undefined}
            setWindow={setAdjustedWindow}
          />
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.legend}>
          {geometry && <ChartLegend plot={geometry} sibling={props.sibling} />}
        </View>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  footer: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  legend: { flex: 1, paddingVertical: SPACING.xs },
});
