import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { ValueText } from '../../components/ValueText';
import { useDisplay } from '../../contexts/DisplayContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useToday } from '../../contexts/TodayContext';
import { MEASURES } from '../../growth/types';
import { useSeries } from '../../hooks/useSeries';
import type { Baby } from '../../records/schemas';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/tokens';
import { formatAge } from '../../text/ageText';
import { getIndicatorLabel } from '../../text/labels';
import { describeNewestDate, describeOlderDate } from '../../text/latestValueText';
import { useMeasurementEditor } from '../MeasurementEditor/useMeasurementEditor';

export function BabyCard({ baby }: { baby: Baby }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openEditor = useMeasurementEditor();
  const formatter = useFormatter();
  const today = useToday();
  const { hasLargeText } = useDisplay();
  const series = useSeries(baby);
  const { name } = baby;

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Dashboard', { babyId: baby.id })}
        style={styles.content}
      >
        <View style={styles.identity}>
          {!hasLargeText && <Avatar baby={baby} isLarge />}
          <View style={styles.identityText}>
            <AppText size="title" weight="bold">
              {baby.name}
            </AppText>
            <AppText size="caption" color="softInk">
              {formatAge(baby.birthDate, today)}
            </AppText>
            <AppText size="caption" color="softInk">
              {describeNewestDate(series, formatter, today)}
            </AppText>
          </View>
        </View>
        <View style={styles.values}>
          {MEASURES.map((measure) => {
            const point = series.points[measure].at(-1);
            const dateText = point && describeOlderDate(point, series, formatter, today);
            return (
              <View key={measure} style={styles.value}>
                <AppText size="caption" color="softInk">
                  {getIndicatorLabel(measure)}
                </AppText>
                <ValueText indicator={measure} value={point?.value} />
                {dateText !== undefined && (
                  <AppText size="caption" color="softInk">
                    {dateText}
                  </AppText>
                )}
              </View>
            );
          })}
        </View>
      </Touchable>
      {!hasLargeText && (
        <Touchable
          aria-label={t`Edit ${name}`}
          onPress={() => navigation.navigate('BabyEditor', { babyId: baby.id })}
          style={styles.editButton}
        >
          <View style={styles.editBadge}>
            <Icon name="pencil" size={11} />
          </View>
        </Touchable>
      )}
      <IconButton
        icon="add"
        label={t`Add measurement for ${name}`}
        onPress={() => openEditor(baby.id)}
        style={styles.addButton}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { gap: SPACING.md, padding: SPACING.lg },
  identity: { flexDirection: 'row', gap: SPACING.md, marginRight: TOUCH_TARGET + SPACING.sm },
  identityText: { flex: 1 },
  // Covers the lower right of the avatar.
  editButton: {
    position: 'absolute',
    top: SPACING.xxl,
    left: SPACING.xxl,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  editBadge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  addButton: { position: 'absolute', top: SPACING.xl, right: SPACING.lg },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.control,
    backgroundColor: theme.tint,
  },
  value: { flexGrow: 1 },
}));
