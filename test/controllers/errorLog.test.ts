import { createMemoryDocuments } from '../../dev/standIns/documents';
import { ErrorLog } from '../../src/controllers/errorLog';
import { AppError } from '../../src/records/errors';
import { describeError } from '../../src/text/errorText';
import { flushPromises } from '../support/faultyStorage';
import { SI_FORMATTER } from '../support/formatters';

const createLog = (documents = createMemoryDocuments()) =>
  new ErrorLog(documents, () => ['Maya Rose']);

async function logAndRead(error) {
  const errorLog = createLog();
  errorLog.logError('save', error);
  return (await errorLog.listErrors())[0].causes;
}

test('an error is logged with its cause', async () => {
  const error = new AppError('signInFailed', { cause: new Error('No browser found') });
  expect(await logAndRead(error)).toEqual(['AppError: signInFailed', 'Error: No browser found']);
});

test.each([
  'Cannot share Maya-Rose-growth-2027-01-08.csv',
  'Cannot open /cache/Leo.csv',
  'Expected <=150 but received 7.5',
  'Invalid name: "Leo, 7.5 kg"',
  "Unexpected token 'Leo'",
])('"%s" is logged without names, dates or values', async (message) => {
  expect((await logAndRead(new Error(message)))[0]).not.toMatch(/Maya|Rose|Leo|\d/);
});

test('the last ten errors outlive a relaunch', async () => {
  const documents = createMemoryDocuments();
  const errorLog = createLog(documents);
  for (let index = 0; index < 12; index += 1) errorLog.logError('save', new Error('Failure'));
  await flushPromises();
  expect(await createLog(documents).listErrors()).toHaveLength(10);
});

test.each([
  ['database or disk is full (code 13 SQLITE_FULL)', true],
  ['database is locked', false],
])('the message for "%s" mentions space: %s', (message, expected) => {
  expect(describeError(new Error(message), 'save', SI_FORMATTER).includes('space')).toBe(expected);
});
