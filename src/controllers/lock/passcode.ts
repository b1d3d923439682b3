import * as v from 'valibot';

export const PASSCODE_LENGTH = 4;
export const LOCKOUT_DURATION_MS = 30_000;
const MAX_FAILED_ATTEMPTS = 5;
const RELOCK_TIMEOUT_MS = 60_000;

export const PasscodeRecordSchema = v.object({
  /** The hex SHA-256 of `salt` followed by the passcode. */
  hash: v.string(),
  salt: v.string(),
  failedAttempts: v.number(),
});
export type PasscodeRecord = v.InferOutput<typeof PasscodeRecordSchema>;

export function isLockedOut({ failedAttempts }: PasscodeRecord): boolean {
  return failedAttempts >= MAX_FAILED_ATTEMPTS;
}

/** One instant on both clocks, in milliseconds. */
export interface ClockReading {
  /** The user can change this clock. */
  wall: number;
  /** This clock may pause while the device sleeps. */
  monotonic: number;
}

/** True if either clock shows the timeout since `leftAt`, or the wall clock was set back. */
export function shouldRelock(leftAt: ClockReading, now: ClockReading): boolean {
  const wallElapsed = now.wall - leftAt.wall;
  return (
    wallElapsed < 0 || Math.max(wallElapsed, now.monotonic - leftAt.monotonic) >= RELOCK_TIMEOUT_MS
  );
}
