import { DAYS_PER_WEEK } from '../../constants/time';
import { WEEKDAY_NAMES } from '../../constants/weekdays';

/** In display order. `day` is the stored value, where 0 is Sunday. */
export const WEEKDAYS = WEEKDAY_NAMES.map((name, index) => ({ day: (index + 1) % DAYS_PER_WEEK, name }));

const MIN_RANGE_LENGTH = 3;

/** The names of `days`. Consecutive days stay in sequence when they continue from Sunday into Monday. */
function getDayNames(days: number[]): { names: string[]; isRange: boolean } {
  const runStarts = WEEKDAYS.filter(
    ({ day }) => days.includes(day) && !days.includes((day + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK),
  );
  const isSingleRun = runStarts.length === 1;
  const startIndex = isSingleRun ? WEEKDAYS.findIndex(weekday => weekday === runStarts[0]) : 0;
  const names = [...WEEKDAYS.slice(startIndex), ...WEEKDAYS.slice(0, startIndex)]
    .filter(({ day }) => days.includes(day))
    .map(({ name }) => name);
  return { names, isRange: isSingleRun && names.length >= MIN_RANGE_LENGTH };
}

/** "Every day", "Mon–Fri" or "Mon, Wed". */
export function formatDays(days: number[]): string {
  if (days.length === WEEKDAYS.length) {
    return 'Every day';
  }
  const { names, isRange } = getDayNames(days);
  const shortNames = names.map(name => name.slice(0, 3));
  return isRange ? `${shortNames[0]}–${shortNames.at(-1)}` : shortNames.join(', ');
}

/** "every night", "Monday to Friday" or "Friday and Saturday nights". */
export function formatDaysInWords(days: number[], isOvernight: boolean): string {
  if (days.length === WEEKDAYS.length) {
    return isOvernight ? 'every night' : 'every day';
  }
  const { names, isRange } = getDayNames(days);
  const dayList = isRange ? `${names[0]} to ${names.at(-1)}` : formatList(names);
  if (isOvernight) {
    return `${dayList} nights`;
  }
  return isRange ? dayList : `every ${dayList}`;
}

function formatList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
