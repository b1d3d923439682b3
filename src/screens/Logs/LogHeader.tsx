import { StyleSheet, View } from 'react-native';
import { FirstWeeksCard } from '../../components/FirstWeeksCard';
import { StandardNote } from '../../components/StandardNote';
import { useCurrentBaby } from '../../contexts/CurrentBabyContext';
import { useToday } from '../../contexts/TodayContext';
import { getCurrentFirstWeeks } from '../../growth/firstWeeks';
import { useSeries } from '../../hooks/useSeries';
import { SPACING } from '../../styles/tokens';
import { LastImportRow } from '../Import/LastImportRow';
import { BirthWeightPrompt } from '../MeasurementEditor/BirthWeightPrompt';
import { RecentlyDeletedButton } from '../RecentlyDeleted/RecentlyDeletedButton';

/** What precedes the rows of the log, in both groupings. */
export function LogHeader() {
  const baby = useCurrentBaby();
  const series = useSeries(baby);
  const firstWeeks = getCurrentFirstWeeks(series, useToday());

  return (
    <View style={styles.header}>
      <BirthWeightPrompt series={series} />
      {firstWeeks && <FirstWeeksCard firstWeeks={firstWeeks} />}
      <LastImportRow baby={baby} />
      <RecentlyDeletedButton />
      <StandardNote series={series} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
