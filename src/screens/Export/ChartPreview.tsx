import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { listChartCaptions } from '../../chart/description';
import { computeChartGeometry, MAX_LABEL_FONT_SCALE } from '../../chart/geometry';
import type { ChartModel } from '../../chart/model';
import { getRangeWindow } from '../../chart/window';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChartCanvas } from '../../components/ChartCanvas';
import { useDisplay } from '../../contexts/DisplayContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useViewSize } from '../../hooks/useViewSize';
import type { ReportInput } from '../../reports/reportText';
import { SPACING } from '../../styles/tokens';
import { getChartTypeLabel } from '../../text/labels';

const CHART_HEIGHT = 200;

interface ChartPreviewProps {
  input: ReportInput;
  model: ChartModel;
  /** Receives the opaque view that is captured as the chart image. */
  captureRef: Ref<View>;
}

export function ChartPreview({ input: { baby, formatter }, model, captureRef }: ChartPreviewProps) {
  const theme = useTheme(baby.theme);
  const { fontScale } = useDisplay();
  const [size, areaProps] = useViewSize();
  const geometry =
    size && computeChartGeometry(model, getRangeWindow(model), { size, formatter, fontScale });
  return (
    <Card>
      <View
        ref={captureRef}
        collapsable={false}
        style={[styles.picture, { backgroundColor: theme.card }]}
      >
        <AppText role="heading" weight="semibold" style={styles.text}>
          {baby.name} · {getChartTypeLabel(model.chartType)}
        </AppText>
        <View
          {...areaProps}
          style={{ height: CHART_HEIGHT * Math.min(fontScale, MAX_LABEL_FONT_SCALE) }}
        >
          {geometry && <ChartCanvas geometry={geometry} theme={theme} />}
        </View>
        <AppText size="caption" color="softInk" style={styles.text}>
          {geometry && listChartCaptions(geometry).join(' · ')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  text: { paddingHorizontal: SPACING.md },
});
