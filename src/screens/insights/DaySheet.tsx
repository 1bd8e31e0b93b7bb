import Leaf from 'lucide-react-native/icons/leaf';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { getDayTotals } from '../../domain/insights/calmDay';
import { useGuardedCommand } from '../../hooks/useGuardedCommand';
import { queryDay, type DayDetails } from '../../store/insights/queries';
import { dismissBreach } from '../../store/rules/commands';
import type { Breach } from '../../types/rules';
import type { LocalDate } from '../../types/time';
import { DayRecordLists } from './DayRecordLists';
import { describeVerdict } from './describeVerdict';
import { formatDateNearToday } from './formatDates';
import { QueryFailure } from './QueryFailure';
import { useInsightsQuery } from './useInsightsQuery';

interface DaySheetProps {
  date: LocalDate | null;
  today: LocalDate;
  onClose(): void;
}

interface DayContentProps {
  details: DayDetails;
  isToday: boolean;
  onDismissBreach(breach: Breach): void;
}

function DayContent({ details, isToday, onDismissBreach }: DayContentProps): ReactElement {
  const { date, records, hadActiveRules } = details;
  const { calm, title, message } = describeVerdict(getDayTotals(records, date), isToday);
  return (
    <>
      <Notice tone={calm ? 'success' : 'neutral'} icon={calm ? Leaf : Wind} title={title} message={message} />
      <DayRecordLists records={records} onDismissBreach={onDismissBreach} />
      <ListCard>
        <ListRow
          icon={hadActiveRules ? Shield : ShieldOff}
          title={hadActiveRules ? 'Your rules were active' : 'No rules were active'}
        />
      </ListCard>
    </>
  );
}

export function DaySheet({ date, today, onClose }: DaySheetProps): ReactElement {
  const dispatchGuarded = useGuardedCommand();
  const [breach, setBreach] = useState<Breach | null>(null);
  const { data, hasFailed, retry } = useInsightsQuery(queryDay, date);
  // The sheet opens once its date has loaded, so that its height does not jump.
  const details = data?.date === date ? data : null;
  const shieldNote = date === today ? ', and its apps open again for the rest of today' : '';

  return (
    <>
      <Sheet
        isOpen={date !== null && (details !== null || hasFailed) && breach === null}
        title={formatDateNearToday(date ?? today, 'EEEE d MMMM', today)}
        onClose={onClose}
      >
        {hasFailed && <QueryFailure subject="This day" onRetry={retry} />}
        {details && <DayContent details={details} isToday={date === today} onDismissBreach={setBreach} />}
      </Sheet>
      <ActionSheet
        isOpen={breach !== null}
        title="Did iOS get this wrong?"
        message={`It sometimes reports a limit too early. Dismiss this one and it stops counting${shieldNote}.`}
        actions={[
          { label: 'Dismiss this report', onPress: () => breach && dispatchGuarded(dismissBreach(breach)) },
        ]}
        cancelLabel="Keep it"
        onClose={() => setBreach(null)}
      />
    </>
  );
}
