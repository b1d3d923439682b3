import { memo } from 'react';
import { INDICATOR_ICONS } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { arePointsEqual, type SeriesRow } from '../../growth/series';
import { INDICATORS } from '../../growth/types';
import { RADII, SPACING } from '../../styles/tokens';
import { describeBirthWeightChange, describeChange } from '../../text/changeText';
import { MeasurementTitle } from './MeasurementTitle';
import { RowRemark } from './RowRemark';
import { SwipeRow } from './SwipeRow';
import { ValueGrid } from './ValueGrid';
import { ValueLine } from './ValueLine';

interface MeasurementCardProps {
  row: SeriesRow;
  sharesDate: boolean;
  isHighlighted: boolean;
}

function MeasurementCardContent({ row, sharesDate, isHighlighted }: MeasurementCardProps) {
  const formatter = useFormatter();
  const styles = useStyles();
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
  const { note } = row.measurement;
  const birthWeightText = row.weight && describeBirthWeightChange(row.weight, formatter);

  return (
    <SwipeRow measurementId={row.measurement.id} isHighlighted={isHighlighted} style={styles.card}>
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
      {birthWeightText !== undefined && <RowRemark icon="flag-outline" text={birthWeightText} />}
      {note !== undefined && <RowRemark icon="chatbubble-outline" text={note} />}
    </SwipeRow>
  );
}

/** One measurement in the log by date. A save rebuilds every `row`, which only a comparison by value can skip. */
export const MeasurementCard = memo(
  MeasurementCardContent,
  (previous, next) =>
    previous.sharesDate === next.sharesDate &&
    previous.isHighlighted === next.isHighlighted &&
    INDICATORS.every((indicator) => arePointsEqual(previous.row[indicator], next.row[indicator])),
);

const useStyles = createThemedStyles((theme) => ({
  card: {
    marginBottom: SPACING.md,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADII.card,
  },
}));
