import { useFormik } from 'formik';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { feedbackSchema, MAX_MESSAGE_LENGTH } from '../../domain/feedback/feedbackSchema';
import { getFilterText } from '../../domain/social/filterTexts';
import { SITES } from '../../domain/social/sites';
import { getFieldErrors } from '../../domain/validation';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { queueFeedback } from '../../store/feedback/commands';
import type { RouteParams } from '../../types/routes';
import { LogAttachment } from './LogAttachment';

function getInitialMessage(filter: RouteParams['Feedback']): string {
  if (!filter) {
    return '';
  }
  const filterName = getFilterText(filter.platform, filter.filterKey).name;
  return `The “${filterName}” filter on ${SITES[filter.platform].name} isn’t working for me. `;
}

export function FeedbackScreen({ navigation, route }: ScreenProps<'Feedback'>): ReactElement {
  const dispatch = useAppDispatch();
  const { generateId, haptics } = useServices();
  const isConnected = useAppSelector(state => state.app.isConnected);
  const [id] = useState(generateId);
  const [logs, setLogs] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  const form = useFormik({
    initialValues: { message: getInitialMessage(route.params) },
    validate: values => getFieldErrors(feedbackSchema, values),
    async onSubmit({ message }) {
      const { status } = await dispatch(queueFeedback({ id, message, logs }));
      setIsSaved(status === 'done');
    },
  });
  const hasText = form.values.message.trim() !== '';

  // An effect, so that the discard guard has been lifted before the screen is removed.
  useEffect(() => {
    if (isSaved) {
      haptics.playSuccess();
      navigation.popTo('FeedbackList');
    }
  }, [isSaved, haptics, navigation]);

  return (
    <Screen
      header={<ScreenHeader title="Send feedback" />}
      footer={<Button label="Send" isBusy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <TextField
        label="Your message"
        placeholder="An idea, a problem, or something you’d change"
        multiline
        characterLimit={MAX_MESSAGE_LENGTH}
        value={form.values.message}
        error={(hasText || form.submitCount > 0) && form.errors.message}
        onChangeText={form.handleChange('message')}
      />
      {!isConnected && (
        <Notice
          icon={WifiOff}
          message="No connection. Your message will wait here and go when you’re back online."
        />
      )}
      <LogAttachment logs={logs} onChange={setLogs} />
      <AppText variant="caption">
        Sent with the app version, iPhone model and iOS version, and nothing that identifies you. For a reply,
        add your email address to the message.
      </AppText>
      <DiscardChangesGuard hasChanges={form.dirty && hasText && !isSaved} />
    </Screen>
  );
}
