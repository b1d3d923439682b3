import { StyleSheet } from 'react-native';
import { useFormatter } from '../contexts/FormatterContext';
import type { Indicator } from '../growth/types';
import { UNIT_SYMBOLS } from '../growth/units';
import { getIndicatorLabel } from '../text/labels';
import { AppText } from './AppText';

export function ChartTitle({ indicator }: { indicator: Indicator }) {
  const { units } = useFormatter().options;
  return (
    <AppText role="heading" weight="semibold" style={styles.title}>
      {getIndicatorLabel(indicator)}{' '}
      <AppText size="caption" color="softInk">
        {UNIT_SYMBOLS[units][indicator]}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
});
