import { isBackupOverdue } from '../../src/controllers/backup/overdueBackup';
import { createBaby, createRecords } from '../support/builders';

const maya = createBaby();
const getJuneTime = (day: number) => new Date(2026, 5, day, 12).toISOString();
const records = createRecords([[maya, [{ weightKg: 3, createdAt: getJuneTime(10) }]]]);

test.each([
  [false, 'after 29 days', {}, '2026-07-09'],
  [true, 'after 30 days', {}, '2026-07-10'],
  [
    true,
    'if the last backup precedes the measurement',
    { lastBackupAt: getJuneTime(9) },
    '2026-07-10',
  ],
  [false, 'if an old backup holds everything', { lastBackupAt: getJuneTime(11) }, '2027-01-01'],
  [
    false,
    'if the baby was sent as a file',
    { fileCopyTimes: { [maya.id]: getJuneTime(11) } },
    '2026-07-10',
  ],
  [true, 'if only a sibling was', { fileCopyTimes: { sibling: getJuneTime(11) } }, '2026-07-10'],
  [true, '30 days after a dismissal', { overdueDismissedAt: getJuneTime(20) }, '2026-07-20'],
])('isBackupOverdue is %s %s', (expected, _situation, state, today) => {
  expect(isBackupOverdue(records, state, today)).toBe(expected);
});
