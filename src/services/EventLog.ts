/** The log file that feedback can attach. It never receives labels, notes, links or tokens. */
export interface EventLog {
  /** Never throws, so that it is safe in error handlers. */
  write(eventName: string, errorCode?: string): void;
  read(): Promise<string>;
  clear(): Promise<void>;
}
