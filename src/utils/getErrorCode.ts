/** A loggable identifier of `error`. The message is omitted because it can contain the user's text. */
export function getErrorCode(error: unknown): string {
  const { code, name } = Object(error) as { code?: unknown; name?: unknown };
  return String(code ?? name ?? 'UnknownError');
}
