import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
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

/** The values of a row, each in its own column. A tap on a percentile or change opens its explanation. */
export function ValueGrid({ row }: { row: SeriesRow }) {
  const formatter = useFormatter();
  const getTextStyle = useTextStyle();
  const openOverlay = useOpenOverlay();
  const { hasLargeText, isNarrow } = useDisplay();
  const [pressedIndicator, setPressedIndicator] = useState<Indicator>();
  const captionStyle = getTextStyle('caption', 'medium', 'softInk');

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
        <View key={indicator} style={hasLargeText ? styles.wrappingCell : styles[indicator]}>
          {row[indicator] && renderCell(row[indicator])}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The scores' padding makes them full touch targets, and stands in for the card's.
  grid: { flexDirection: 'row', marginBottom: -SPACING.md },
  wrappingGrid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  wrappingCell: { flexGrow: 1, flexShrink: 1 },
  score: { paddingBottom: SPACING.md, textAlign: 'left' },
  pressed: { opacity: 0.6 },
  weight: { width: '31%' },
  height: { width: '27%' },
  head: { width: '24%' },
  bmi: { width: '18%' },
});
