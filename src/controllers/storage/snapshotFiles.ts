import * as v from 'valibot';
import { parseBackup, serializeBackup, type Backup } from '../../records/backupFile';
import { AppError } from '../../records/errors';
import { parseChecked } from '../../records/json';
import { TimestampSchema } from '../../records/schemas';
import { RecordsSummarySchema, summarizeRecords } from '../../records/summary';
import type { DocumentStorage } from '../../services/documentStorage';
import type { LogError } from '../errorLog';
import {
  createSnapshotName,
  parseSnapshotName,
  VERSION_1_UNDO_NAME,
  type SnapshotIdentity,
} from './snapshotNames';

const ManifestSchema = v.object({
  takenAt: TimestampSchema,
  summary: RecordsSummarySchema,
});
type Manifest = v.InferOutput<typeof ManifestSchema>;

const Version1UndoSchema = v.object({ backupJson: v.string() });

export interface Snapshot extends SnapshotIdentity, Manifest {
  name: string;
}

const getManifestName = (snapshotName: string) => `${snapshotName}.manifest`;

function createManifest({ exportedAt, records }: Backup): Manifest {
  return { takenAt: exportedAt.toISOString(), summary: summarizeRecords(records) };
}

/**
 * A snapshot is a backup file that is written once, followed by a small manifest. The manifest
 * proves that the write finished, and spares a listing from parsing the whole file.
 */
export class SnapshotFiles {
  constructor(
    private readonly documents: DocumentStorage,
    private readonly logError: LogError,
  ) {}

  /** Every snapshot file, intact or not, newest first. */
  async listFiles(): Promise<(SnapshotIdentity & { name: string })[]> {
    return (await this.documents.listDocuments())
      .flatMap((name) => {
        const identity = parseSnapshotName(name);
        return identity ? { ...identity, name } : [];
      })
      .sort(
        (first, second) => second.sequence - first.sequence || second.generation - first.generation,
      );
  }

  /**
   * Sorts the files into intact snapshots, newest first, and those that are cut off or superseded.
   * A file whose read fails is neither, because the failure may pass.
   */
  async scanFiles() {
    const snapshots: Snapshot[] = [];
    const obsoleteNames: string[] = [];
    let hasReadFailure = false;
    for (const file of await this.listFiles()) {
      try {
        const isSuperseded = snapshots.some(({ sequence }) => sequence === file.sequence);
        const manifest = isSuperseded ? undefined : await this.readManifest(file.name);
        if (manifest) snapshots.push({ ...file, ...manifest });
        else obsoleteNames.push(file.name);
      } catch (error) {
        this.logError('snapshot', error);
        hasReadFailure = true;
      }
    }
    return { snapshots, obsoleteNames, hasReadFailure };
  }

  /** Resolves to undefined if the file is missing or invalid, and rejects if the read fails. */
  async readSnapshot(name: string): Promise<Backup | undefined> {
    const text = await this.documents.readDocument(name);
    const json =
      name === VERSION_1_UNDO_NAME ? parseChecked(Version1UndoSchema, text)?.backupJson : text;
    try {
      return parseBackup(json ?? '');
    } catch (error) {
      if (error instanceof AppError) return undefined;
      throw error;
    }
  }

  async writeSnapshot(identity: SnapshotIdentity, backup: Backup): Promise<void> {
    const name = createSnapshotName(identity, backup.exportedAt);
    try {
      await this.documents.writeDocument(name, serializeBackup(backup));
      await this.documents.writeDocument(
        getManifestName(name),
        JSON.stringify(createManifest(backup)),
      );
    } catch (error) {
      // A partial file would hold on to the last free space. If it stays, a later scan finds it.
      await Promise.allSettled([this.deleteSnapshot(name)]);
      throw error;
    }
  }

  async deleteSnapshot(name: string): Promise<void> {
    await this.documents.deleteDocument(getManifestName(name));
    await this.documents.deleteDocument(name);
  }

  /** Without a manifest, the file itself decides whether it is intact. */
  private async readManifest(name: string): Promise<Manifest | undefined> {
    const manifest = parseChecked(
      ManifestSchema,
      await this.documents.readDocument(getManifestName(name)),
    );
    if (manifest) return manifest;
    const backup = await this.readSnapshot(name);
    return backup && createManifest(backup);
  }
}
