import type { FileExchange, IncomingFile, OutgoingFile } from '../../src/services/files';

export async function downloadFile({
  name,
  mimeType,
  content,
  encoding,
}: OutgoingFile): Promise<void> {
  const data =
    encoding === 'base64'
      ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0))
      : content;
  const href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

function wrapBrowserFile(file: File): IncomingFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const standInFiles: FileExchange = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(undefined);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file && wrapBrowserFile(file));
      };
      input.click();
    }),
  // Dropping a file on the page stands in for opening it from a chat or mail app.
  subscribeToOpenedFiles(listener) {
    const subscription = new AbortController();
    function handleDrop(event: DragEvent) {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (file) listener(wrapBrowserFile(file));
    }
    addEventListener('dragover', (event) => event.preventDefault(), {
      signal: subscription.signal,
    });
    addEventListener('drop', handleDrop, { signal: subscription.signal });
    return () => subscription.abort();
  },
  shareFile: downloadFile,
  // A page cannot write a PDF; the browser's Print command makes one from the downloaded page.
  sharePdf: (name, html) =>
    downloadFile({ name: `${name}.html`, mimeType: 'text/html', content: html, encoding: 'utf8' }),
  clearTemporaryFiles: async () => undefined,
};
