import type { ChunkedList } from './storageFormat';

/** 250 measurements with full notes stay far below Android's 2 MB limit for reading one value. */
const MAX_CHUNK_LENGTH = 250;

export interface Chunk {
  key: string;
  list: ChunkedList;
  items: readonly object[];
}

/**
 * Partitions `items` into chunks, reusing every chunk of `storedChunks` whose contents are unchanged
 * (compared by identity). An edit therefore rewrites at most two stored chunks, however long the
 * list is.
 */
export function partitionIntoChunks(
  list: ChunkedList,
  items: readonly object[],
  storedChunks: readonly Chunk[],
  createKey: () => string,
): Chunk[] {
  const storedByFirstItem = new Map(storedChunks.map((chunk) => [chunk.items[0], chunk]));

  function findReusableChunk(startIndex: number): Chunk | undefined {
    const chunk = storedByFirstItem.get(items[startIndex]);
    if (!chunk?.items.every((item, offset) => item === items[startIndex + offset]))
      return undefined;
    // A partial chunk absorbs the new items that follow it; otherwise each save would add a key.
    const nextItem = items[startIndex + chunk.items.length];
    const isFollowedByNewItem = nextItem !== undefined && !storedByFirstItem.has(nextItem);
    return isFollowedByNewItem && chunk.items.length < MAX_CHUNK_LENGTH ? undefined : chunk;
  }

  const chunks: Chunk[] = [];
  let openChunkItems: object[] | undefined;
  let reusedEndIndex = 0;
  items.forEach((item, index) => {
    if (index < reusedEndIndex) return;
    const reusableChunk = findReusableChunk(index);
    if (reusableChunk) {
      chunks.push(reusableChunk);
      reusedEndIndex = index + reusableChunk.items.length;
      openChunkItems = undefined;
    } else if (openChunkItems && openChunkItems.length < MAX_CHUNK_LENGTH) {
      openChunkItems.push(item);
    } else {
      openChunkItems = [item];
      chunks.push({ key: createKey(), list, items: openChunkItems });
    }
  });
  return chunks;
}
