/** An error whose `message` is written for the user and can be shown as it is. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** Returns the text to show for `error`; technical errors are replaced by `fallbackMessage`. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
