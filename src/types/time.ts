/** A calendar date in the user's time zone, as `YYYY-MM-DD`. Instants are epoch milliseconds. */
export type LocalDate = string;

export interface LocalDateTime {
  date: LocalDate;
  /** 0 is Sunday. */
  weekday: number;
  minuteOfDay: number;
}

/** A reading of a clock that the user cannot set. Readings compare only while `bootId` is equal. */
export interface BootClockReading {
  bootId: string;
  elapsedMs: number;
}
