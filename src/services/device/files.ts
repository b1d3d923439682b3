import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileExchange, OutgoingFile } from '../files';

const OUTGOING_DIRECTORY = 'Outgoing';
/** Where expo-document-picker and expo-print put their copies. */
const PICKER_DIRECTORY = 'DocumentPicker';
const PRINT_DIRECTORY = 'Print';
const TEMPORARY_DIRECTORIES = [OUTGOING_DIRECTORY, PICKER_DIRECTORY, PRINT_DIRECTORY];
/** In points. iOS takes page margins from this option, and Android from the page's CSS. */
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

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

export const deviceFiles: FileExchange = {
  async pickFile() {
    // Android labels CSV files inconsistently, so any type is accepted and the content is checked.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },

  async shareFile(file) {
    await shareAsync(await writeOutgoingFile(file), { mimeType: file.mimeType });
  },

  async sharePdf(name, html) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    const file = prepareOutgoingFile(name);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },

  async clearTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
