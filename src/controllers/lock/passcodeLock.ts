import { parseChecked } from '../../records/json';
import type { Services } from '../../services/services';
import type { LogError } from '../errorLog';
import { ObservableValue } from '../observableValue';
import { TaskQueue } from '../taskQueue';
import { removeSecretsOfEarlierInstall } from './installation';
import {
  isLockedOut,
  LOCKOUT_DURATION_MS,
  PasscodeRecordSchema,
  shouldRelock,
  type ClockReading,
  type PasscodeRecord,
} from './passcode';

export interface LockState {
  /** `covered` is unlocked but out of the foreground; `unreadable` is locked with no way to check. */
  status: 'loading' | 'unreadable' | 'locked' | 'covered' | 'unlocked';
  hasPasscode: boolean;
  /** Input is refused until `performance.now()` reaches this value. */
  lockoutEndsAt: number;
}

const readClocks = (): ClockReading => ({ wall: Date.now(), monotonic: performance.now() });

export class PasscodeLock {
  readonly state = new ObservableValue<LockState>({
    status: 'loading',
    hasPasscode: false,
    lockoutEndsAt: 0,
  });
  private readonly queue = new TaskQueue();
  private record: PasscodeRecord | undefined;
  private leftForegroundAt: ClockReading | undefined;

  constructor(
    private readonly services: Services,
    private readonly logError: LogError,
  ) {}

  /** Never rejects: if the passcode cannot be read, the app stays locked. */
  async loadPasscode(): Promise<void> {
    try {
      await removeSecretsOfEarlierInstall(this.services);
      const json = await this.services.secureStorage.readSecret('passcode');
      this.record = parseChecked(PasscodeRecordSchema, json);
      if (this.record)
        this.updateState({
          status: 'locked',
          hasPasscode: true,
          lockoutEndsAt: this.getLockoutEnd(),
        });
      else this.updateState({ status: json === null ? 'unlocked' : 'unreadable' });
    } catch (error) {
      this.logError('secureStorage', error);
      this.updateState({ status: 'unreadable' });
    }
  }

  /** Checks `passcode` and unlocks on success. Every caller's attempts count toward the lockout. */
  verifyPasscode(passcode: string): Promise<boolean> {
    return this.queue.enqueue(async () => {
      const { record } = this;
      if (!record || this.isLockoutRunning()) return false;

      // The attempt is stored before it is answered, so killing the app cannot undo it.
      await this.setFailedAttempts(record, isLockedOut(record) ? 1 : record.failedAttempts + 1);
      if ((await this.services.computeSha256(record.salt + passcode)) !== record.hash) {
        this.updateState({ lockoutEndsAt: this.getLockoutEnd() });
        return false;
      }
      await this.setFailedAttempts(record, 0);
      this.updateState({ status: this.leftForegroundAt ? 'covered' : 'unlocked' });
      return true;
    });
  }

  /** Records that a lockout has run in full, so that the next launch does not restart it. */
  clearExpiredLockout(): Promise<void> {
    return this.queue.enqueue(async () => {
      const { record } = this;
      if (record && isLockedOut(record) && !this.isLockoutRunning())
        await this.setFailedAttempts(record, 0);
    });
  }

  async setPasscode(passcode: string): Promise<void> {
    const salt = this.services.createId();
    await this.writeRecord({
      salt,
      hash: await this.services.computeSha256(salt + passcode),
      failedAttempts: 0,
    });
    this.updateState({ hasPasscode: true });
  }

  async removePasscode(): Promise<void> {
    await this.services.secureStorage.deleteSecret('passcode');
    this.record = undefined;
    this.updateState({ hasPasscode: false });
  }

  handleForegroundChange(isForeground: boolean): void {
    const { status, hasPasscode } = this.state.getValue();
    const leftAt = this.leftForegroundAt;
    this.leftForegroundAt = isForeground ? undefined : (leftAt ?? readClocks());
    if (!isForeground && hasPasscode && status === 'unlocked')
      this.updateState({ status: 'covered' });
    if (isForeground && leftAt && status === 'covered') {
      this.updateState({ status: shouldRelock(leftAt, readClocks()) ? 'locked' : 'unlocked' });
    }
  }

  /** A lockout runs on the monotonic clock, and from its start again after a relaunch. */
  private getLockoutEnd(): number {
    return this.record && isLockedOut(this.record) ? performance.now() + LOCKOUT_DURATION_MS : 0;
  }

  private isLockoutRunning(): boolean {
    return performance.now() < this.state.getValue().lockoutEndsAt;
  }

  /** If secure storage cannot be written, the count holds in memory until the app is closed. */
  private async setFailedAttempts(record: PasscodeRecord, failedAttempts: number): Promise<void> {
    this.record = { ...record, failedAttempts };
    await this.writeRecord(this.record).catch((error) => this.logError('secureStorage', error));
  }

  private async writeRecord(record: PasscodeRecord): Promise<void> {
    await this.services.secureStorage.writeSecret('passcode', JSON.stringify(record));
    this.record = record;
  }

  private updateState(changes: Partial<LockState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}
