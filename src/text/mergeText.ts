import { plural, select, t } from '@lingui/core/macro';
import type { MergeQuestion } from '../records/merge/matchBabies';
import type { BabyChanges } from '../records/merge/mergeChanges';
import type { Baby, BabyField } from '../records/schemas';
import { Formatter } from './formatter';

/** One line for each detail of `baby` that differs from `previous`. */
function describeDetailChanges(previous: Baby, baby: Baby, formatter: Formatter): string[] {
  const hasChanged = (field: BabyField) => previous[field] !== baby[field];
  const { sex, gestationWeeks: weeks, gestationDays: days = 0, usesCorrectedAge = true } = baby;
  const lines: string[] = [];
  if (hasChanged('name'))
    lines.push(t`Name changes from ${{ previousName: previous.name }} to ${{ name: baby.name }}`);
  if (hasChanged('sex'))
    lines.push(select(sex, { female: 'Sex changes to girl', other: 'Sex changes to boy' }));
  if (hasChanged('birthDate'))
    lines.push(t`Birth date changes to ${{ date: formatter.formatDate(baby.birthDate) }}`);
  if (hasChanged('gestationWeeks') || hasChanged('gestationDays'))
    lines.push(
      weeks ? t`Weeks at birth change to ${weeks}+${days}` : t`Weeks at birth are removed`,
    );
  if (usesCorrectedAge !== (previous.usesCorrectedAge ?? true))
    lines.push(usesCorrectedAge ? t`Corrected age is turned on` : t`Corrected age is turned off`);
  if (hasChanged('theme')) lines.push(t`The color changes`);
  return lines;
}

/** One line for each kind of change that a merge makes to a baby. */
export function describeBabyChanges(changes: BabyChanges, formatter: Formatter): string {
  const { baby, previousBaby, newCount, changedCount, deletedCount, movedCount, pairedCount } =
    changes;
  const lines = previousBaby
    ? describeDetailChanges(previousBaby, baby, formatter)
    : [t`New on this phone`];
  if (newCount > 0) lines.push(plural(newCount, { one: '# new entry', other: '# new entries' }));
  if (changedCount > 0)
    lines.push(plural(changedCount, { one: '# entry changed', other: '# entries changed' }));
  if (deletedCount > 0)
    lines.push(plural(deletedCount, { one: '# entry deleted', other: '# entries deleted' }));
  if (movedCount > 0)
    lines.push(
      plural(movedCount, {
        one: '# entry moved to another child',
        other: '# entries moved to another child',
      }),
    );
  if (pairedCount > 0)
    lines.push(
      plural(pairedCount, {
        one: '# entry typed on both phones, kept once',
        other: '# entries typed on both phones, kept once',
      }),
    );
  return lines.join('\n') || t`Nothing new`;
}

export function describeMergeQuestion(question: MergeQuestion, formatter: Formatter) {
  const { name, sex, birthDate } = question.baby;
  if (question.kind === 'deletedBaby') {
    return {
      title: t`Bring ${name} back?`,
      message: select(sex, {
        female: `${name} was deleted on this phone, and this file still has her records.`,
        other: `${name} was deleted on this phone, and this file still has his records.`,
      }),
      yesLabel: t`Bring back`,
      noLabel: t`Leave out`,
    };
  }
  const otherName = question.otherBaby.name;
  const date = formatter.formatDate(birthDate);
  return {
    title: t`Is this the same child?`,
    message:
      question.kind === 'conflictingLink'
        ? t`One phone has ${name} and ${otherName} as two children, and the other has joined them into one.`
        : select(sex, {
            female: `${name} in this file and ${otherName} on this phone are both girls born on ${date}. Inchling remembers your answer.`,
            other: `${name} in this file and ${otherName} on this phone are both boys born on ${date}. Inchling remembers your answer.`,
          }),
    yesLabel: t`Same child`,
    noLabel: t`Different children`,
  };
}
