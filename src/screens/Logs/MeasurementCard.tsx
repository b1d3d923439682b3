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
import { arePointsEqual, type SeriesRow } from '../../growth/series';
import { INDICATORS } from '../../growth/types';
import { SPACING } from '../../styles/tokens';
import { describeBirthWeightChange, describeChange } from '../../text/changeText';
import { getIndicatorLabel } from '../../text/labels';
import { MeasurementTitle } from './MeasurementTitle';
import { RowRemark } from './RowRemark';
import { SwipeRow } from './SwipeRow';
import { ValueLine } from './ValueLine';

/** Each indicator keeps its column, whether or not the row has it. */
function ValueGrid({ row }: { row: SeriesRow }) {
  const formatter = useFormatter();
  const { hasLargeText, isNarrow } = useDisplay();

  return (
    <View style={hasLargeText ? styles.wrappingGrid : styles.grid}>
      {INDICATORS.map((indicator) => {
        const point = row[indicator];
        if (!point)
          return hasLargeText ? null : <View key={indicator} style={COLUMN_STYLES[indicator]} />;
        return (
          <View key={indicator} style={[styles.cell, !hasLargeText && COLUMN_STYLES[indicator]]}>
            <AppText size="caption" color="softInk">
              {getIndicatorLabel(indicator)}
            </AppText>
            <ValueText
              indicator={indicator}
              value={point.value}
              size={isNarrow ? 'body' : 'label'}
            />
            <PercentileBadge point={point} variant="plain" isStacked />
            {point.previous && (
              <AppText size="caption" color="softInk">
                {describeChange(point, formatter)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

interface MeasurementCardProps {
  row: SeriesRow;
  sharesDate: boolean;
  isHighlighted: boolean;
}

function MeasurementCardContent({ row, sharesDate, isHighlighted }: MeasurementCardProps) {
  const formatter = useFormatter();
  const { isNarrow } = useDisplay();
  const points = INDICATORS.flatMap((indicator) => row[indicator] ?? []);
  const onlyPoint = points.length === 1 ? points[0] : undefined;
  const title = (
    <MeasurementTitle
      measurement={row.measurement}
      sharesDate={sharesDate}
      isUnderHeading
      isInline={!onlyPoint}
    />
  );
  return (
    <Card testID="log-row" style={styles.card}>
      <SwipeRow measurementId={row.measurement.id} isHighlighted={isHighlighted}>
        <View style={styles.content}>
          {onlyPoint ? (
            <ValueLine
              point={onlyPoint}
              isNamed={isNarrow || onlyPoint.indicator !== 'weight'}
              changeText={describeChange(onlyPoint, formatter)}
            >
              {!isNarrow && <IconTile name={INDICATOR_ICONS[onlyPoint.indicator]} />}
              {title}
            </ValueLine>
          ) : (
            <>
              {title}
              <ValueGrid row={row} />
            </>
          )}
          <RowRemark
            icon="flag-outline"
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
    previous.sharesDate === next.sharesDate &&
    previous.isHighlighted === next.isHighlighted &&
    INDICATORS.every((indicator) => arePointsEqual(previous.row[indicator], next.row[indicator])),
);

const COLUMN_STYLES = StyleSheet.create({
  weight: { width: '31%' },
  height: { width: '27%' },
  head: { width: '24%' },
  bmi: { width: '18%' },
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  grid: { flexDirection: 'row' },
  wrappingGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, alignItems: 'flex-start' },
});
