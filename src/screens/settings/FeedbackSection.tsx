import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { TONES } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectFeedbackCount } from '../../store/feedback/selectors';
import type { RootState } from '../../store/types';

/** "1 failed · 2 sent". */
function selectStatusSummary(state: RootState): string {
  return (['failed', 'queued', 'sent'] as const)
    .filter(status => selectFeedbackCount(state, status) > 0)
    .map(status => `${selectFeedbackCount(state, status)} ${status}`)
    .join(' · ');
}

export function FeedbackSection(): ReactElement {
  const navigation = useAppNavigation();
  const statusSummary = useAppSelector(selectStatusSummary);
  const hasFailures = useAppSelector(state => selectFeedbackCount(state, 'failed') > 0);

  return (
    <Section title="Feedback">
      <ListCard>
        <ListRow
          title="Send feedback"
          subtitle="An idea or a problem"
          icon={MessageSquare}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          title="Your feedback"
          subtitle={statusSummary || 'No messages yet'}
          subtitleColor={hasFailures ? TONES.warning.text : undefined}
          icon={Inbox}
          onPress={() => navigation.navigate('FeedbackList')}
        />
      </ListCard>
    </Section>
  );
}
