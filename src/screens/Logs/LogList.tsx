import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SectionLabel } from '../../components/Section';
import { useFormatter } from '../../contexts/FormatterContext';
import { HighlightedIdContext } from '../../contexts/HighlightContext';
import type { CalendarDate } from '../../growth/calendarDate';
import type { GrowthSeries } from '../../growth/series';
import type { Indicator } from '../../growth/types';
import type { Settings } from '../../records/schemas';
import { SPACING, TAB_BUTTON_CLEARANCE } from '../../styles/tokens';
import { describeGain } from '../../text/changeText';
import type { DateStyle } from '../../text/localeFormat';
import { LogHeader } from './LogHeader';
import {
  DEFAULT_EXTENTS,
  expandToMeasurement,
  getItemKey,
  getItemMeasurementId,
  listItemsByDate,
  listItemsByType,
  type LogItem,
  type SectionExtent,
} from './logItems';
import { MeasurementCard } from './MeasurementCard';
import { SectionFooter, SectionHeader, SectionValue } from './SectionRows';

/** Holding the scroll position, which is FlashList's default, would hide a new top row. */
const NO_POSITION_HOLDING = { disabled: true };
const DRAW_DISTANCE = 250;
/** About one screen of items, so that the first layout takes one pass. */
const FIRST_BATCHES = { date: { initialDrawBatchSize: 5 }, type: { initialDrawBatchSize: 8 } };

const getItemType = (item: LogItem) => item.type;

function DateHeading({ date, dateStyle }: { date: CalendarDate; dateStyle: DateStyle }) {
  return <SectionLabel label={useFormatter().formatDate(date, dateStyle)} style={styles.heading} />;
}

interface LogListProps {
  babyId: string;
  series: GrowthSeries;
  grouping: Settings['logGrouping'];
}

export function LogList({ babyId, series, grouping }: LogListProps) {
  const highlightedId = useContext(HighlightedIdContext);
  const formatter = useFormatter();
  const listRef = useRef<FlashListRef<LogItem>>(null);
  // Off-screen rows are drawn only once the list moves.
  const [hasScrolled, setHasScrolled] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const [extents, setExtents] = useState(DEFAULT_EXTENTS);
  const [expandedId, setExpandedId] = useState<string>();
  if (expandedId !== highlightedId) {
    setExpandedId(highlightedId);
    if (highlightedId && grouping === 'type')
      setExtents(expandToMeasurement(extents, series, highlightedId));
  }

  const items = grouping === 'date' ? listItemsByDate(series) : listItemsByType(series, extents);

  // Another baby's log reuses the mounted rows, and starts from its newest measurement.
  const shownBabyIdRef = useRef(babyId);
  useEffect(() => {
    if (shownBabyIdRef.current !== babyId) listRef.current?.scrollToTop({ animated: false });
    shownBabyIdRef.current = babyId;
  }, [babyId]);

  const highlightedIndex = highlightedId
    ? items.findIndex((item) => getItemMeasurementId(item) === highlightedId)
    : -1;
  useEffect(() => {
    if (!isLoaded || highlightedIndex < 0) return;
    // Index 0 is the heading above the newest row.
    if (highlightedIndex === 1) listRef.current?.scrollToTop({ animated: false });
    else
      void listRef.current?.scrollToIndex({
        index: highlightedIndex,
        viewPosition: 0.5,
        animated: false,
      });
  }, [isLoaded, highlightedId, highlightedIndex]);

  const renderItem = ({ item }: { item: LogItem }) => {
    const changeExtent = (indicator: Indicator, extent: SectionExtent) =>
      setExtents((current) => ({ ...current, [indicator]: extent }));
    const isHighlighted = getItemMeasurementId(item) === highlightedId;
    switch (item.type) {
      case 'month':
        return <DateHeading date={item.date} dateStyle="monthYear" />;
      case 'year':
        return <DateHeading date={item.date} dateStyle="year" />;
      case 'measurement':
        return (
          <MeasurementCard
            row={item.row}
            sharesDate={item.sharesDate}
            isHighlighted={isHighlighted}
          />
        );
      case 'sectionHeader':
        return <SectionHeader section={item.section} onChangeExtent={changeExtent} />;
      case 'value':
        return (
          <SectionValue
            point={item.point}
            gainText={describeGain(item.point, formatter)}
            sharesDate={[item.point.previous, item.point.next].some(
              (other) => other?.date === item.point.date,
            )}
            isLast={item.isLast}
            isHighlighted={isHighlighted}
          />
        );
      case 'sectionFooter':
        return <SectionFooter section={item.section} onChangeExtent={changeExtent} />;
    }
  };

  return (
    <FlashList
      ref={listRef}
      data={items}
      ListHeaderComponent={LogHeader}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      drawDistance={hasScrolled ? DRAW_DISTANCE : 0}
      onScroll={() => setHasScrolled(true)}
      overrideProps={FIRST_BATCHES[grouping]}
      maintainVisibleContentPosition={NO_POSITION_HOLDING}
      onLoad={() => setIsLoaded(true)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: TAB_BUTTON_CLEARANCE },
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
