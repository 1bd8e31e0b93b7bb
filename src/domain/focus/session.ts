import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { FocusSession } from '../../types/focus';
import { getTimerEnd } from '../rules/getTimerEnd';

function getRemainingMs({ plannedMinutes, endsAt, pausedAt, endedAt }: FocusSession, now: number): number {
  return Math.min(Math.max(endsAt - (pausedAt ?? endedAt ?? now), 0), plannedMinutes * MINUTE_MS);
}

export function getRemainingSeconds(session: FocusSession, now: number): number {
  return Math.ceil(getRemainingMs(session, now) / SECOND_MS);
}

export function isSessionRunning(session: FocusSession | null, now: number): boolean {
  return session?.state === 'running' && now < session.endsAt;
}

export function isSessionOpen(session: FocusSession | null, now: number): boolean {
  return session?.state === 'paused' || isSessionRunning(session, now);
}

export function pauseSession(session: FocusSession, now: number): FocusSession {
  return isSessionRunning(session, now) ? { ...session, state: 'paused', pausedAt: now } : session;
}

export function resumeSession(session: FocusSession, now: number): FocusSession {
  return session.state === 'paused'
    ? { ...session, state: 'running', pausedAt: null, endsAt: getTimerEnd(now, getRemainingMs(session, now)) }
    : session;
}

export function cancelSession(session: FocusSession, now: number): FocusSession {
  if (!isSessionOpen(session, now)) {
    return session;
  }
  const focusedMinutes = Math.floor(session.plannedMinutes - getRemainingMs(session, now) / MINUTE_MS);
  const endedAt = Math.max(now, session.startedAt);
  return { ...session, state: 'cancelled', pausedAt: null, endedAt, focusedMinutes };
}

/** Applies the passage of time. Returns `session` itself when nothing changes. */
export function settleSession(session: FocusSession, now: number): FocusSession {
  if (session.state !== 'running') {
    return session;
  }
  if (now >= session.endsAt) {
    return {
      ...session,
      state: 'completed',
      endedAt: session.endsAt,
      focusedMinutes: session.plannedMinutes,
    };
  }
  // After the clock is set back, the time remaining must not exceed the planned length.
  const latestEnd = getTimerEnd(now, session.plannedMinutes * MINUTE_MS);
  return session.endsAt > latestEnd + SECOND_MS ? { ...session, endsAt: latestEnd } : session;
}
