import { createSerialQueue } from '../../utils/createSerialQueue';
import type { Clock } from '../Clock';
import type { EventLog } from '../EventLog';

/** Every line is ASCII, so a string's length is its size in bytes. */
export const MAX_LOG_BYTES = 200 * 1024;
const IDENTIFIER_PATTERN = /^[\w.-]{1,64}$/;

export interface LogFile {
  /** Resolves with "" when the file does not exist. */
  read(): Promise<string>;
  append(text: string): Promise<void>;
  replace(text: string): Promise<void>;
}

/** An error's `code` comes from any library, so a value that could be a sentence, link or token is withheld. */
function redactUnlessIdentifier(value: string): string {
  return IDENTIFIER_PATTERN.test(value) ? value : 'redacted';
}

/** Halving, rather than dropping one line, keeps most writes a plain append. */
function keepNewestHalf(text: string): string {
  return text.slice(text.indexOf('\n', text.length - MAX_LOG_BYTES / 2) + 1);
}

export function createEventLog(file: LogFile, clock: Pick<Clock, 'now'>): EventLog {
  const enqueue = createSerialQueue();
  /** Null until the file has been measured, and after a failed write. */
  let byteCount: number | null = null;

  async function appendLine(line: string): Promise<void> {
    const previousByteCount = byteCount ?? (await file.read()).length;
    byteCount = null;
    if (previousByteCount + line.length > MAX_LOG_BYTES) {
      await file.replace(keepNewestHalf(await file.read()) + line);
    } else {
      await file.append(line);
      byteCount = previousByteCount + line.length;
    }
  }

  return {
    write(eventName, errorCode) {
      const fields = (errorCode ? [eventName, errorCode] : [eventName]).map(redactUnlessIdentifier);
      const line = `${new Date(clock.now()).toISOString()} ${fields.join(' ')}\n`;
      // A failure to log has nowhere to be reported.
      enqueue(() => appendLine(line)).catch(() => undefined);
    },
    read: () => enqueue(file.read),
    clear: () =>
      enqueue(() => {
        byteCount = null;
        return file.replace('');
      }),
  };
}
