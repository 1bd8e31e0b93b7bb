/**
 * A loggable identifier of `error`'s root cause. Messages are never logged, because Drizzle's quote the query
 * parameters and a mail server's can quote the email.
 */
export function getErrorCode(error: unknown): string {
  if (!(error instanceof Error)) {
    return 'UnknownError';
  }
  if ('code' in error) {
    return String(error.code);
  }
  return error.cause ? getErrorCode(error.cause) : error.name;
}
