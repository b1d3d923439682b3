import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PercentileBadge } from '../../components/PercentileBadge';
import { ValueText } from '../../components/ValueText';
import { useDisplay } from '../../contexts/DisplayContext';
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
  const { hasLargeText } = useDisplay();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      {children}
      <View style={!hasLargeText && styles.value}>
        {isNamed && (
          <AppText size="caption" color="softInk">
            {getIndicatorLabel(point.indicator)}
          </AppText>
        )}
        <ValueText indicator={point.indicator} value={point.value} />
        {changeText !== undefined && (
          <AppText size="caption" color="softInk">
            {changeText}
          </AppText>
        )}
      </View>
      <PercentileBadge point={point} isStacked={!hasLargeText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  column: { alignItems: 'flex-start', gap: SPACING.xs },
  value: { alignItems: 'flex-end' },
});
