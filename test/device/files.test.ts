import '../support/deviceMocks';
import { File, Paths } from 'expo-file-system';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { deviceDocuments } from '../../src/services/device/documentStorage';
import { deviceFiles } from '../../src/services/device/files';
import { deviceMailer } from '../../src/services/device/mailer';

const CSV_FILE = { name: 'log.csv', mimeType: 'text/csv', content: 'Date', encoding: 'utf8' };

test('a mail attachment is a file in the internal cache', async () => {
  await deviceMailer.composeMail({ subject: '', body: '', isHtml: false, attachments: [CSV_FILE] });
  const [uri] = composeAsync.mock.lastCall[0].attachments;
  expect(uri).toContain(Paths.cache.uri);
  expect(await new File(uri).text()).toBe('Date');
});

test('a shared file is removed with the temporary files', async () => {
  await deviceFiles.shareFile(CSV_FILE);
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(file.exists).toBe(true);
  await deviceFiles.clearTemporaryFiles();
  expect(file.exists).toBe(false);
});

test('a document can be overwritten and read back', async () => {
  await deviceDocuments.writeDocument('copy.json', 'a longer first text');
  await deviceDocuments.writeDocument('copy.json', 'second');
  expect(await deviceDocuments.readDocument('copy.json')).toBe('second');
});

test('an absent document reads as null', async () => {
  expect(await deviceDocuments.readDocument('absent.json')).toBeNull();
});
