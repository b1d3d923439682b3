import { StyleSheet, View } from 'react-native';
import { FirstWeeksCard } from '../../components/FirstWeeksCard';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useToday } from '../../contexts/TodayContext';
import { getCurrentFirstWeeks } from '../../growth/firstWeeks';
import { useSeries } from '../../hooks/useSeries';
import { SPACING } from '../../styles/tokens';
import { RecentlyDeletedButton } from '../RecentlyDeleted/RecentlyDeletedButton';

/** What precedes the rows of the log, in both groupings. */
export function LogHeader() {
  const series = useSeries(useCurrentBaby());
  const firstWeeks = getCurrentFirstWeeks(series, useToday());

  return (
    <View style={styles.header}>
      {firstWeeks && <FirstWeeksCard firstWeeks={firstWeeks} />}
      <RecentlyDeletedButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
