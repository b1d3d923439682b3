import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { INDICATOR_ICONS } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { PercentileBadge } from '../../components/PercentileBadge';
import { ValueText } from '../../components/ValueText';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { arePointsEqual, type SeriesPoint, type SeriesRow } from '../../growth/series';
import { INDICATORS } from '../../growth/types';
import { SPACING } from '../../styles/tokens';
import { describeBirthWeightChange, describeChange } from '../../text/changeText';
import { getIndicatorLabel } from '../../text/labels';
import { MeasurementTitle } from './MeasurementTitle';
import { RowRemark } from './RowRemark';
import { SwipeRow } from './SwipeRow';
import { ValueLine } from './ValueLine';

function ValueGrid({ points }: { points: SeriesPoint[] }) {
  const formatter = useFormatter();
  const { hasLargeText } = useDisplay();
  return (
    <View style={hasLargeText ? styles.wrappingGrid : styles.grid}>
      {points.map((point) => (
        <View
          key={point.indicator}
          style={[styles.cell, point.indicator === 'weight' && styles.weightCell]}
        >
          <AppText size="caption" color="softInk">
            {getIndicatorLabel(point.indicator)}
          </AppText>
          <ValueText indicator={point.indicator} value={point.value} />
          <PercentileBadge point={point} variant="plain" isStacked />
          {point.previous && (
            <AppText size="caption" color="softInk">
              {describeChange(point, formatter)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

function MeasurementCardContent({
  row,
  isHighlighted,
}: {
  row: SeriesRow;
  isHighlighted: boolean;
}) {
  const formatter = useFormatter();
  const { isNarrow } = useDisplay();
  const points = INDICATORS.flatMap((indicator) => row[indicator] ?? []);
  const onlyPoint = points.length === 1 ? points[0] : undefined;
  const title = (
    <MeasurementTitle measurement={row.measurement} isUnderMonthHeading isInline={!onlyPoint} />
  );
  return (
    <Card testID="log-row" style={styles.card}>
      <SwipeRow measurementId={row.measurement.id} isHighlighted={isHighlighted}>
        <View style={styles.content}>
          {onlyPoint ? (
            <ValueLine point={onlyPoint} changeText={describeChange(onlyPoint, formatter)}>
              {!isNarrow && <IconTile name={INDICATOR_ICONS[onlyPoint.indicator]} />}
              {title}
            </ValueLine>
          ) : (
            <>
              {title}
              <ValueGrid points={points} />
            </>
          )}
          <RowRemark
            icon="scale-outline"
            text={row.weight && describeBirthWeightChange(row.weight, formatter)}
          />
          <RowRemark icon="chatbubble-outline" text={row.measurement.note} />
        </View>
      </SwipeRow>
    </Card>
  );
}

/** One measurement in the log by date. A save rebuilds the series but renders only the rows it affects. */
export const MeasurementCard = memo(
  MeasurementCardContent,
  (previous, next) =>
    previous.isHighlighted === next.isHighlighted &&
    INDICATORS.every((indicator) => arePointsEqual(previous.row[indicator], next.row[indicator])),
);

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  grid: { flexDirection: 'row', gap: SPACING.xs },
  wrappingGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, alignItems: 'flex-start' },
  // Pounds and ounces can take two lines.
  weightCell: { flexShrink: 1 },
});
