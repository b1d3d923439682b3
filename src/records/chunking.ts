import type { Measurement } from './schemas';

/** 250 measurements with full notes stay far below Android's 2 MB limit for reading one value. */
const MAX_CHUNK_LENGTH = 250;

export interface Chunk {
  key: string;
  babyId: string;
  measurements: readonly Measurement[];
}

/**
 * Partitions one baby's `measurements` into chunks, reusing every chunk of `storedChunks` whose
 * contents are unchanged (compared by identity). An edit therefore rewrites at most two stored
 * chunks, however long the log is.
 */
export function partitionIntoChunks(
  measurements: readonly Measurement[],
  storedChunks: readonly Chunk[],
  createKey: () => string,
): Chunk[] {
  const storedByFirstItem = new Map(storedChunks.map((chunk) => [chunk.measurements[0], chunk]));

  function findReusableChunk(startIndex: number): Chunk | undefined {
    const chunk = storedByFirstItem.get(measurements[startIndex]);
    if (!chunk?.measurements.every((item, offset) => item === measurements[startIndex + offset])) {
      return undefined;
    }
    // A partial chunk absorbs the new items that follow it; otherwise each save would add a key.
    const nextItem = measurements[startIndex + chunk.measurements.length];
    const isFollowedByNewItem = nextItem !== undefined && !storedByFirstItem.has(nextItem);
    return isFollowedByNewItem && chunk.measurements.length < MAX_CHUNK_LENGTH ? undefined : chunk;
  }

  const chunks: Chunk[] = [];
  let openChunkItems: Measurement[] | undefined;
  let reusedEndIndex = 0;
  measurements.forEach((measurement, index) => {
    if (index < reusedEndIndex) return;
    const reusableChunk = findReusableChunk(index);
    if (reusableChunk) {
      chunks.push(reusableChunk);
      reusedEndIndex = index + reusableChunk.measurements.length;
      openChunkItems = undefined;
    } else if (openChunkItems && openChunkItems.length < MAX_CHUNK_LENGTH) {
      openChunkItems.push(measurement);
    } else {
      openChunkItems = [measurement];
      chunks.push({ key: createKey(), babyId: measurement.babyId, measurements: openChunkItems });
    }
  });
  return chunks;
}
