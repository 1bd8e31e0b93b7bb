import { type Calendar, getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import type { Clock } from '../Clock';
import { systemModule } from './system';

// getCalendars is a synchronous native call, and timers read the time zone every second. The cache lasts
// until the minute changes or the user returns to the app, possibly from Settings.
let cache: { minute: number; calendar: Calendar } | null = null;

AppState.addEventListener('change', () => {
  cache = null;
});

function getCalendar(): Calendar {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (cache?.minute !== minute) {
    cache = { minute, calendar: getCalendars()[0] };
  }
  return cache.calendar;
}

export const clock: Clock = {
  now: () => Date.now(),
  // Both values are null only on the web.
  getTimeZone: () => getCalendar().timeZone ?? 'UTC',
  uses24HourClock: () => getCalendar().uses24hourClock ?? true,
  readBootClock: () => systemModule.readBootClock(),
};
