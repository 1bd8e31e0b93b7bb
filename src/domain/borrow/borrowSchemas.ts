import Joi from 'joi';
import { LAUNCH_DELAY_SECONDS } from '../../constants/pause';
import { BORROW_COOLDOWN_MINUTES, BORROW_DAILY_COUNT, BORROW_MINUTES } from '../../constants/protection';
import { createRangeSchema } from '../rules/schemas';

export const borrowRequestSchema = Joi.object({ minutes: createRangeSchema(BORROW_MINUTES) });

export const borrowSettingsSchema = borrowRequestSchema.keys({
  dailyCount: createRangeSchema(BORROW_DAILY_COUNT),
  cooldownMinutes: createRangeSchema(BORROW_COOLDOWN_MINUTES),
  launchDelaySeconds: createRangeSchema(LAUNCH_DELAY_SECONDS).allow(0),
});
