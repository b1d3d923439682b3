import { Text, View } from 'react-native';
import { AppText, MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '../../components/AppText';
import { useDisplay } from '../../contexts/DisplayContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { FONT_FAMILIES, RADII, TEXT_SIZES } from '../../styles/tokens';

/** `stacked` puts the label on a line of its own, and `compact` shrinks the text. */
export type RowLayout = 'regular' | 'compact' | 'stacked';

export const LABEL_WIDTH = 84;
const MARKER_SIZE = 12;

const MIN_ROW_HEIGHT = 40;
const VERTICAL_PADDING = 12;

export function computeRowHeight(
  layout: RowLayout,
  valueLineCount: number,
  fontScale: number,
): number {
  const { lineHeight } = layout === 'regular' ? TEXT_SIZES.body : TEXT_SIZES.caption;
  const lineCount = valueLineCount + (layout === 'stacked' ? 1 : 0);
  return Math.max(MIN_ROW_HEIGHT, Math.ceil(lineCount * lineHeight * fontScale) + VERTICAL_PADDING);
}

interface TableRowProps {
  /** Without it, the row is as high as its content. */
  height?: number;
  variant: 'head' | 'marked' | 'plain';
  layout: RowLayout;
  label: string;
  cells: string[];
  accessibleName?: string;
  /** A labelled dot below the cells, at `fraction` of their width. */
  marker?: { fraction: number; text: string };
}

function RowMarker({
  fraction,
  text,
  isIndented,
}: {
  fraction: number;
  text: string;
  isIndented: boolean;
}) {
  const styles = useStyles();
  const { fontScale } = useDisplay();
  const isTextBefore = fraction > 0.5;
  return (
    <View style={[styles.markerLine, isIndented && { paddingLeft: LABEL_WIDTH * fontScale }]}>
      <View style={[styles.marker, isTextBefore && styles.reversedMarker]}>
        <View style={{ width: `${(isTextBefore ? 1 - fraction : fraction) * 100}%` }} />
        <View testID="standards-marker" style={styles.dot} />
        <AppText size="caption" weight="bold" color="babyLine" style={styles.markerText}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

/** Cells are bare `Text`, because a screen of rows holds about a hundred. */
export function TableRow({
  height,
  variant,
  layout,
  label,
  cells,
  accessibleName,
  marker,
}: TableRowProps) {
  const styles = useStyles();
  const { fontScale } = useDisplay();
  const isStacked = layout === 'stacked';
  const maxFontScale = variant === 'head' ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE;
  const textStyle = [
    layout === 'regular' && variant !== 'head' ? TEXT_SIZES.body : TEXT_SIZES.caption,
    styles.text,
    variant === 'marked' && styles.markedText,
  ];
  const labelStyle = [
    textStyle,
    styles.label,
    { width: isStacked ? ('100%' as const) : LABEL_WIDTH * fontScale },
  ];
  const cellStyle = [textStyle, styles.cell, variant === 'plain' && styles.plainCell];
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleName}
      style={[styles.row, styles[variant], { height }]}
    >
      <Text maxFontSizeMultiplier={maxFontScale} style={labelStyle}>
        {label}
      </Text>
      {cells.map((cell, index) => (
        <Text key={index} maxFontSizeMultiplier={maxFontScale} style={cellStyle}>
          {cell}
        </Text>
      ))}
      {marker && <RowMarker {...marker} isIndented={!isStacked} />}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
  },
  head: { paddingTop: 2, paddingBottom: 6, backgroundColor: theme.tableHead },
  marked: { backgroundColor: theme.tint },
  plain: { backgroundColor: theme.card },
  text: { color: theme.ink, fontFamily: FONT_FAMILIES.semibold, fontVariant: ['tabular-nums'] },
  markedText: { color: theme.primary },
  label: { ...TEXT_SIZES.caption, paddingLeft: 6 },
  // Yoga would keep cells with a zero basis on the line of a full-width label.
  cell: { width: 1, flexGrow: 1, textAlign: 'center' },
  plainCell: { fontFamily: FONT_FAMILIES.medium },
  markerLine: { width: '100%', paddingTop: 2 },
  marker: { flexDirection: 'row', alignItems: 'center' },
  reversedMarker: { flexDirection: 'row-reverse' },
  dot: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginHorizontal: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: theme.babyLine,
  },
  markerText: { marginHorizontal: MARKER_SIZE },
}));
