/** SQLite ends text at NUL, and Swift's JSON decoder rejects a file with an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/gu;

/** Trims typed text, and replaces the characters that storage cannot hold. */
export function toStorableText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, '\uFFFD').trim();
}
