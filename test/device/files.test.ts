import '../support/deviceMocks';
import { File, Paths } from 'expo-file-system';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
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

describe('a file that another app opens', () => {
  async function launchWithUrl(url: string | null) {
    const listener = jest.fn();
    Linking.getInitialURL.mockResolvedValueOnce(url);
    deviceFiles.subscribeToOpenedFiles(listener);
    await Promise.resolve();
    return listener;
  }

  test('is reported while the app is running', async () => {
    const listener = await launchWithUrl(null);
    Linking.addEventListener.mock.lastCall[1]({ url: 'content://chat.provider/item/17' });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is read at launch, and then leaves the Inbox', async () => {
    const file = new File(Paths.document, 'Inbox', 'Maya.inchling');
    file.create({ intermediates: true });
    await file.write('{}');
    const [openedFile] = (await launchWithUrl(file.uri)).mock.lastCall;
    expect(await openedFile.readBytes()).toHaveLength(2);
    expect(file.exists).toBe(false);
  });

  test('is not the redirect of the Dropbox sign-in', async () => {
    expect(await launchWithUrl('inchling://dropbox?code=1')).not.toHaveBeenCalled();
  });
});
