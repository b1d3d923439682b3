import { AppError } from '../errors';
import type { Records } from '../records';
import { BABY_FIELDS, type Baby, type BabyLink } from '../schemas';
import { groupByKey, IdGroups } from './idGroups';
import { isSameVersion, mergeFields, selectLaterCopy } from './mergeFields';

export type MergeQuestion =
  /** Is the file's `baby` this phone's `otherBaby`? */
  | { kind: 'sameBaby'; baby: Baby; otherBaby: Baby }
  /** One phone holds both babies, and the other has linked them. Are they one? */
  | { kind: 'conflictingLink'; baby: Baby; otherBaby: Baby }
  /** Is `baby`, which this phone deleted, to come back? */
  | { kind: 'deletedBaby'; baby: Baby };

export type MergeAnswer = MergeQuestion & { isYes: boolean };

/** Both phones' links and the new answers, one for each pair. `isSameBaby: true` takes precedence. */
function mergeLinks(local: Records, remote: Records, answers: readonly MergeAnswer[]) {
  const newLinks = answers
    .filter((answer) => answer.kind === 'sameBaby')
    .map(({ baby, otherBaby, isYes }): BabyLink => ({
      babyIds: baby.id < otherBaby.id ? [baby.id, otherBaby.id] : [otherBaby.id, baby.id],
      isSameBaby: isYes,
    }));
  const linksByPair = groupByKey([...local.babyLinks, ...remote.babyLinks, ...newLinks], (link) =>
    link.babyIds.join(),
  );
  const links = [...linksByPair.values()].map(
    (list) => list.find((link) => link.isSameBaby) ?? list[0],
  );
  const groups = new IdGroups(links.filter((link) => link.isSameBaby).map((link) => link.babyIds));
  return { links, groups };
}

/** Lists every question that the links leave open, whether or not `answers` has its answer. */
function listQuestions(
  local: Records,
  remote: Records,
  answers: readonly MergeAnswer[],
): MergeQuestion[] {
  const { links, groups } = mergeLinks(local, remote, answers);
  const includesBaby = (list: readonly { id: string }[], baby: Baby) =>
    list.some(({ id }) => groups.areJoined(id, baby.id));
  const hasLink = (pair: Baby[]) =>
    links.some(({ babyIds }) =>
      pair.every((baby) => babyIds.some((id) => groups.areJoined(id, baby.id))),
    );
  const remoteOnlyBabies = remote.babies.filter((baby) => !includesBaby(local.babies, baby));
  const localOnlyBabies = local.babies.filter((baby) => !includesBaby(remote.babies, baby));

  const candidates = remoteOnlyBabies.flatMap((baby) =>
    localOnlyBabies
      .filter(
        (other) =>
          other.birthDate === baby.birthDate && other.sex === baby.sex && !hasLink([baby, other]),
      )
      .map((otherBaby) => ({ kind: 'sameBaby' as const, baby, otherBaby })),
  );
  const conflicts = [local, remote]
    .flatMap(({ babies }) => [...groupByKey(babies, ({ id }) => groups.findRoot(id)).values()])
    .flatMap(([baby, ...others]) =>
      others.map((otherBaby) => ({ kind: 'conflictingLink' as const, baby, otherBaby })),
    );
  return [
    // With twins, asking about equal names first settles the other pairs.
    ...candidates.filter(({ baby, otherBaby }) => baby.name === otherBaby.name),
    ...candidates.filter(({ baby, otherBaby }) => baby.name !== otherBaby.name),
    ...conflicts,
    ...remoteOnlyBabies
      .filter((baby) => includesBaby(local.babyTombstones, baby))
      .map((baby) => ({ kind: 'deletedBaby' as const, baby })),
  ];
}

function findAnswer(answers: readonly MergeAnswer[], question: MergeQuestion) {
  const getKey = (item: MergeQuestion) =>
    [item.kind, item.baby.id, item.kind === 'deletedBaby' ? '' : item.otherBaby.id].join();
  return answers.find((answer) => getKey(answer) === getKey(question));
}

/** Returns the next question for the user, or undefined once `answers` settle every baby. */
export function findMergeQuestion(
  local: Records,
  remote: Records,
  answers: readonly MergeAnswer[],
) {
  return listQuestions(local, remote, answers).find((question) => !findAnswer(answers, question));
}

/** Weeks and days merge as one value. A new link never drops the only gestation that was entered. */
function mergeBabyCopies(first: Baby, second: Baby, isNewLink: boolean): Baby {
  const laterCopy = selectLaterCopy(first, second, ['gestationWeeks', 'gestationDays']);
  const sources = isNewLink ? [laterCopy, first, second] : [laterCopy];
  const { gestationWeeks, gestationDays } =
    sources.find((baby) => baby.gestationWeeks) ?? laterCopy;
  const merged = { ...mergeFields(first, second, BABY_FIELDS), gestationWeeks, gestationDays };
  return isSameVersion(merged, first, BABY_FIELDS) ? first : merged;
}

/**
 * Merges the babies, each of which keeps the id that it has on this phone. An unanswered question
 * counts as no. Throws `AppError` if the links would join two babies of one phone without a yes.
 */
export function matchBabies(local: Records, remote: Records, answers: readonly MergeAnswer[]) {
  const { links, groups } = mergeLinks(local, remote, answers);
  const excludedIds = new Set<string>();
  for (const question of listQuestions(local, remote, answers)) {
    if (findAnswer(answers, question)?.isYes) continue;
    if (question.kind === 'deletedBaby') excludedIds.add(question.baby.id);
    if (question.kind === 'conflictingLink')
      throw new AppError('conflictingLink', {
        babyName: question.baby.name,
        otherBabyName: question.otherBaby.name,
      });
  }

  const includedBabies = remote.babies.filter(({ id }) => !excludedIds.has(id));
  const copiesByRoot = groupByKey([...local.babies, ...includedBabies], ({ id }) =>
    groups.findRoot(id),
  );
  const babies = [...copiesByRoot].map(([root, copies]) => {
    const isNewLink = answers.some(({ baby, isYes }) => isYes && groups.areJoined(baby.id, root));
    return copies.reduce((first, second) => mergeBabyCopies(first, second, isNewLink));
  });
  return {
    babies,
    links,
    includedIds: includedBabies.map(({ id }) => id),
    /** The id by which both phones can refer to the baby `id`. */
    getSharedId: (id: string) => groups.findRoot(id),
    getLocalId: (id: string) => copiesByRoot.get(groups.findRoot(id))?.[0].id ?? id,
  };
}
