import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChartCanvas } from '../../components/ChartCanvas';
import { ChartTitle } from '../../components/ChartTitle';
import type { Indicator } from '../../growth/types';
import { useViewSize } from '../../hooks/useViewSize';
import { computeExportGeometry } from '../../reports/reportPage';
import type { ReportInput } from '../../reports/reportText';
import { COLORS } from '../../styles/themes';
import { SPACING } from '../../styles/tokens';

interface ChartPreviewProps {
  input: ReportInput;
  indicator: Indicator;
  /** Receives the opaque view that is captured as the chart image. */
  captureRef: Ref<View>;
}

export function ChartPreview({ input, indicator, captureRef }: ChartPreviewProps) {
  const [size, chartAreaProps] = useViewSize();
  const geometry = size && computeExportGeometry(input, indicator, size);
  return (
    <Card>
      <View ref={captureRef} collapsable={false} style={styles.picture}>
        <View style={styles.heading}>
          <ChartTitle indicator={indicator} />
          <AppText size="caption" color="softInk" style={styles.caption}>
            {input.baby.name} · {geometry?.model.tableKey.standard}
          </AppText>
        </View>
        <View {...chartAreaProps} style={styles.chartArea}>
          {geometry && <ChartCanvas geometry={geometry} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { paddingVertical: SPACING.sm, backgroundColor: COLORS.card },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
  },
  caption: { flexShrink: 1 },
  chartArea: { height: 220 },
});
