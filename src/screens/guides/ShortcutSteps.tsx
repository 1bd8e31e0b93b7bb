import { useFormik } from 'formik';
import Joi from 'joi';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { GuideSteps, type GuideStep } from '../../components/guides/GuideSteps';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { shortcutNameSchema } from '../../domain/launcher/schemas';
import { getFieldErrors } from '../../domain/validation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { toastRequested } from '../../store/app/slice';
import type { LauncherEntry } from '../../types/launcher';
import { NewShortcutDrawing, OpenAppActionDrawing, RenameShortcutDrawing } from './shortcutDrawings';

const FORM_SCHEMA = Joi.object({ shortcutName: shortcutNameSchema });
const NEW_SHORTCUT_ACTION = {
  type: 'openUrl',
  url: 'shortcuts://create-shortcut',
  universalLinksOnly: false,
} as const;

interface ShortcutStepsProps {
  entry: LauncherEntry;
  hasFailedTest: boolean;
  onTest(shortcutName: string): Promise<void>;
  onBack(): void;
}

export function ShortcutSteps({ entry, hasFailedTest, onTest, onBack }: ShortcutStepsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { launcher } = useServices();
  const form = useFormik({
    initialValues: { shortcutName: entry.targetType === 'shortcut' ? entry.target : entry.label },
    validate: values => getFieldErrors(FORM_SCHEMA, values),
    onSubmit: values => onTest(Joi.attempt(values, FORM_SCHEMA).shortcutName),
  });

  const handleOpenShortcuts = async () => {
    const hasOpened = await launcher.openUrl(NEW_SHORTCUT_ACTION).catch(() => false);
    if (!hasOpened) {
      dispatch(toastRequested('Shortcuts didn’t open. It’s free in the App Store.'));
    }
  };

  const steps: GuideStep[] = [
    {
      title: 'Start a new shortcut',
      text: 'In Apple’s Shortcuts app, tap the plus.',
      picture: <NewShortcutDrawing />,
      controls: (
        <Button label="Open Shortcuts" variant="neutral" icon={ExternalLink} onPress={handleOpenShortcuts} />
      ),
    },
    {
      title: 'Add Open App',
      text: `Search the actions for Open App. Then tap App and choose ${entry.label}.`,
      picture: <OpenAppActionDrawing />,
    },
    {
      title: `Name it “${form.initialValues.shortcutName}”`,
      text: 'Tap the title at the top, then Rename. Tap Done when you’ve finished.',
      picture: <RenameShortcutDrawing />,
    },
    {
      title: 'Test it',
      text: 'If you gave the shortcut another name, enter it here exactly as it is in Shortcuts.',
      controls: (
        <TextField
          label="Shortcut name"
          value={form.values.shortcutName}
          error={
            form.errors.shortcutName ??
            (hasFailedTest && 'That didn’t work. Check that the name matches your shortcut.')
          }
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={form.handleChange('shortcutName')}
        />
      ),
    },
  ];

  return (
    <GuideSteps
      header={<ScreenHeader title="Make a shortcut" onDismiss={onBack} />}
      steps={steps}
      finishLabel="Test"
      onFinish={form.submitForm}
    />
  );
}
