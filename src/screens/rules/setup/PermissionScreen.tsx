import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { PageTitle } from '../../../components/PageTitle';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { TextButton } from '../../../components/TextButton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useContinueSetup } from '../../../hooks/useContinueSetup';
import { useServices } from '../../../hooks/useServices';
import { requestPermission } from '../../../store/rules/permission';
import { selectPermissionStatus, selectRulesSettings } from '../../../store/rules/selectors';
import { NumberedSteps } from '../NumberedSteps';
import { PermissionFacts } from './PermissionFacts';

const TEXTS = {
  notDetermined: {
    title: 'Allow Screen Time',
    subtitle: 'It’s how iOS lets Quietline block apps. Everything stays on your iPhone.',
    buttonLabel: 'Continue',
  },
  approved: {
    title: 'Screen Time is allowed',
    subtitle: 'You can take this back at any time in Settings › Screen Time.',
    buttonLabel: 'Done',
  },
  denied: {
    title: 'Screen Time isn’t allowed',
    subtitle: 'Your rules are kept, but can’t block anything without it.',
    buttonLabel: 'Try again',
  },
  permissionRevoked: {
    title: 'Screen Time was turned off',
    subtitle: 'Your rules are kept. Allow it again, then choose their apps once more.',
    buttonLabel: 'Allow again',
  },
  newPhone: {
    title: 'Allow Screen Time on this iPhone',
    subtitle: 'Permission doesn’t move to a new iPhone. Allow it, then choose your apps once more.',
    buttonLabel: 'Continue',
  },
};

const FAILURE_MESSAGE =
  'iOS couldn’t ask just now. Check that you’re online, signed in to iCloud and have a passcode, then try again.';

const SETTINGS_STEPS = [
  'Open Settings, then Screen Time.',
  'Find Apps with Screen Time Access and turn on Quietline.',
  'Come back here and try again.',
];

export function PermissionScreen({ navigation, route }: ScreenProps<'Permission'>): ReactElement {
  const dispatch = useAppDispatch();
  const continueSetup = useContinueSetup();
  const { systemLinks } = useServices();
  const { authLoss, screenTimeAuth } = useAppSelector(selectRulesSettings);
  const isChecking = useAppSelector(selectPermissionStatus) === 'checking';
  const [hasFailed, setHasFailed] = useState(false);
  const { title, subtitle, buttonLabel } = TEXTS[authLoss?.reason ?? screenTimeAuth];
  const isDenied = screenTimeAuth === 'denied';

  useAnnouncement(hasFailed && FAILURE_MESSAGE);

  const handleRequest = async () => {
    setHasFailed(false);
    const { status } = await dispatch(requestPermission());
    setHasFailed(status === 'failed');
    if (status !== 'approved' || !navigation.isFocused()) {
      return;
    }
    if (route.params?.returnsOnApproval) {
      navigation.goBack();
    } else {
      continueSetup();
    }
  };

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <Button
            label={isChecking ? 'Waiting for iOS…' : buttonLabel}
            isBusy={isChecking}
            onPress={screenTimeAuth === 'approved' ? navigation.goBack : handleRequest}
          />
          {isDenied && <TextButton label="Open Settings" onPress={systemLinks.openSettings} />}
        </>
      }
    >
      <PageTitle title={title} subtitle={subtitle} />
      {hasFailed && <Notice tone="error" icon={CircleAlert} message={FAILURE_MESSAGE} />}
      {isDenied && (
        <Section title="If you aren’t asked again">
          <NumberedSteps steps={SETTINGS_STEPS} />
        </Section>
      )}
      <PermissionFacts />
    </Screen>
  );
}
