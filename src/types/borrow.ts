import type { LocalDate } from './time';

export interface BorrowSettings {
  /** The length that the Borrow screen starts from. */
  minutes: number;
  dailyCount: number;
  cooldownMinutes: number;
  /** Length of the pause before borrowing; 0 is no pause. */
  launchDelaySeconds: number;
}

export interface BorrowGrant {
  id: string;
  appToken: string;
  startedAt: number;
  /** The date of `startedAt`, in the time zone of that moment. */
  localDate: LocalDate;
  /** Revoking moves it to the instant of revocation. */
  endsAt: number;
  state: 'active' | 'expired' | 'revoked';
}
