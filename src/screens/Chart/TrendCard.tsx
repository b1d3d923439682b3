import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TONES } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useToday } from '../../contexts/TodayContext';
import type { Assessment } from '../../growth/assessment';
import { RADII, SPACING } from '../../styles/tokens';
import { describeAssessment } from '../../text/assessmentText';

const HEADLINE_COLORS = { onCurve: 'good', neutral: 'ink', review: 'notice' } as const;
const CHANGE_ICONS = {
  fall: 'trending-down',
  rise: 'trending-up',
  unconfirmed: 'refresh',
} as const;
const NEUTRAL_TONE = { color: 'ink', background: 'border' } as const;

function getHeadlineIcon({
  status,
  change,
  isLowWeight,
  overdueRegain,
  outlyingScore,
}: Assessment): IconName {
  if (status === 'onCurve') return 'checkmark-circle';
  if (overdueRegain || (isLowWeight && !change?.needsReview)) return 'alert-circle';
  if (change) return CHANGE_ICONS[change.kind];
  return outlyingScore ? 'information-circle-outline' : 'time-outline';
}

/** A normal chip is green only on a card that is green as a whole. */
function getChipTone({ status, trend }: Assessment) {
  if (status === 'onCurve') return TONES.good;
  return trend.kind === 'normal' ? NEUTRAL_TONE : TONES.notice;
}

export function TrendCard({ assessment }: { assessment: Assessment }) {
  const theme = useTheme();
  const { sex } = useCurrentBaby();
  const { headline, sentences, chip } = describeAssessment(
    assessment,
    sex,
    useFormatter(),
    useToday(),
  );
  const headlineColor = HEADLINE_COLORS[assessment.status];
  const chipTone = getChipTone(assessment);

  return (
    <Card testID="trend" style={styles.card}>
      <View style={styles.headline}>
        <Icon name={getHeadlineIcon(assessment)} size={18} color={headlineColor} />
        <AppText role="heading" weight="semibold" color={headlineColor} style={styles.text}>
          {headline}
        </AppText>
      </View>
      <AppText size="caption" color="softInk">
        {sentences.join(' ')}
      </AppText>
      <View style={styles.footer}>
        {chip !== undefined && (
          <View style={[styles.chip, { backgroundColor: theme[chipTone.background] }]}>
            <AppText size="caption" weight="bold" color={chipTone.color}>
              {chip}
            </AppText>
          </View>
        )}
        <AppText
          size="caption"
          color="softInk"
          style={styles.text}
        >{t`Not medical advice.`}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.md },
  headline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  chip: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADII.control },
});
