import { getErrorCode } from '../utils/getErrorCode';
import { toastRequested } from './app/slice';
import type { AppThunk, StoreContext } from './types';

export const DONE = { status: 'done' } as const;
const FAILED = { status: 'failed' } as const;

export const SAVE_ERROR_MESSAGE =
  'That couldn’t be saved. Check that your iPhone has free storage, then try again.';

export type CommandThunk<Result> = AppThunk<Promise<Result | typeof FAILED>>;

interface CommandOptions {
  /** The toast shown when the command throws; null shows none. */
  errorMessage?: string | null;
}

/**
 * Defines a thunk that changes stored data. Commands run one at a time, so each one reads the state that
 * the previous one left, and a double tap cannot apply a change twice. A command that throws is logged,
 * shown to the user and resolves `{ status: 'failed' }`.
 *
 * A command must not await another command, which would deadlock, nor wait for the user or the network.
 */
export function defineCommand<Arguments extends unknown[], const Result extends { status: string }>(
  name: string,
  execute: (context: StoreContext, ...args: Arguments) => Promise<Result>,
  { errorMessage = SAVE_ERROR_MESSAGE }: CommandOptions = {},
): (...args: Arguments) => CommandThunk<Result> {
  return (...args) =>
    async (dispatch, getState, { services, database, enqueueCommand }) => {
      try {
        return await enqueueCommand(() => execute({ dispatch, getState, services, database }, ...args));
      } catch (error) {
        services.eventLog.write(`${name}Failed`, getErrorCode(error));
        if (errorMessage !== null) {
          dispatch(toastRequested(errorMessage));
        }
        return FAILED;
      }
    };
}
