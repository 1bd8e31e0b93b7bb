import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { COLORS } from '../../constants/theme';
import { useFormatTime } from '../../hooks/useFormatTime';
import type { FocusSession } from '../../types/focus';
import type { DayRecords } from '../../types/insights';
import type { Breach } from '../../types/rules';
import { formatMinutes } from '../../utils/formatTime';
import { BreachRow } from './BreachRow';
import { GrantRow } from './GrantRow';

interface DayRecordListsProps {
  records: DayRecords;
  onDismissBreach(breach: Breach): void;
}

function describeSession({ state, focusedMinutes, plannedMinutes }: FocusSession): string {
  return {
    running: 'Running',
    paused: 'Paused',
    completed: `${formatMinutes(plannedMinutes)}, completed`,
    cancelled: `${formatMinutes(focusedMinutes)} of ${formatMinutes(plannedMinutes)}, ended early`,
  }[state];
}

export function DayRecordLists({ records, onDismissBreach }: DayRecordListsProps): ReactElement {
  const formatTime = useFormatTime();
  const breachRows = records.breaches.map(breach => (
    <BreachRow key={breach.limitId} breach={breach} onDismiss={() => onDismissBreach(breach)} />
  ));
  const sessionRows = records.sessions.map(session => (
    <ListRow
      key={session.id}
      icon={Timer}
      iconColor={session.state === 'completed' ? COLORS.accentText : undefined}
      title={session.label ?? 'Focus session'}
      subtitle={`${formatTime(session.startedAt)} · ${describeSession(session)}`}
    />
  ));
  const grantRows = records.grants.map(grant => <GrantRow key={grant.id} grant={grant} />);

  return (
    <>
      {Object.entries({ 'Limits reached': breachRows, Focus: sessionRows, Borrows: grantRows })
        .filter(([, rows]) => rows.length > 0)
        .map(([title, rows]) => (
          <Section key={title} title={title}>
            <ListCard>{rows}</ListCard>
          </Section>
        ))}
    </>
  );
}
