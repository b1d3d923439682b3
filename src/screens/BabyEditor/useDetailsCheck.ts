import { t } from '@lingui/core/macro';
import { useConfirm } from '../../components/ConfirmDialog';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { DAYS_PER_YEAR } from '../../growth/age';
import { countDaysBetween } from '../../growth/calendarDate';
import { useRecordStore } from '../../hooks/useRecords';
import type { Baby, BabyInput } from '../../records/schemas';
import { formatAge } from '../../text/ageText';
import { findNamesake } from '../../text/babyNames';

/** The last age that any standard covers. */
const MAX_PLAUSIBLE_AGE_DAYS = 20 * DAYS_PER_YEAR;

/** Returns a function that questions an unlikely birth date or a repeated name, and resolves to whether to save. */
export function useDetailsCheck(storedBaby: Baby | undefined) {
  const store = useRecordStore();
  const formatter = useFormatter();
  const today = useToday();
  const requestConfirmation = useConfirm();
  const askUser = (message: string, confirmLabel: string) =>
    requestConfirmation({
      title: t`Are you sure?`,
      message,
      confirmLabel,
      cancelLabel: t`Check again`,
    });

  async function confirmBirthDate({ name, birthDate }: BabyInput) {
    if (
      birthDate === storedBaby?.birthDate ||
      countDaysBetween(birthDate, today) <= MAX_PLAUSIBLE_AGE_DAYS
    )
      return true;
    const age = formatAge(birthDate, today);
    const date = formatter.formatDate(birthDate);
    return askUser(t`With this birth date, ${name} is ${age} old.`, t`Keep ${date}`);
  }

  async function confirmName({ name }: BabyInput) {
    const namesake = findNamesake(store.getRecords().babies, name, storedBaby?.id);
    if (!namesake || name === storedBaby?.name) return true;
    const date = formatter.formatDate(namesake.birthDate);
    return askUser(
      t`There is already a child named ${name}, with the birth date ${date}.`,
      t`Keep the name ${name}`,
    );
  }

  return async (details: BabyInput) => (await confirmBirthDate(details)) && confirmName(details);
}
