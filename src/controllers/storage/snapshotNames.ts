import { formatFileTimestamp } from '../../records/backupNames';

export type SnapshotKind = 'automatic' | 'beforeRestore' | 'beforeMerge';

export interface SnapshotIdentity {
  kind: SnapshotKind;
  /** Orders the snapshots, whatever the clock does. */
  sequence: number;
  /** Rises each time the snapshot is rewritten without a deleted baby. */
  generation: number;
  /** The store's revision when the snapshot was taken, if it had one. */
  revision?: string;
}

const NAME_PATTERN =
  /^snapshot-(\d+)\.(\d+)-(automatic|beforeRestore|beforeMerge)-[\d-]+(?:_(.+))?\.json$/;

export const VERSION_1_UNDO_NAME = 'before-restore.json';

/** The files of Inchling 1.0.0 are read in place. Its two safety copies hold the same records. */
const VERSION_1_FILES = new Map<string, SnapshotIdentity>([
  [VERSION_1_UNDO_NAME, { kind: 'beforeRestore', sequence: 0, generation: 0 }],
  ['safety-copy-2.json', { kind: 'automatic', sequence: 1, generation: 0 }],
  ['safety-copy-1.json', { kind: 'automatic', sequence: 1, generation: 1 }],
]);

/** "snapshot-12.0-automatic-2027-01-08-093000_<revision>.json". */
export function createSnapshotName(identity: SnapshotIdentity, takenAt: Date): string {
  const { kind, sequence, generation, revision } = identity;
  const suffix = revision === undefined ? '' : `_${revision}`;
  return `snapshot-${sequence}.${generation}-${kind}-${formatFileTimestamp(takenAt)}${suffix}.json`;
}

/** Returns undefined if `name` is not that of a snapshot. */
export function parseSnapshotName(name: string): SnapshotIdentity | undefined {
  const match = NAME_PATTERN.exec(name);
  if (!match) return VERSION_1_FILES.get(name);
  const [, sequence, generation, kind, revision] = match;
  return {
    kind: kind as SnapshotKind,
    sequence: Number(sequence),
    generation: Number(generation),
    revision,
  };
}
