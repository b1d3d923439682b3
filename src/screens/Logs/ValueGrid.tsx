import { useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, useTextStyle } from '../../components/AppText';
import { PercentileSheet } from '../../components/PercentileSheet';
import { renderValueParts } from '../../components/ValueText';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { SeriesPoint, type SeriesRow } from '../../growth/series';
import { INDICATORS, type Indicator } from '../../growth/types';
import { SPACING } from '../../styles/tokens';
import { describeChange } from '../../text/changeText';
import { getIndicatorLabel, getPercentileLabel } from '../../text/labels';

/** The window widths, at normal text size, that four columns need. Words in the BMI column need more. */
const FOUR_COLUMN_WIDTHS = { numbers: 350, words: 385 };

/** The values of a row, each in its own column. A tap on a percentile or change opens its explanation. */
export function ValueGrid({ row }: { row: SeriesRow }) {
  const formatter = useFormatter();
  const getTextStyle = useTextStyle();
  const openOverlay = useOpenOverlay();
  const { hasLargeText, isNarrow, fontScale } = useDisplay();
  const scaledWidth = useWindowDimensions().width / fontScale;
  const hasBmiWords = row.bmi !== undefined && row.bmi.score.status !== 'scored';
  const hasFourColumns = scaledWidth >= FOUR_COLUMN_WIDTHS[hasBmiWords ? 'words' : 'numbers'];
  const [pressedIndicator, setPressedIndicator] = useState<Indicator>();
  const captionStyle = getTextStyle('caption', 'medium', 'softInk');

  function getCellStyle(indicator: Indicator) {
    if (hasLargeText) return styles.wrappingCell;
    return hasFourColumns ? styles[indicator] : styles.halfWidthCell;
  }

  function renderCell(point: SeriesPoint) {
    const { indicator, value, score } = point;
    const scoreText = formatter.formatScore(score);
    const changeText = describeChange(point, formatter);
    return (
      <>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={captionStyle}>
          {`${getIndicatorLabel(indicator)}\n`}
          {renderValueParts(
            formatter.formatValueParts(indicator, value),
            getTextStyle(isNarrow ? 'body' : 'label', 'bold', 'ink'),
          )}
        </Text>
        <Text
          role="button"
          aria-label={[`${getPercentileLabel(indicator)}: ${scoreText}`, changeText]
            .filter(Boolean)
            .join(', ')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          suppressHighlighting
          onPressIn={() => setPressedIndicator(indicator)}
          onPressOut={() => setPressedIndicator(undefined)}
          onPress={() => openOverlay(<PercentileSheet point={point} />)}
          style={[captionStyle, styles.score, indicator === pressedIndicator && styles.pressed]}
        >
          <Text style={score.status === 'scored' && getTextStyle('caption', 'bold', 'primary')}>
            {scoreText}
          </Text>
          {changeText !== undefined && `\n${changeText}`}
        </Text>
      </>
    );
  }

  return (
    <View style={hasLargeText ? styles.wrappingGrid : styles.grid}>
      {INDICATORS.filter((indicator) => !hasLargeText || row[indicator]).map((indicator) => (
        <View key={indicator} style={getCellStyle(indicator)}>
          {row[indicator] && renderCell(row[indicator])}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The scores' padding makes them full touch targets, and stands in for the card's.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -SPACING.md },
  wrappingGrid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  wrappingCell: { flexGrow: 1, flexShrink: 1 },
  score: { paddingBottom: SPACING.md, textAlign: 'left' },
  pressed: { opacity: 0.6 },
  halfWidthCell: { width: '49%', paddingRight: SPACING.sm },
  weight: { width: '31%', paddingRight: SPACING.sm },
  height: { width: '27%' },
  head: { width: '23%' },
  bmi: { width: '18%' },
});
