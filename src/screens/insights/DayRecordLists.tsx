import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { COLORS } from '../../constants/theme';
import { MINUTE_MS } from '../../constants/time';
import { useFormatTime } from '../../hooks/useFormatTime';
import type { BorrowGrant } from '../../types/borrow';
import type { FocusSession } from '../../types/focus';
import type { DayRecords } from '../../types/insights';
import type { Breach } from '../../types/rules';
import { formatMinutes } from '../../utils/formatTime';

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

function describeGrant({ startedAt, endsAt }: BorrowGrant): string {
  return formatMinutes(Math.max(1, Math.round((endsAt - startedAt) / MINUTE_MS)));
}

export function DayRecordLists({ records, onDismissBreach }: DayRecordListsProps): ReactElement {
  const formatTime = useFormatTime();
  const breachRows = records.breaches.map(breach => (
    <ListRow
      key={breach.limitId}
      icon={Gauge}
      title={breach.limitName ?? 'A deleted limit'}
      subtitle={`${formatTime(breach.occurredAt)} · ${formatMinutes(breach.limitMinutes)} limit${breach.isDismissed ? ', dismissed' : ''}`}
      titleColor={breach.isDismissed ? COLORS.textMuted : undefined}
      control={
        !breach.isDismissed && <TextButton label="Not right?" onPress={() => onDismissBreach(breach)} />
      }
    />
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
  const grantRows = records.grants.map(grant => (
    <ListRow
      key={grant.id}
      icon={Hourglass}
      title="Borrowed an app"
      subtitle={`${formatTime(grant.startedAt)} · ${describeGrant(grant)}`}
    />
  ));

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
