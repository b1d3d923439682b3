import type { DropboxConfig } from './http';

const BLOCK_BYTES = 4 * 1024 * 1024;

/** Dropbox's `content_hash`: the hex SHA-256 of the concatenated SHA-256 digests of 4 MiB blocks. */
export async function computeDropboxHash(
  { digestBytes }: DropboxConfig,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<string> {
  const blockDigests: number[] = [];
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES)
    blockDigests.push(
      ...new Uint8Array(await digestBytes(bytes.slice(offset, offset + BLOCK_BYTES))),
    );
  const digest = new Uint8Array(await digestBytes(Uint8Array.from(blockDigests)));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
