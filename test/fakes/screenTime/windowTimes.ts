import { MINUTE_MS, MINUTES_PER_DAY } from '../../../src/constants/time';
import type { WindowSchedule } from '../../../src/types/screenTime';
import { addLocalDays, getInstantAt, getLocalDate } from '../../../src/utils/localTime';

export type WindowEdge = 'start' | 'end';

export function getDurationMs(schedule: WindowSchedule): number {
  if (schedule.type === 'once') {
    return schedule.endsAt - schedule.startsAt;
  }
  const minutes = (schedule.endMinute - schedule.startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return (minutes || MINUTES_PER_DAY) * MINUTE_MS;
}

/** The first instant after `instant` at which `edge` occurs, or null. */
export function getNextEdgeTime(
  schedule: WindowSchedule,
  edge: WindowEdge,
  instant: number,
  timeZone: string,
): number | null {
  if (schedule.type === 'once') {
    const edgeTime = edge === 'start' ? schedule.startsAt : schedule.endsAt;
    return edgeTime > instant ? edgeTime : null;
  }
  const minuteOfDay = edge === 'start' ? schedule.startMinute : schedule.endMinute;
  const today = getLocalDate(instant, timeZone);
  const todaysEdgeTime = getInstantAt(today, minuteOfDay, timeZone);
  return todaysEdgeTime > instant
    ? todaysEdgeTime
    : getInstantAt(addLocalDays(today, 1), minuteOfDay, timeZone);
}

export function isIntervalRunning(schedule: WindowSchedule, now: number, timeZone: string): boolean {
  const nextEndTime = getNextEdgeTime(schedule, 'end', now, timeZone);
  const nextStartTime = getNextEdgeTime(schedule, 'start', now, timeZone) ?? Infinity;
  return nextEndTime !== null && nextEndTime <= nextStartTime;
}
