import { Directory, File, Paths } from 'expo-file-system';
import type { DocumentStorage } from '../documentStorage';

/** On Android, libraries also write to the documents directory itself. */
const getDirectory = () => new Directory(Paths.document, 'Inchling');

export const deviceDocuments: DocumentStorage = {
  async listDocuments() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async readDocument(name) {
    const file = new File(getDirectory(), name);
    return file.exists ? file.text() : null;
  },

  async writeDocument(name, text) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    await new File(directory, name).write(text);
  },

  async deleteDocument(name) {
    const file = new File(getDirectory(), name);
    if (file.exists) file.delete();
  },
};
