import type { FocusSession } from '../../types/focus';
import type { ProtectionState } from '../../types/protection';
import { isProtectionActive } from '../rules/protectionStatus';
import { blocksAnything, getEffectiveSelection } from '../rules/selections';
import { isSessionOpen, isSessionRunning } from './session';

/** What a session started now would do. With `needsApps` it is a timer until apps are chosen. */
export type FocusMode = 'timerOnly' | 'needsApps' | 'blocking';

export type FocusStatus =
  | { status: 'idle' }
  | { status: 'running' | 'paused'; session: FocusSession; isBlocking: boolean }
  | { status: 'completed'; session: FocusSession };

export function getFocusMode(state: ProtectionState, now: number): FocusMode {
  if (!isProtectionActive(state, now)) {
    return 'timerOnly';
  }
  const { focusSettings, rulesSettings } = state;
  const selection = getEffectiveSelection(focusSettings, rulesSettings);
  return blocksAnything({ ...focusSettings, selection }) ? 'blocking' : 'needsApps';
}

/** The session whose shields are in force. */
export function getBlockingSession(state: ProtectionState, now: number): FocusSession | null {
  const session = state.latestSession;
  const isBlocking =
    session?.blocking && isSessionRunning(session, now) && getFocusMode(state, now) === 'blocking';
  return isBlocking ? session : null;
}

export function getFocusStatus(state: ProtectionState, now: number): FocusStatus {
  const session = state.latestSession;
  if (!session || session.state === 'cancelled' || session.id === state.focusSettings.acknowledgedSessionId) {
    return { status: 'idle' };
  }
  if (!isSessionOpen(session, now)) {
    return { status: 'completed', session };
  }
  const isBlocking = session.blocking && getFocusMode(state, now) === 'blocking';
  return { status: session.state === 'paused' ? 'paused' : 'running', session, isBlocking };
}
