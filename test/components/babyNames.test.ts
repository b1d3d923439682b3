import { getInitials, getShortName } from '../../src/text/babyNames';
import { createBaby } from '../support/builders';

function abbreviateAll(names, abbreviateName) {
  const babies = names.map((name) => createBaby({ name }));
  return babies.map((baby) => abbreviateName(baby, babies));
}

test.each([
  [
    ['Maya', 'Leo'],
    ['M', 'L'],
  ],
  [
    ['Ava', 'Amelia'],
    ['Av', 'Am'],
  ],
  [
    ['Anna', 'Anne'],
    ['Aa', 'Ae'],
  ],
  [
    ['Baby Girl Johnson', 'Baby Boy Johnson'],
    ['BG', 'BB'],
  ],
  [
    ['Mia', 'mia'],
    ['M1', 'M2'],
  ],
])('%j get the initials %j', (names, expected) => {
  expect(abbreviateAll(names, getInitials)).toEqual(expected);
});

test.each([
  [
    ['Maximiliana Wilhelmina', 'Leo'],
    ['Maximiliana', 'Leo'],
  ],
  [
    ['Baby Girl Johnson', 'Baby Boy Johnson'],
    ['Baby Girl', 'Baby Boy Johnson'],
  ],
  [
    ['Baby Girl Johnson A', 'Baby Girl Johnson B'],
    ['Johnson A', 'Johnson B'],
  ],
  [
    ['Mia', 'Mia'],
    ['Mia 1', 'Mia 2'],
  ],
])('%j get the short names %j', (names, expected) => {
  expect(abbreviateAll(names, getShortName)).toEqual(expected);
});
