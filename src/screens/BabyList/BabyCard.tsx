import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { MiniChart } from '../../components/MiniChart';
import { Touchable } from '../../components/Touchable';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { useSeries } from '../../hooks/useSeries';
import type { Baby } from '../../records/schemas';
import { SPACING, TOUCH_TARGET } from '../../styles/tokens';
import { formatCurrentAges } from '../../text/ageText';
import { describeFirstWeeksConcern } from '../../text/firstWeeksText';
import { describeNewestDate } from '../../text/latestValueText';
import { useMeasurementEditor } from '../MeasurementEditor/useMeasurementEditor';
import { CardValues } from './CardValues';

export function BabyCard({ baby }: { baby: Baby }) {
  const navigation = useNavigation();
  const openEditor = useMeasurementEditor();
  const formatter = useFormatter();
  const today = useToday();
  const { isNarrow, hasLargeText } = useDisplay();
  const series = useSeries(baby);
  const { id: babyId, name } = baby;

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Dashboard', { babyId })}
        style={styles.content}
      >
        <View style={hasLargeText ? styles.stackedIdentity : styles.identity}>
          <Avatar baby={baby} isLarge={!isNarrow} />
          <View style={!hasLargeText && styles.identityText}>
            <AppText size="title" weight="bold">
              {name}
            </AppText>
            <AppText size="caption" color="softInk">
              {formatCurrentAges(baby, today)}
            </AppText>
            <AppText size="caption" color="softInk">
              {describeNewestDate(series, formatter, today)}
            </AppText>
          </View>
        </View>
        <Banner tone="notice" message={describeFirstWeeksConcern(series, formatter, today)} />
        {series.rows.length > 0 && <MiniChart series={series} />}
        <CardValues series={series} />
      </Touchable>
      <View style={styles.buttons}>
        <IconButton
          icon="create-outline"
          label={t`Edit ${name}`}
          variant="plain"
          onPress={() => navigation.navigate('BabyEditor', { babyId })}
        />
        <IconButton
          icon="add"
          label={t`Add measurement for ${name}`}
          onPress={() => openEditor(babyId)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  identity: { flexDirection: 'row', gap: SPACING.md, marginRight: 2 * TOUCH_TARGET - SPACING.md },
  stackedIdentity: { gap: SPACING.md },
  identityText: { flex: 1 },
  buttons: { position: 'absolute', top: SPACING.lg, right: SPACING.md, flexDirection: 'row' },
});
