import type { PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MAX_FONT_SCALE, useTextStyle } from '../../components/AppText';
import { PercentileBadge } from '../../components/PercentileBadge';
import { renderValueParts } from '../../components/ValueText';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import type { SeriesPoint } from '../../growth/series';
import { SPACING } from '../../styles/tokens';
import { getIndicatorLabel } from '../../text/labels';

interface ValueLineProps extends PropsWithChildren {
  point: SeriesPoint;
  changeText: string | undefined;
  /** Puts the indicator's name above the value. */
  isNamed?: boolean;
}

/** `children`, then one value with its change and percentile. */
export function ValueLine({ point, changeText, isNamed, children }: ValueLineProps) {
  const formatter = useFormatter();
  const getTextStyle = useTextStyle();
  const { hasLargeText } = useDisplay();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      {children}
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[getTextStyle('caption', 'medium', 'softInk'), !hasLargeText && styles.value]}
      >
        {isNamed && `${getIndicatorLabel(point.indicator)}\n`}
        {renderValueParts(
          formatter.formatValueParts(point.indicator, point.value),
          getTextStyle('label', 'bold', 'ink'),
        )}
        {changeText !== undefined && `\n${changeText}`}
      </Text>
      <PercentileBadge point={point} isStacked={!hasLargeText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  column: { alignItems: 'flex-start', gap: SPACING.xs },
  value: { flexShrink: 0, textAlign: 'right' },
});
