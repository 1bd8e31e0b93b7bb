import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADII, SPACING, TONES } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const MESSAGES = {
  pending: { tone: 'information', text: 'Waiting for approval. The plan then starts by itself.' },
  purchaseCancelled: { tone: 'neutral', text: 'Cancelled. You haven’t been charged.' },
  purchaseFailed: {
    tone: 'error',
    text: 'The purchase didn’t finish. Try again, or tap Restore if you were charged.',
  },
  restored: { tone: 'success', text: 'Your plan is restored.' },
  nothingToRestore: { tone: 'neutral', text: 'Nothing to restore on this Apple Account.' },
  restoreCancelled: { tone: 'neutral', text: 'Restoring was cancelled. Nothing has changed.' },
  restoreFailed: { tone: 'error', text: 'The App Store didn’t answer. Try again in a moment.' },
  offline: { tone: 'warning', text: 'No connection. Go online, then tap Restore again.' },
} as const;

export type Outcome = keyof typeof MESSAGES;

interface OutcomeMessageProps {
  outcome: Outcome;
}

/** The result of the latest purchase or restore, small enough for the footer, where it cannot scroll away. */
export function OutcomeMessage({ outcome }: OutcomeMessageProps): ReactElement {
  const { tone, text } = MESSAGES[outcome];

  useAnnouncement(text);

  return (
    <View style={[styles.message, { backgroundColor: TONES[tone].fill }]}>
      <AppText variant="caption" role="alert" align="center" color={TONES[tone].text} maxScale={1.4}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { padding: SPACING.gapLarge, borderRadius: RADII.control },
});
