import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText, MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { computeReferenceValues } from '../../growth/reference';
import type { ReferenceTable } from '../../growth/referenceTables';
import type { CoveredScore } from '../../growth/score';
import {
  findNearestRowIndex,
  listStandardsRows,
  type StandardsRow,
} from '../../growth/standardsTable';
import type { Sex } from '../../growth/types';
import { convertFromSi } from '../../growth/units';
import { MAX_CONTENT_WIDTH, SPACING, TEXT_SIZES } from '../../styles/tokens';
import { describeCells, getXHeading } from './standardsText';
import { computeRowHeight, LABEL_WIDTH, TableRow, type RowLayout } from './TableRow';
import { ValuesRow } from './ValuesRow';

/** The widths that keep "102.4" apart from its neighbors, in caption and body text. */
const MIN_CELL_WIDTH = 45;
const REGULAR_CELL_WIDTH = 52;
/** Enough for values under 100. */
const SHORT_VALUE_CELL_WIDTH = 39;
/** The card's border and a row's padding. */
const ROW_INSET = 14;
/** Off-screen rows are drawn only once the table is touched. */
const DRAW_DISTANCE = 200;

/** Leaves the marked row in view on the smallest phone. */
const MAX_HEIGHT_ABOVE_MARKED_ROW = 50;

function chooseLayout(rowWidth: number, columnCount: number): RowLayout {
  const cellWidth = (rowWidth - LABEL_WIDTH) / columnCount;
  if (cellWidth < MIN_CELL_WIDTH) return 'stacked';
  return cellWidth < REGULAR_CELL_WIDTH ? 'compact' : 'regular';
}

interface StandardsTableProps {
  table: ReferenceTable;
  sex: Sex;
  /** The row nearest to this age or height is marked and scrolled to. */
  markedX: number | undefined;
  /** Shown as a dot in the marked row. */
  latestScore: CoveredScore | undefined;
}

export function StandardsTable({ table, sex, markedX, latestScore }: StandardsTableProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const fontScale = Math.min(useDisplay().fontScale, MAX_FONT_SCALE);
  const rowWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg - ROW_INSET;
  const listRef = useRef<FlashListRef<StandardsRow>>(null);
  const [isTouched, setIsTouched] = useState(false);
  const rows = listStandardsRows(table, sex);
  const markedIndex = markedX === undefined ? -1 : findNearestRowIndex(rows, markedX);
  const headings = table.percentiles.map((percentile) => `P${percentile}`);
  const layout = chooseLayout(rowWidth / fontScale, headings.length);

  const valueLineCount = formatter.formatValueParts(table.quantity, 0).length;
  const rowHeight = computeRowHeight(layout, valueLineCount, fontScale);
  const markerHeight = latestScore ? TEXT_SIZES.caption.lineHeight * fontScale : 0;

  function renderRow({ item, index }: { item: StandardsRow; index: number }) {
    return (
      <ValuesRow
        table={table}
        sex={sex}
        row={item}
        layout={layout}
        height={rowHeight + (index === markedIndex ? markerHeight : 0)}
        isMarked={index === markedIndex}
        latestScore={latestScore}
      />
    );
  }

  const largestValue = Math.max(...computeReferenceValues(table, sex, table.xCoverage.end));
  const hasLongValues = convertFromSi(table.quantity, largestValue, formatter.options.units) >= 100;
  const minWidth =
    headings.length * (hasLongValues ? MIN_CELL_WIDTH : SHORT_VALUE_CELL_WIDTH) * fontScale +
    ROW_INSET;
  const firstIndex = Math.max(0, markedIndex - Math.floor(MAX_HEIGHT_ABOVE_MARKED_ROW / rowHeight));
  return (
    <Card style={styles.fill}>
      <AppText
        role="heading"
        weight="semibold"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {describeCells(table, formatter.options.units)}
      </AppText>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.fill, { minWidth }]}>
          <TableRow variant="head" layout={layout} label={getXHeading(table)} cells={headings} />
          <FlashList
            ref={listRef}
            tabIndex={0}
            nestedScrollEnabled
            data={rows}
            renderItem={renderRow}
            drawDistance={isTouched ? DRAW_DISTANCE : 0}
            onTouchStart={() => setIsTouched(true)}

            initialScrollIndex={firstIndex}
            // The initial offset rests on estimated row heights, and can miss.
            onLoad={() => listRef.current?.scrollToIndex({ index: firstIndex })}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  fill: { flex: 1 },
  title: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    backgroundColor: theme.tableHead,
  },
  scrollContent: { flexGrow: 1 },
}));
