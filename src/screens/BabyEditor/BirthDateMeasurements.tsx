import { t } from '@lingui/core/macro';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Toggle } from '../../components/Toggle';
import { useFormatter } from '../../contexts/FormatterContext';
import { splitBirthDateMeasurements } from '../../records/birthDate';
import type { Measurement } from '../../records/schemas';
import type { BabyForm } from './useBabyForm';

/** After a change of birth date: says that the birth measurement moves, and asks about the date's others. */
export function BirthDateMeasurements({ form }: { form: BabyForm }) {
  const formatter = useFormatter().withOptions({ preciseWeights: true });
  const { storedBaby, measurements, draft, updateDraft } = form;
  if (!storedBaby || !draft.birthDate || draft.birthDate === storedBaby.birthDate) return null;

  const { birthMeasurement, otherMeasurements } = splitBirthDateMeasurements(
    storedBaby,
    measurements,
  );
  const oldDate = formatter.formatDate(storedBaby.birthDate);
  const newDate = formatter.formatDate(draft.birthDate);
  const birthValues = birthMeasurement && formatter.formatValues(birthMeasurement);

  function renderMeasurement(measurement: Measurement) {
    const values = formatter.formatValues(measurement);
    const isMoved = draft.movedMeasurementIds.includes(measurement.id);
    const otherIds = draft.movedMeasurementIds.filter((id) => id !== measurement.id);
    const label = t`Move ${values} to the new birth date`;
    return (
      <ListRow
        key={measurement.id}
        title={label}
        subtitle={isMoved ? t`Moves to ${newDate}` : t`Stays on ${oldDate}`}
        trailing={
          <Toggle
            label={label}
            isOn={isMoved}
            onChange={(isOn) =>
              updateDraft({ movedMeasurementIds: isOn ? [...otherIds, measurement.id] : otherIds })
            }
          />
        }
      />
    );
  }

  return (
    <>
      <Banner
        tone="notice"
        message={birthValues && t`The birth entry (${birthValues}) will move to ${newDate}.`}
      />
      {otherMeasurements.length > 0 && (
        <PagedList items={otherMeasurements} renderItem={renderMeasurement} />
      )}
    </>
  );
}
