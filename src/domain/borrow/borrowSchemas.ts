import Joi from 'joi';
import { BORROW_COOLDOWN_MINUTES, BORROW_DAILY_COUNT, BORROW_MINUTES } from '../../constants/protection';
import { createRangeSchema } from '../rules/schemas';

export const borrowRequestSchema = Joi.object({ minutes: createRangeSchema(BORROW_MINUTES) });

export const borrowSettingsSchema = borrowRequestSchema.keys({
  dailyCount: createRangeSchema(BORROW_DAILY_COUNT),
  cooldownMinutes: createRangeSchema(BORROW_COOLDOWN_MINUTES),
  launchDelaySeconds: createRangeSchema({ min: 3, max: 30 }).allow(0),
});
