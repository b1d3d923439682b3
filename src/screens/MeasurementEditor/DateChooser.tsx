import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import type { Option } from '../../components/options';
import { useRevealOnError } from '../../components/RevealingScrollView';
import { Segments } from '../../components/Segments';
import { useDateTimePicker } from '../../components/useDateTimePicker';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { DAYS_PER_WEEK } from '../../growth/age';
import { addDays, addMonths, type CalendarDate } from '../../growth/calendarDate';
import { SPACING } from '../../styles/tokens';
import type { MeasurementForm } from './useMeasurementForm';

const OTHER_DATE = 'other';

interface DateChooserProps {
  form: MeasurementForm;
  /** Adds the "+1 week" and "+1 month" steps. */
  hasSteps: boolean;
  onDateChosen(): void;
}

export function DateChooser({ form, hasSteps, onDateChosen }: DateChooserProps) {
  const today = useToday();
  const formatter = useFormatter();
  const { pickDate } = useDateTimePicker();
  const { date, baby } = form;
  const ref = useRef<View>(null);
  useRevealOnError(ref, form.dateError);
  const yesterday = addDays(today, -1);
  const isOtherDate = date !== today && date !== yesterday;
  const otherDateText = formatter.formatShortDate(date, today);
  const options: Option<string>[] = [
    { value: today, label: t`Today` },
    { value: yesterday, label: t`Yesterday` },
    {
      value: OTHER_DATE,
      icon: 'calendar-outline',
      label: isOtherDate ? otherDateText : t`Earlier`,
      accessibleName: isOtherDate ? t`Earlier, ${otherDateText}` : t`Earlier`,
    },
  ];
  const steps = [
    { label: t`+1 week`, stepDate: addDays(date, DAYS_PER_WEEK) },
    { label: t`+1 month`, stepDate: addMonths(date, 1) },
  ];

  function chooseDate(newDate: CalendarDate | undefined) {
    if (newDate === undefined) return;
    form.setDate(newDate);
    onDateChosen();
  }

  async function selectOption(value: string) {
    const bounds = { minimum: baby.birthDate, maximum: today };
    chooseDate(value === OTHER_DATE ? await pickDate(t`Measured on`, date, bounds) : value);
  }

  return (
    <View ref={ref} style={styles.container}>
      <Segments
        label={t`Date`}
        options={options}
        value={isOtherDate ? OTHER_DATE : date}
        onSelect={selectOption}
      />
      <ErrorText message={form.dateError} />
      {hasSteps && (
        <View style={styles.steps}>
          {steps.map(({ label, stepDate }) => (
            <Button
              key={label}
              label={label}
              variant="secondary"
              isCompact
              disabled={stepDate > today}
              onPress={() => chooseDate(stepDate)}
              style={styles.step}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  steps: { flexDirection: 'row', gap: SPACING.sm },
  step: { flex: 1 },
});
