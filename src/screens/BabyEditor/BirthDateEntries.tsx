import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Toggle } from '../../components/Toggle';
import { useFormatter } from '../../contexts/FormatterContext';
import { splitBirthDateEntries } from '../../records/babyChanges';
import type { Measurement } from '../../records/schemas';
import type { BabyForm } from './useBabyForm';

/** After a change of birth date: says that the birth entry moves, and asks about the date's others. */
export function BirthDateEntries({ form }: { form: BabyForm }) {
  const formatter = useFormatter().withOptions({ preciseWeights: true });
  const { storedBaby, measurements, draft, updateDraft } = form;
  if (!storedBaby || !draft.birthDate || draft.birthDate === storedBaby.birthDate) return null;

  const { birthEntry, otherEntries } = splitBirthDateEntries(storedBaby, measurements);
  const oldDate = formatter.formatDate(storedBaby.birthDate);
  const newDate = formatter.formatDate(draft.birthDate);
  const birthValues = birthEntry && formatter.formatValues(birthEntry);

  function renderEntry(entry: Measurement) {
    const values = formatter.formatValues(entry);
    const isMoved = draft.movedEntryIds.includes(entry.id);
    const otherIds = draft.movedEntryIds.filter((id) => id !== entry.id);
    const label = `Move ${values} to the new birth date`;
    return (
      <ListRow
        key={entry.id}
        title={label}
        subtitle={isMoved ? `Moves to ${newDate}` : `Stays on ${oldDate}`}
        trailing={
          <Toggle
            label={label}
            isOn={isMoved}
            onChange={(isOn) =>
              updateDraft({ movedEntryIds: isOn ? [...otherIds, entry.id] : otherIds })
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
        message={birthValues && `The birth entry (${birthValues}) will move to ${newDate}.`}
      />
      {otherEntries.length > 0 && <PagedList items={otherEntries} renderItem={renderEntry} />}
    </>
  );
}
