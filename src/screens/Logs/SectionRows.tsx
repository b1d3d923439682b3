import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon, INDICATOR_ICONS } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../contexts/FormatterContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { arePointsEqual, type SeriesPoint } from '../../growth/series';
import type { Indicator } from '../../growth/types';
import { RADII, SPACING } from '../../styles/tokens';
import { describeBirthWeightChange, describeTotalChange } from '../../text/changeText';
import { formatMeasurementCount, getIndicatorLabel } from '../../text/labels';
import type { LogSection, SectionExtent } from './logItems';
import { MeasurementTitle } from './MeasurementTitle';
import { SwipeRow } from './SwipeRow';
import { ValueLine } from './ValueLine';

interface SectionProps {
  section: LogSection;
  onChangeExtent(indicator: Indicator, extent: SectionExtent): void;
}

export function SectionHeader({
  section: { indicator, points, extent },
  onChangeExtent,
}: SectionProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const isEmpty = points.length === 0;
  const isExpanded = extent !== 'folded' && !isEmpty;
  const emptyText =
    indicator === 'bmi' ? t`Needs weight and height on one date` : t`No entries yet`;
  const summary = [formatMeasurementCount(points.length), describeTotalChange(points, formatter)]
    .filter(Boolean)
    .join(' · ');
  const style = [styles.slice, styles.header, !isExpanded && styles.lastSlice];
  const content = (
    <>
      <IconTile name={INDICATOR_ICONS[indicator]} />
      <View style={styles.headerText}>
        <AppText weight="semibold">{getIndicatorLabel(indicator)}</AppText>
        <AppText size="caption" color="softInk">
          {isEmpty ? emptyText : summary}
        </AppText>
      </View>
    </>
  );
  if (isEmpty) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onChangeExtent(indicator, isExpanded ? 'folded' : 'recent')}
      style={style}
    >
      {content}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="ink" />
    </Touchable>
  );
}

interface SectionValueProps {
  point: SeriesPoint;
  gainText: string | undefined;
  sharesDate: boolean;
  isLast: boolean;
  isHighlighted: boolean;
}

function SectionValueContent({
  point,
  gainText,
  sharesDate,
  isLast,
  isHighlighted,
}: SectionValueProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const birthWeightText = describeBirthWeightChange(point, formatter);
  return (
    <SwipeRow
      measurementId={point.measurement.id}
      indicator={point.indicator}
      isHighlighted={isHighlighted}
      style={[styles.slice, isLast && styles.lastSlice]}
    >
      <ValueLine point={point} changeText={gainText}>
        <MeasurementTitle
          measurement={point.measurement}
          sharesDate={sharesDate}
          indicator={point.indicator}
        />
      </ValueLine>
      {birthWeightText !== undefined && (
        <AppText size="caption" color="softInk">
          {birthWeightText}
        </AppText>
      )}
    </SwipeRow>
  );
}

export const SectionValue = memo(
  SectionValueContent,
  (previous, next) =>
    previous.gainText === next.gainText &&
    previous.sharesDate === next.sharesDate &&
    previous.isLast === next.isLast &&
    previous.isHighlighted === next.isHighlighted &&
    arePointsEqual(previous.point, next.point),
);

export function SectionFooter({
  section: { indicator, points, extent },
  onChangeExtent,
}: SectionProps) {
  const styles = useStyles();
  const isShowingAll = extent === 'all';
  const label = isShowingAll ? t`Show fewer` : t`Show all ${{ count: points.length }}`;
  return (
    <View style={[styles.slice, styles.lastSlice]}>
      <Button
        label={label}
        aria-label={`${label}, ${getIndicatorLabel(indicator)}`}
        variant="plain"
        isCompact
        onPress={() => onChangeExtent(indicator, isShowingAll ? 'recent' : 'all')}
      />
    </View>
  );
}

// A section is one card drawn in slices, so that the list can recycle its rows.
const useStyles = createThemedStyles((theme) => ({
  slice: {
    backgroundColor: theme.card,
    borderColor: theme.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  lastSlice: {
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  headerText: { flex: 1 },
}));
