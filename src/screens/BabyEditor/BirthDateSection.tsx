import { t } from '@lingui/core/macro';
import { BabyChooserSheet } from '../../components/BabyChooserSheet';
import { Button } from '../../components/Button';
import { PickerField } from '../../components/PickerField';
import { Section } from '../../components/Section';
import { useDateTimePicker } from '../../components/useDateTimePicker';
import { useFormatter } from '../../contexts/FormatterContext';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/TodayContext';
import { useRecords } from '../../hooks/useRecords';
import { getBirthDraft } from './babyDraft';
import { BirthDateMeasurements } from './BirthDateMeasurements';
import type { BabyForm } from './useBabyForm';

export function BirthDateSection({ form }: { form: BabyForm }) {
  const formatter = useFormatter();
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const { pickDate } = useDateTimePicker();
  const babies = useRecords((records) => records.babies);
  const { birthDate } = form.draft;

  async function chooseBirthDate() {
    const pickedDate = await pickDate(t`Birth date`, birthDate ?? today, { maximum: today });
    if (pickedDate) form.updateDraft({ birthDate: pickedDate });
  }

  function chooseTwin() {
    openOverlay(
      <BabyChooserSheet
        title={t`Twin of`}
        babies={babies}
        onSelect={(twin) => form.updateDraft(getBirthDraft(twin))}
      />,
    );
  }

  return (
    <>
      <Section label={t`Birth date`} error={form.errors.birthDate}>
        <PickerField
          label={t`Birth date`}
          icon="calendar-outline"
          placeholder={t`Choose a date`}
          valueText={birthDate && formatter.formatDate(birthDate, 'long')}
          onPress={chooseBirthDate}
          isInvalid={form.errors.birthDate !== undefined}
        />
        {!form.storedBaby && babies.length > 0 && (
          <Button
            label={t`Twin of…`}
            icon="people-outline"
            variant="secondary"
            isCompact
            onPress={chooseTwin}
          />
        )}
      </Section>
      <BirthDateMeasurements form={form} />
    </>
  );
}
