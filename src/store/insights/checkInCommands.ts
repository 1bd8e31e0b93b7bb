import Joi from 'joi';
import { deleteCheckIn, upsertCheckIn } from '../../database/checkInsRepository';
import { checkInSchema } from '../../domain/insights/checkIn';
import type { CheckInDraft } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import { defineCommand, DONE } from '../defineCommand';
import { readSummary } from './readSummary';
import { summaryLoaded } from './slice';

export const saveCheckIn = defineCommand(
  'saveCheckIn',
  async (
    { database, dispatch, services: { clock, generateId } },
    weekStart: LocalDate,
    draft: CheckInDraft,
  ) => {
    const checkIn = {
      ...Joi.attempt(draft, checkInSchema),
      id: generateId(),
      weekStart,
      createdAt: clock.now(),
    };
    const summary = await database.runTransaction(async sql => {
      await upsertCheckIn(sql, checkIn);
      return readSummary(sql, clock);
    });
    dispatch(summaryLoaded(summary));
    return DONE;
  },
);

export const removeCheckIn = defineCommand(
  'removeCheckIn',
  async ({ database, dispatch, services }, weekStart: LocalDate) => {
    const summary = await database.runTransaction(async sql => {
      await deleteCheckIn(sql, weekStart);
      return readSummary(sql, services.clock);
    });
    dispatch(summaryLoaded(summary));
    return DONE;
  },
);
