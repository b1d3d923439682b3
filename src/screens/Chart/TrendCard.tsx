import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TONES, type Tone } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { useFormatter } from '../../contexts/FormatterContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useToday } from '../../contexts/TodayContext';
import { describeTrend, type Trend } from '../../growth/trend';
import { RADII, SPACING } from '../../styles/tokens';

const CHIPS: Record<Trend['kind'], { label: string; tone: Tone; icon: IconName }> = {
  normal: { label: 'Normal', tone: 'good', icon: 'checkmark-circle' },
  slow: { label: 'Slow', tone: 'notice', icon: 'trending-down' },
  fast: { label: 'Fast', tone: 'notice', icon: 'trending-up' },
  unknown: { label: 'No trend yet', tone: 'info', icon: 'time-outline' },
};

export function TrendCard({ trend }: { trend: Trend }) {
  const theme = useTheme();
  const description = describeTrend(trend, useFormatter(), useToday());
  const { label, tone, icon } = CHIPS[trend.kind];
  const { color, background } = TONES[tone];
  return (
    <Card testID="trend" style={styles.card}>
      <View style={[styles.chip, { backgroundColor: theme[background] }]}>
        <Icon name={icon} size={16} color={color} />
        <AppText weight="bold" color={color}>
          {label}
        </AppText>
      </View>
      <AppText size="caption" color="softInk">
        {description} Not medical advice.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: 6, padding: SPACING.md },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
});
