import type { Backup } from '../../records/backupFile';
import { groupByKey } from '../../records/merge/idGroups';
import { findMergeQuestion } from '../../records/merge/matchBabies';
import { hasVisibleChanges } from '../../records/merge/mergeChanges';
import { planMerge } from '../../records/merge/mergeRecords';
import type { Records } from '../../records/records';
import type { LogError } from '../errorLog';
import { ObservableValue } from '../observableValue';
import { RecordStore } from '../storage/recordStore';
import { BackupStateStore } from './backupState';
import { DropboxBackups, type ListedBackup } from './dropboxBackups';

/** Another phone's newest backup, which would change this phone's records. */
export interface MergeOffer {
  phoneId: string;
  fileName: string;
  backup: Backup;
  /** Zero if the file holds only other changes, or the count depends on an answer of the user. */
  newCount: number;
}

/** Finds what other phones have backed up to the same Dropbox. It never merges. */
export class MergeOffers {
  readonly offers = new ObservableValue<readonly MergeOffer[]>([]);

  constructor(
    private readonly dropbox: DropboxBackups,
    private readonly store: RecordStore,
    private readonly backupState: BackupStateStore,
    private readonly logError: LogError,
  ) {}

  /** `backups` must be newest first. Never rejects: a failed download is repeated on the next call. */
  async checkBackups(backups: readonly ListedBackup[]): Promise<void> {
    const { handledFileNames } = await this.backupState.readState();
    for (const [phoneId, [file]] of groupByKey(backups, (backup) => backup.phoneId ?? '')) {
      const isOtherPhone = phoneId !== '' && phoneId !== this.store.getPhoneId();
      const isOffered = this.offers.getValue().some(({ fileName }) => fileName === file.name);
      if (!isOtherPhone || isOffered || handledFileNames?.[phoneId] === file.name) continue;
      try {
        const backup = await this.dropbox.downloadBackup(file);
        this.evaluateOffer({ phoneId, fileName: file.name, backup, newCount: 0 });
      } catch (error) {
        this.dropbox.logFailure(error);
      }
    }
  }

  /** Call after a restore or an undone merge, which may have taken out what a handled file brought in. */
  forgetHandledFiles(): void {
    void this.backupState.updateState({ handledFileNames: undefined });
  }

  /** Call after a merge or restore, which may have brought in what is on offer. */
  reevaluateOffers(): void {
    for (const offer of this.offers.getValue()) this.evaluateOffer(offer);
  }

  dismissOffer({ phoneId, fileName }: MergeOffer): void {
    this.offers.setValue(this.listOtherOffers(phoneId));
    void this.backupState.updateState((state) => ({
      handledFileNames: { ...state.handledFileNames, [phoneId]: fileName },
    }));
  }

  private evaluateOffer(offer: MergeOffer): void {
    const newCount = this.countNewMeasurements(offer.backup.records);
    if (newCount === undefined) this.dismissOffer(offer);
    else this.offers.setValue([...this.listOtherOffers(offer.phoneId), { ...offer, newCount }]);
  }

  /** Returns undefined if merging `remote` would change nothing that the user can see. */
  private countNewMeasurements(remote: Records): number | undefined {
    const local = this.store.getRecords();
    if (findMergeQuestion(local, remote, [])?.kind === 'sameBaby') return 0;
    try {
      const { changes } = planMerge(local, remote, []);
      if (!changes.some(hasVisibleChanges)) return undefined;
      return changes.reduce((sum, { newCount }) => sum + newCount, 0);
    } catch (error) {
      // The file is still offered, so that its preview can say what prevents the merge.
      this.logError('merge', error);
      return 0;
    }
  }

  private listOtherOffers(phoneId: string): MergeOffer[] {
    return this.offers.getValue().filter((offer) => offer.phoneId !== phoneId);
  }
}
