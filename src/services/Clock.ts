import type { BootClockReading } from '../types/time';

export interface Clock {
  now(): number;
  /** An IANA identifier such as `Europe/London`. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
  readBootClock(): BootClockReading;
}
