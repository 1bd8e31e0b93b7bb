import Joi from 'joi';
import { FOCUS_LABEL_MAX_LENGTH, FOCUS_MINUTES } from '../../constants/protection';
import { createRangeSchema } from '../rules/schemas';
import { createTextSchema } from '../validation';

export const focusSchema = Joi.object({
  minutes: createRangeSchema(FOCUS_MINUTES),
  label: createTextSchema({ maxLength: FOCUS_LABEL_MAX_LENGTH }),
});
