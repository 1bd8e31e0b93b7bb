import { getUnlockStatus, isChangeLocked } from '../../domain/rules/unlockStatus';
import type { ProtectionState } from '../../types/protection';
import type { LocalDate } from '../../types/time';
import { getLocalDate } from '../../utils/localTime';
import { defineCommand, type CommandThunk } from '../defineCommand';
import type { StoreContext } from '../types';
import { selectProtectionState } from './selectors';

const LOCKED = { status: 'locked' } as const;

interface GuardOptions<Arguments extends unknown[]> {
  /** True for a call that cannot loosen protection. Without it, every call is guarded. */
  isExempt?(state: ProtectionState & { today: LocalDate }, ...args: Arguments): boolean;
}

/**
 * The change delay's only guard: a command that resolves `{ status: 'locked' }`, without running, while a
 * delay is set and no unlock request is usable.
 */
export function defineGuardedCommand<Arguments extends unknown[], const Result extends { status: string }>(
  name: string,
  execute: (context: StoreContext, ...args: Arguments) => Promise<Result>,
  { isExempt }: NoInfer<GuardOptions<Arguments>> = {},
): (...args: Arguments) => CommandThunk<Result | typeof LOCKED> {
  return defineCommand(name, async (context, ...args: Arguments): Promise<Result | typeof LOCKED> => {
    const { clock } = context.services;
    const state = selectProtectionState(context.getState());
    const isLocked =
      isChangeLocked(getUnlockStatus(state, clock.now(), clock.readBootClock())) &&
      !isExempt?.({ ...state, today: getLocalDate(clock.now(), clock.getTimeZone()) }, ...args);
    return isLocked ? LOCKED : execute(context, ...args);
  });
}
