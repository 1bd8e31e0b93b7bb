import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import type { Clock } from '../Clock';
import { systemModule } from './system';

interface TimeSettings {
  timeZone: string;
  uses24HourClock: boolean;
}

// Both settings come from native calls, and timers read the time zone every second. The cache lasts until
// the minute changes or the user returns to the app, possibly from Settings.
let cache: { minute: number; settings: TimeSettings } | null = null;

AppState.addEventListener('change', () => {
  cache = null;
});

function readTimeSettings(): TimeSettings {
  return {
    // Hermes has rejected aliases that iOS reports, such as Asia/Kolkata, so the name comes from Hermes itself.
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}

function getTimeSettings(): TimeSettings {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (cache?.minute !== minute) {
    cache = { minute, settings: readTimeSettings() };
  }
  return cache.settings;
}

export const clock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => getTimeSettings().timeZone,
  uses24HourClock: () => getTimeSettings().uses24HourClock,
  readBootClock: () => systemModule.readBootClock(),
};
