import { readAppValue, writeAppValue } from '../../database/appValuesRepository';
import { defineCommand, DONE } from '../defineCommand';
import type { StoreContext } from '../types';
import { onboardingCompleted, onboardingCompletionLoaded } from './slice';

const COMPLETION_KEY = 'onboardingCompletedAt';

export async function loadOnboardingCompletion({ database, dispatch }: StoreContext): Promise<void> {
  const completedAt = await database.runTransaction(sql => readAppValue<number>(sql, COMPLETION_KEY));
  dispatch(onboardingCompletionLoaded(completedAt));
}

export const completeOnboarding = defineCommand(
  'completeOnboarding',
  async ({ database, dispatch, services }) => {
    const completedAt = services.clock.now();
    await database.runTransaction(sql => writeAppValue(sql, COMPLETION_KEY, completedAt));
    dispatch(onboardingCompleted(completedAt));
    return DONE;
  },
);
