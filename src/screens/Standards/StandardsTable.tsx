import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText, MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { REFERENCE_PERCENTILES, type TableKey } from '../../growth/reference';
import {
  buildStandardsTable,
  findNearestRowIndex,
  type StandardsRow,
} from '../../growth/standardsTable';
import { UNIT_SYMBOLS } from '../../growth/units';
import { SPACING } from '../../styles/tokens';
import type { ValuePart } from '../../text/formatter';

const MIN_CELL_WIDTH = 39;
const ROWS_ABOVE_MARKED_ROW = 2;
const DRAW_DISTANCE = 120;
const FIRST_BATCH = { initialDrawBatchSize: 12 };

interface TableRowProps {
  variant: 'head' | 'marked' | 'plain';
  label: string;
  cells: string[];
  accessibleName?: string;
}

function TableRow({ variant, label, cells, accessibleName }: TableRowProps) {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useDisplay();
  const isDense = cells.length > REFERENCE_PERCENTILES.WHO.length;
  const isLabelAbove = hasLargeText || (isDense && isNarrow);
  const textProps = {
    size: isDense || isNarrow || variant === 'head' ? 'caption' : 'body',
    color: variant === 'marked' ? 'primary' : 'ink',
    maxFontSizeMultiplier: variant === 'head' ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE,
  } as const;
  return (
    <View accessible role="group" aria-label={accessibleName} style={[styles.row, styles[variant]]}>
      <AppText
        weight="semibold"
        {...textProps}
        style={[styles.label, isLabelAbove ? styles.labelAbove : isDense && styles.denseLabel]}
      >
        {label}
      </AppText>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          weight={variant === 'plain' ? 'medium' : 'semibold'}
          align="center"
          {...textProps}
          style={styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </View>
  );
}

/** The head row names the main unit; ounces take a second line. */
function formatCell(parts: ValuePart[]): string {
  return parts
    .map(({ number, unit }, index) => (index > 0 ? `${number}\u202f${unit}` : number))
    .join('\n');
}

interface StandardsTableProps {
  tableKey: TableKey;
  /** The row nearest to this age is marked and scrolled to. */
  markedAgeDays: number;
}

export function StandardsTable({ tableKey, markedAgeDays }: StandardsTableProps) {
  const styles = useStyles();
  const formatter = useFormatter().withOptions({ preciseWeights: false });
  const { fontScale } = useDisplay();
  const { standard, indicator, sex } = tableKey;
  const rows = useMemo(
    () => buildStandardsTable({ standard, indicator, sex }),
    [standard, indicator, sex],
  );
  const markedIndex = findNearestRowIndex(rows, markedAgeDays);
  const headings = REFERENCE_PERCENTILES[standard].map((percentile) => `P${percentile}`);
  const unit = UNIT_SYMBOLS[formatter.options.units][indicator];

  function renderRow({ item: { label, values }, index }: { item: StandardsRow; index: number }) {
    const isMarked = index === markedIndex;
    const cells = values.map((value) => formatCell(formatter.formatValueParts(indicator, value)));
    const spokenCells = cells.map((cell, cellIndex) => `${headings[cellIndex]} ${cell}`).join(', ');
    return (
      <TableRow
        variant={isMarked ? 'marked' : 'plain'}
        label={label}
        cells={cells}
        accessibleName={`${label}${isMarked ? ', nearest age' : ''}: ${spokenCells}`}
      />
    );
  }

  const minWidth = headings.length * MIN_CELL_WIDTH * fontScale + SPACING.sm;
  return (
    <Card style={styles.fill}>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.fill, { minWidth }]}>
          <TableRow variant="head" label={unit ? `Age · ${unit}` : 'Age'} cells={headings} />
          <FlashList
            tabIndex={0}
            nestedScrollEnabled
            data={rows}
            renderItem={renderRow}
            drawDistance={DRAW_DISTANCE}
            overrideProps={FIRST_BATCH}
            initialScrollIndex={Math.max(0, markedIndex - ROWS_ABOVE_MARKED_ROW)}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  row: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingVertical: 6,
    paddingRight: SPACING.xs,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
  },
  head: { backgroundColor: theme.tableHead },
  marked: { backgroundColor: theme.tint, borderLeftColor: theme.primary },
  plain: { backgroundColor: theme.card },
  label: { width: '24%', paddingLeft: SPACING.sm },
  denseLabel: { width: '19%' },
  labelAbove: { width: '100%', paddingLeft: SPACING.xs },
  // Yoga would keep cells with a zero basis on the line of a full-width label.
  cell: { width: 1, flexGrow: 1 },
}));
