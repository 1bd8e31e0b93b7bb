import { getCalmVerdict, type CalmVerdict } from '../../domain/insights/calmDay';
import type { DayTotals } from '../../types/insights';
import { formatCount } from '../../utils/formatCount';

interface VerdictDescription {
  calm: boolean;
  title: string;
  message: string;
}

function describeReason(reason: CalmVerdict['reason'], totals: DayTotals, isToday: boolean): string {
  const borrows = formatCount(totals.borrowCount, 'Borrow');
  switch (reason) {
    case 'focusCompleted':
      return 'No limit reached, and a Focus session completed.';
    case 'fewBorrows':
      return `No limit reached, and ${totals.borrowCount === 0 ? 'no Borrows' : 'only one Borrow'}.`;
    case 'limitBreached':
      return totals.limitBreaches === 1
        ? 'A daily limit was reached.'
        : `${totals.limitBreaches} daily limits were reached.`;
    case 'tooManyBorrows':
      return isToday
        ? `${borrows} so far. Completing a Focus session makes today calm.`
        : `${borrows}, and no Focus session completed.`;
  }
}

export function describeVerdict(totals: DayTotals, isToday: boolean): VerdictDescription {
  const { calm, reason } = getCalmVerdict(totals);
  const todayTitle = calm ? 'Calm so far' : 'Not calm so far';
  const pastTitle = calm ? 'A calm day' : 'Not a calm day';
  return { calm, title: isToday ? todayTitle : pastTitle, message: describeReason(reason, totals, isToday) };
}
