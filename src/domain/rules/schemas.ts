import Joi from 'joi';
import { LIMIT_MINUTES, MIN_BLOCK_MINUTES, RULE_NAME_MAX_LENGTH } from '../../constants/protection';
import { MINUTES_PER_DAY } from '../../constants/time';
import { createTextSchema } from '../validation';

export function createRangeSchema({ min, max }: { min: number; max: number }): Joi.NumberSchema {
  return Joi.number()
    .strict()
    .integer()
    .min(min)
    .max(max)
    .required()
    .messages({ '*': `Choose a whole number from ${min} to ${max}.` });
}

/** An end equal to the start is 24 hours. */
export function getBlockMinutes(startMinute: number, endMinute: number): number {
  return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;
}

const minuteOfDaySchema = createRangeSchema({ min: 0, max: MINUTES_PER_DAY - 1 });

export const timeBlockSchema = Joi.object({
  name: createTextSchema({ maxLength: RULE_NAME_MAX_LENGTH, requiredMessage: 'Give this block a name.' }),
  days: Joi.array()
    .items(Joi.number().integer().min(0).max(6))
    .unique()
    .min(1)
    .messages({ '*': 'Choose at least one day.' }),
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema
    .custom((endMinute: number, helpers) =>
      getBlockMinutes(helpers.state.ancestors[0].startMinute, endMinute) < MIN_BLOCK_MINUTES
        ? helpers.error('block.tooShort')
        : endMinute,
    )
    .messages({ 'block.tooShort': `iOS needs a block to last at least ${MIN_BLOCK_MINUTES} minutes.` }),
});

export const dailyLimitSchema = Joi.object({
  name: createTextSchema({ maxLength: RULE_NAME_MAX_LENGTH }),
  minutes: createRangeSchema(LIMIT_MINUTES),
});
