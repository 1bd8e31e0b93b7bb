import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { FeedbackCard } from './FeedbackCard';

export function FeedbackListScreen({ navigation }: ScreenProps<'FeedbackList'>): ReactElement {
  const items = useAppSelector(state => state.feedback.items);

  return (
    <Screen
      header={<ScreenHeader title="Your feedback" />}
      footer={<Button label="Write a message" onPress={() => navigation.navigate('Feedback')} />}
    >
      {items.length === 0 ? (
        <EmptyState
          icon={MessageSquare}
          title="No messages yet"
          message="What you send appears here, so you can see that it arrived."
        />
      ) : (
        <Section footnote="Thank you for helping to improve Quietline.">
          {items.map(feedback => (
            <FeedbackCard key={feedback.id} feedback={feedback} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
