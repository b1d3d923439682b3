export interface IncomingFile {
  name: string;
  /** In bytes. */
  size: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Moves files between the app and the rest of the device. */
export interface FileExchange {
  /** Resolves to undefined if the user cancels. */
  pickFile(): Promise<IncomingFile | undefined>;
  /** Reports each file that another app opens in this one, including at launch. Returns the unsubscribe function. */
  subscribeToOpenedFiles(listener: (file: IncomingFile) => void): () => void;
  /** Opens the share sheet. It does not report whether the user completed or cancelled. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Renders `html` to a PDF called `name` and opens the share sheet for it. */
  sharePdf(name: string, html: string): Promise<void>;
  clearTemporaryFiles(): Promise<void>;
}
