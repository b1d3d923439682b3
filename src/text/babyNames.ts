import { MAX_NAME_LENGTH } from '../records/limits';
import type { Baby } from '../records/schemas';

const MAX_SHORT_NAME_LENGTH = 16;

const isSameText = (first: string, second: string) => first.toLowerCase() === second.toLowerCase();

const getPosition = (baby: Baby, babies: readonly Baby[]) =>
  babies.findIndex(({ id }) => id === baby.id) + 1;

export function findNamesake(babies: readonly Baby[], name: string, ownId: string | undefined) {
  return babies.find((baby) => baby.id !== ownId && isSameText(baby.name, name));
}

/** The name, or of a long one the fewest first or last words that no other of `babies` has. */
export function getShortName(baby: Baby, babies: readonly Baby[]): string {
  const namesakes = babies.filter(({ name }) => isSameText(name, baby.name));
  const otherNames = babies
    .filter((other) => !namesakes.includes(other))
    .map(({ name }) => name.toLowerCase());
  const words = baby.name.split(/\s+/);
  const shortName =
    baby.name.length > MAX_SHORT_NAME_LENGTH
      ? [words.slice(0, 1), words.slice(0, 2), words.slice(-2)]
          .map((selectedWords) => selectedWords.join(' '))
          .find((candidate) => !otherNames.some((name) => name.includes(candidate.toLowerCase())))
      : undefined;
  const suffix = namesakes.length > 1 ? ` ${getPosition(baby, namesakes)}` : '';
  return (shortName ?? baby.name) + suffix;
}

const getInitial = ([initial = '']: string) => initial.toUpperCase();

/** The initial, with a second character if another of `babies` shares it: "Av" and "Am", "BG" and "BB". */
export function getInitials(baby: Baby, babies: readonly Baby[]): string {
  const initial = getInitial(baby.name);
  const sharers = babies.filter(({ name }) => getInitial(name) === initial);
  if (sharers.length <= 1) return initial;

  const getCharacter = ({ name }: Baby, index: number) => [...name][index]?.trim() ?? '';
  for (let index = 1; index < MAX_NAME_LENGTH; index += 1) {
    const characters = new Set(sharers.map((sharer) => getCharacter(sharer, index).toLowerCase()));
    if (characters.size === sharers.length) return initial + getCharacter(baby, index);
  }
  return initial + getPosition(baby, sharers);
}
