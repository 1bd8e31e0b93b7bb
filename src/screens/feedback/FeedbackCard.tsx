import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { COLORS, SPACING } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useServices } from '../../hooks/useServices';
import { retryFeedback } from '../../store/feedback/commands';
import type { RootState } from '../../store/types';
import type { Feedback, FeedbackStatus } from '../../types/feedback';
import { formatLocalDate } from '../../utils/formatTime';
import { getLocalDate } from '../../utils/localTime';

const BADGES = {
  queued: { label: 'Queued', tone: 'information' },
  sent: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
} as const;

const DELIVERY_STATES = {
  sending: { explanation: 'Sending…', canRetry: false },
  offline: { explanation: 'It will go when you’re back online.', canRetry: false },
  retrying: { explanation: 'It didn’t get through yet. Quietline keeps trying.', canRetry: true },
  sent: { explanation: null, canRetry: false },
  failed: { explanation: 'It wasn’t accepted. Wait a while, then try again.', canRetry: true },
};

function selectDeliveryState(state: RootState, status: FeedbackStatus): keyof typeof DELIVERY_STATES {
  if (status !== 'queued') {
    return status;
  }
  if (!state.app.isConnected) {
    return 'offline';
  }
  return state.feedback.isSending ? 'sending' : 'retrying';
}

interface FeedbackCardProps {
  feedback: Feedback;
}

export function FeedbackCard({ feedback }: FeedbackCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const formatTime = useFormatTime();
  const { explanation, canRetry } =
    DELIVERY_STATES[useAppSelector(state => selectDeliveryState(state, feedback.status))];
  const date = formatLocalDate(getLocalDate(feedback.createdAt, clock.getTimeZone()), 'd MMM yyyy');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" style={styles.date}>
          {date}, {formatTime(feedback.createdAt)}
          {feedback.includeLogs && ' · With logs'}
        </AppText>
        <Badge {...BADGES[feedback.status]} />
      </View>
      <AppText color={COLORS.text} selectable numberOfLines={6}>
        {feedback.message}
      </AppText>
      {explanation && <AppText variant="caption">{explanation}</AppText>}
      {canRetry && (
        <Button
          label="Retry"
          variant="neutral"
          icon={RotateCw}
          onPress={() => dispatch(retryFeedback(feedback.id))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gapLarge },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  date: { flex: 1 },
});
