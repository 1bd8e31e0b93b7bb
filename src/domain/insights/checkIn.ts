import Joi from 'joi';
import type { CheckInChange, CheckInDraft, Mood } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import { createTextSchema } from '../validation';
import { addWeeks } from './calendar';

export const MAX_NOTE_LENGTH = 500;

export const MOODS: Mood[] = [1, 2, 3, 4, 5];

export const CHECK_IN_CHANGES: CheckInChange[] = [
  'launcher',
  'homeScreen',
  'timeBlock',
  'dailyLimit',
  'focus',
  'borrow',
  'filters',
];

export const checkInSchema = Joi.object<CheckInDraft>({
  mood: Joi.valid(...MOODS)
    .required()
    .messages({ 'any.only': 'Choose how the week felt.' }),
  // SQLite drivers end a string at its first NUL.
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }).replace(/\0/g, '\uFFFD'),
  changes: Joi.array()
    .items(Joi.valid(...CHECK_IN_CHANGES))
    .unique(),
});

/** A check-in looks back at the previous week. In the week of `firstDate` there is none, so at its own. */
export function getReviewedWeekStart(weekStart: LocalDate, firstDate: LocalDate): LocalDate {
  return firstDate < weekStart ? addWeeks(weekStart, -1) : weekStart;
}
