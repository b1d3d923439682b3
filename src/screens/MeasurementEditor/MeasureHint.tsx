import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import type { SeriesPoint } from '../../growth/series';
import { describeBirthWeightChange, describeChangeWithInterval } from '../../text/changeText';

interface MeasureHintProps {
  point: SeriesPoint | undefined;
  previous: SeriesPoint | undefined;
}

/** The typed value's change, and the previous value. */
export function MeasureHint({ point, previous }: MeasureHintProps) {
  const formatter = useFormatter();
  const today = useToday();
  if (!previous) return null;

  const value = formatter.formatValue(previous.indicator, previous.value);
  const date = formatter.formatShortDate(previous.date, today);
  const texts = [
    point && describeChangeWithInterval(point, formatter),
    t`Last ${value}, ${date}`,
    point && describeBirthWeightChange(point, formatter),
  ].filter((text) => text !== undefined);

  return (
    <View style={styles.hint}>
      {texts.map((text, index) => (
        <AppText key={index} size="caption" color="softInk" style={styles.text}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  text: { flexShrink: 1 },
});
