import { createAction } from '@reduxjs/toolkit';
import { insertPauseOutcome } from '../../database/pauseOutcomesRepository';
import { getLocalDate } from '../../utils/localTime';
import { defineCommand, DONE } from '../defineCommand';

export const pauseOutcomeRecorded = createAction('app/pauseOutcomeRecorded');

export const recordPauseOutcome = defineCommand(
  'recordPauseOutcome',
  async ({ database, dispatch, services: { clock } }, outcome: { id: string; backedOut: boolean }) => {
    const localDate = getLocalDate(clock.now(), clock.getTimeZone());
    await database.runTransaction(sql => insertPauseOutcome(sql, { ...outcome, localDate }));
    dispatch(pauseOutcomeRecorded());
    return DONE;
  },
);
