import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { serializeRecords } from '../../dev/samples/serializeRecords';
import {
  parseBackup,
  serializeBackup,
  serializePortableBackup,
} from '../../src/records/backupFile';
import { createBackupName, parseBackupName } from '../../src/records/backupNames';
import { serializeCanonically } from '../../src/records/canonicalRecords';
import { AppError } from '../../src/records/errors';
import { MAX_FILE_BYTES } from '../../src/records/limits';
import { updateSettings } from '../../src/records/records';
import { MEASUREMENT_FIELDS } from '../../src/records/schemas';
import { measurementSpecsArbitrary } from '../support/arbitraries';
import {
  createBaby,
  createRecords,
  createReminder,
  createWeighings,
  PROPERTY_OPTIONS,
  TIME_ZONES,
} from '../support/builders';

const exportedAt = new Date('2027-01-08T15:04:05Z');
const baby = createBaby({ gestationWeeks: 31, gestationDays: 2, usesCorrectedAge: false });
const reminders = [createReminder(baby)];
const intactJson = serializeBackup({
  exportedAt,
  records: createRecords([[baby, createWeighings(2)]], { reminders }),
});

function parseEditedBackup(editFile) {
  const file = JSON.parse(intactJson);
  editFile(file);
  return parseBackup(JSON.stringify(file));
}

test('a backup restores the same records in any time zone', () => {
  const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES);
  fc.assert(
    fc.property(
      measurementSpecsArbitrary,
      measurementSpecsArbitrary,
      timeZoneArbitrary,
      timeZoneArbitrary,
      (specs, siblingSpecs, backupZone, restoreZone) => {
        const records = createRecords(
          [
            [baby, specs],
            [createBaby(), siblingSpecs],
            [createBaby(), []],
          ],
          { reminders, units: 'US' },
        );
        setTimeZone(backupZone);
        const json = serializeBackup({ exportedAt, records });
        setTimeZone(restoreZone);
        expect(parseBackup(json)).toEqual({ exportedAt, records });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('20,000 entries of the largest size make the round trip within the file limit', () => {
  const specs = createWeighings(20_000, '重'.repeat(200)).map((spec) => ({
    ...spec,
    weightKg: 100 / 3,
    heightCm: 400 / 3,
    headCm: 100 / 3,
  }));
  const records = createRecords([[baby, specs]]);
  const json = serializeBackup({ exportedAt, records });
  expect(Buffer.byteLength(json)).toBeLessThan(MAX_FILE_BYTES);
  expect(parseBackup(json).records).toEqual(records);
});

test.each([
  ['newerBackup', 'a newer version', (file) => (file.version = 3)],
  ['notBackup', 'no version', (file) => delete file.version],
  ['invalidBackup', 'no settings', (file) => delete file.settings],
  ['invalidBackup', 'a weight out of range', (file) => (file.measurements[1].weightKg = 151)],
  ['invalidBackup', 'February 30', (file) => (file.babies[0].birthDate = '2026-02-30')],
  [
    'invalidBackup',
    'a local timestamp',
    (file) => (file.measurements[0].createdAt = '2026-01-01T05:30:00+05:30'),
  ],
  ['duplicateId', 'a repeated id', (file) => file.measurements.push(file.measurements[0])],
  ['missingBaby', 'an orphan measurement', (file) => (file.measurements[0].babyId = randomUUID())],
  ['missingBaby', 'an orphan reminder', (file) => (file.reminders[0].babyId = randomUUID())],
  ['dateBeforeBirth', 'an early date', (file) => (file.measurements[0].date = '2020-01-01')],
  ['tooManyBabies', '51 babies', (file) => (file.babies = Array(51).fill(baby))],
])('a file is refused with %s for %s', (expectedCode, _fault, editFile) => {
  expect(() => parseEditedBackup(editFile)).toThrow(expectedCode);
});

test('other JSON with a version is not taken for a newer backup', () => {
  expect(() => parseBackup('{"version":3,"sources":[]}')).toThrow('notBackup');
});

test('notification ids and passcode fields in a file are ignored', () => {
  const backup = parseEditedBackup((file) => {
    file.reminders[0].notificationId = 'other-device';
    file.settings.passcodeHash = 'hash';
  });
  expect(backup).toEqual(parseBackup(intactJson));
});

test('a damaged file is either refused with a message or still valid in full', async () => {
  const damageArbitrary = fc.tuple(
    fc.nat(intactJson.length),
    fc.nat(30),
    fc.constantFrom('', '"', '9', 'null', '{}', '[', '-', '\u0000'),
  );
  await fc.assert(
    fc.asyncProperty(damageArbitrary, async ([index, removedCount, insertedText]) => {
      const json =
        intactJson.slice(0, index) + insertedText + intactJson.slice(index + removedCount);
      const restoreFile = async () => serializeRecords(parseBackup(json).records);
      const outcome = await restoreFile().catch((error) => error);
      expect([Map, AppError]).toContain(outcome.constructor);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});

test('a backup is named by its local time', () => {
  setTimeZone('America/New_York');
  expect(createBackupName(exportedAt, { isAutomatic: false })).toBe(
    'inchling-backup-2027-01-08-100405.json',
  );
});

test('a name gives its phone and kind, also after Dropbox has numbered it', () => {
  const origin = { isAutomatic: true, phoneId: randomUUID() };
  expect(
    parseBackupName(createBackupName(exportedAt, origin).replace('.json', ' (1).json')),
  ).toEqual(origin);
});

test.each(['[', '0,', '{},', '{"a":'])('20 MB of %s is refused without being parsed', (unit) => {
  const parseSpy = jest.spyOn(JSON, 'parse');
  const json = `{"version":2,"babies":[${unit.repeat(MAX_FILE_BYTES / unit.length)}`;
  expect(() => parseBackup(json)).toThrow('notBackup');
  expect(parseSpy).not.toHaveBeenCalled();
  parseSpy.mockRestore();
});

test('brackets and escaped quotes in a note do not count as nesting', () => {
  const records = createRecords([[baby, createWeighings(1, `\\"${'['.repeat(100)}\\`)]]);
  expect(parseBackup(serializeBackup({ exportedAt, records })).records).toEqual(records);
});

describe('records with every list at its limit', () => {
  function createFullRecords(note: string) {
    const deletedAt = exportedAt.toISOString();
    const stamps = Object.fromEntries(MEASUREMENT_FIELDS.map((field) => [field, deletedAt]));
    const records = createRecords([
      [baby, Array(20_000).fill({ weightKg: 5, heightCm: 60, headCm: 40, note, stamps })],
    ]);
    const createTombstone = () => ({ id: randomUUID(), deletedAt });
    return {
      ...records,
      recentlyDeleted: records.measurementsByBaby[baby.id].map((measurement) => ({
        ...createTombstone(),
        fields: MEASUREMENT_FIELDS,
        measurement,
      })),
      measurementTombstones: Array.from({ length: 40_000 }, () => ({
        ...createTombstone(),
        joinedTo: baby.id,
      })),
    };
  }

  test('are within the JSON limits, so their snapshot can be read', () => {
    const json = serializeBackup({ exportedAt, records: createFullRecords('a') });
    expect(parseBackup(json).records.recentlyDeleted).toHaveLength(20_000);
  });

  test('leave the phone without Recently deleted, to stay within the file limit', () => {
    const json = serializePortableBackup({ exportedAt, records: createFullRecords('a') });
    expect(Buffer.byteLength(json)).toBeLessThan(MAX_FILE_BYTES);
    expect(JSON.parse(json).measurements).toHaveLength(20_000);
  });

  test('are refused if they exceed the file limit even so', () => {
    const records = createFullRecords('重'.repeat(200));
    expect(() => serializePortableBackup({ exportedAt, records })).toThrow('backupTooLarge');
  });
});

describe('the canonical text of records', () => {
  const records = createRecords([[baby, createWeighings(2)]]);

  test.each([
    [
      'the key order that a load gives',
      parseBackup(serializeBackup({ exportedAt, records })).records,
    ],
    ['the log grouping', updateSettings(records, { logGrouping: 'type' })],
    [
      'the order of measurements',
      {
        ...records,
        measurementsByBaby: { [baby.id]: records.measurementsByBaby[baby.id].toReversed() },
      },
    ],
  ])('ignores %s', (_difference, otherRecords) => {
    expect(serializeCanonically(otherRecords)).toBe(serializeCanonically(records));
  });

  test('changes with a reminder', () => {
    expect(serializeCanonically({ ...records, reminders })).not.toBe(serializeCanonically(records));
  });
});
