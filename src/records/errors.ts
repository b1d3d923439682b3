/** An error whose `message` is written for the user and can be displayed as it is. */
export class UserFacingError extends Error {}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}

export function getSaveErrorMessage(error: unknown): string {
  return getUserMessage(
    error,
    'Couldn’t save, so nothing was changed. Check that the phone has free space, then try again.',
  );
}
