import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PercentileBadge } from '../../components/PercentileBadge';
import { ValueText } from '../../components/ValueText';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { PointsByIndicator } from '../../growth/series';
import { SPACING } from '../../styles/tokens';
import { Formatter } from '../../text/formatter';

/** Names the inputs of the date's BMI that come from another measurement. */
function describeOtherInputs({ bmi, weight, height }: PointsByIndicator, formatter: Formatter) {
  const values = Object.values(bmi?.inputs ?? {})
    .filter((input) => input !== weight && input !== height)
    .map(({ indicator, value }) => formatter.formatValue(indicator, value))
    .join(', ');
  return values ? t`With this day’s latest ${values}` : undefined;
}

export function BmiRow({ points = {} }: { points: PointsByIndicator | undefined }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const { hasLargeText } = useDisplay();
  const { bmi } = points;

  return (
    <View style={styles.row}>
      <AppText weight="semibold">{t`BMI`}</AppText>
      <AppText
        size="caption"
        color="softInk"
        align={bmi ? undefined : 'right'}
        style={hasLargeText ? styles.largeTextHint : styles.hint}
      >
        {bmi ? describeOtherInputs(points, formatter) : t`Needs weight and height`}
      </AppText>
      {bmi && (
        <>
          <ValueText indicator="bmi" value={bmi.value} />
          <PercentileBadge point={bmi} variant="card" />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: theme.tint,
  },
  hint: { flex: 1 },
  largeTextHint: { flexGrow: 1, flexShrink: 1 },
}));
