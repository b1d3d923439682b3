import { BabyChooserSheet } from '../../components/BabyChooserSheet';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { PickerField } from '../../components/PickerField';
import { Section } from '../../components/Section';
import { useDateTimePicker } from '../../components/useDateTimePicker';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/TodayContext';
import type { Formatter } from '../../growth/formatter';
import { useRecords } from '../../hooks/useRecords';
import { getBirthDraft } from '../../records/babyDraft';
import type { BabyForm } from './useBabyForm';

function describeMovedEntries(
  { storedBaby, draft, errors, measurements }: BabyForm,
  formatter: Formatter,
) {
  if (
    !storedBaby ||
    !draft.birthDate ||
    draft.birthDate === storedBaby.birthDate ||
    errors.birthDate
  )
    return undefined;
  const movedCount = measurements.filter(({ date }) => date === storedBaby.birthDate).length;
  if (movedCount === 0) return undefined;
  const subject = movedCount === 1 ? 'The entry' : `The ${movedCount} entries`;
  return `${subject} on the old birth date will move to ${formatter.formatDate(draft.birthDate)}.`;
}

export function BirthDateSection({ form }: { form: BabyForm }) {
  const formatter = useFormatter();
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const { pickDate } = useDateTimePicker();
  const babies = useRecords((records) => records.babies);
  const { birthDate } = form.draft;

  async function chooseBirthDate() {
    const pickedDate = await pickDate('Birth date', birthDate ?? today, { maximum: today });
    if (pickedDate) form.updateDraft({ birthDate: pickedDate });
  }

  function chooseTwin() {
    openOverlay(
      <BabyChooserSheet
        title="Twin of"
        babies={babies}
        onSelect={(twin) => form.updateDraft(getBirthDraft(twin))}
      />,
    );
  }

  return (
    <Section label="Birth date">
      <PickerField
        label="Birth date"
        icon="calendar-outline"
        placeholder="Choose a date"
        valueText={birthDate && formatter.formatDate(birthDate, 'long')}
        onPress={chooseBirthDate}
      />
      <ErrorText message={form.errors.birthDate} />
      <Banner tone="notice" message={describeMovedEntries(form, formatter)} />
      {!form.storedBaby && babies.length > 0 && (
        <Button
          label="Twin of…"
          icon="people-outline"
          variant="secondary"
          isCompact
          onPress={chooseTwin}
        />
      )}
    </Section>
  );
}
