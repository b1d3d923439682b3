import { isRunningInExpoGo } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import type { FileExchange, IncomingFile, OutgoingFile } from '../files';

const OUTGOING_DIRECTORY = 'Outgoing';
/** Where expo-document-picker and expo-print put their copies. */
const PICKER_DIRECTORY = 'DocumentPicker';
const PRINT_DIRECTORY = 'Print';
const TEMPORARY_DIRECTORIES = [OUTGOING_DIRECTORY, PICKER_DIRECTORY, PRINT_DIRECTORY];
/** Excludes the app's own scheme, on which the Dropbox sign-in returns. */
const FILE_URL_PATTERN = /^(file|content):\/\//;
const INBOX_URL_PATTERN = /^file:.*Inbox\/[^/]+$/;
/** In points. iOS takes page margins from this option, and Android from the page's CSS. */
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** There, the picker's copy and the printed PDF land in a cache that the app may not read. */
const isExpoGoOnAndroid = () => Platform.OS === 'android' && isRunningInExpoGo();

/** Mail and share targets can read only from the app's internal cache or documents. */
function prepareOutgoingFile(name: string): File {
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  if (file.exists) file.delete();
  return file;
}

/** Returns the `file://` URI. The file must outlive the call, as a share target may read it late. */
export async function writeOutgoingFile({
  name,
  content,
  encoding,
}: OutgoingFile): Promise<string> {
  const file = prepareOutgoingFile(name);
  await file.write(content, { encoding });
  return file.uri;
}

/** iOS hands over a copy in an Inbox directory, which is the app's to delete. Android grants a `content://` URI. */
function createOpenedFile(url: string): IncomingFile {
  const file = new File(url);
  return {
    name: file.name,
    // A getter, so that a revoked grant throws where the file is read and the failure is shown.
    get size() {
      return file.size;
    },
    async readBytes() {
      const bytes = await file.bytes();
      if (INBOX_URL_PATTERN.test(url)) file.delete();
      return bytes;
    },
  };
}

export const deviceFiles: FileExchange = {
  async pickFile() {
    // Android labels CSV files inconsistently, so any type is accepted and the content is checked.
    const asset = (
      await getDocumentAsync({ type: '*/*', copyToCacheDirectory: !isExpoGoOnAndroid() })
    ).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },

  subscribeToOpenedFiles(listener) {
    function handleUrl(url: string | null | undefined) {
      if (url && FILE_URL_PATTERN.test(url)) listener(createOpenedFile(url));
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },

  async shareFile(file) {
    await shareAsync(await writeOutgoingFile(file), { mimeType: file.mimeType });
  },

  async sharePdf(name, html) {
    const { uri, base64 } = await printToFileAsync({
      html,
      margins: IOS_PAGE_MARGINS,
      base64: isExpoGoOnAndroid(),
    });
    const file = prepareOutgoingFile(name);
    if (base64) await file.write(base64, { encoding: 'base64' });
    else await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async clearTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
