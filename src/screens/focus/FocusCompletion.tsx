import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CountdownLayout } from '../../components/CountdownLayout';
import { ProgressRing } from '../../components/ProgressRing';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { COLORS } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { acknowledgeFocus } from '../../store/focus/commands';
import type { FocusSession } from '../../types/focus';
import { formatMinutesInWords } from '../../utils/formatTime';

interface FocusCompletionProps {
  session: FocusSession;
}

export function FocusCompletion({ session }: FocusCompletionProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const duration = formatMinutesInWords(session.plannedMinutes);

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  const handleDone = () => {
    navigation.goBack();
    dispatch(acknowledgeFocus());
  };

  return (
    <Screen
      header={<ScreenHeader dismissKind="collapse" onDismiss={handleDone} />}
      footer={
        <ButtonRow>
          <Button label="Go again" variant="neutral" onPress={() => dispatch(acknowledgeFocus())} />
          <Button label="Done" onPress={handleDone} />
        </ButtonRow>
      }
    >
      <CountdownLayout
        title="Focus complete"
        subtitle={session.label ? `${duration} on “${session.label}”` : `${duration}, all yours`}
      >
        <ProgressRing fraction={1}>
          <Check size={88} color={COLORS.accentText} strokeWidth={1.25} />
        </ProgressRing>
      </CountdownLayout>
    </Screen>
  );
}
