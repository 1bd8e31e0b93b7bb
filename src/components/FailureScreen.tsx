import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Database from 'lucide-react-native/icons/database';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

const FAILURES = {
  databaseTooNew: {
    icon: CircleArrowUp,
    title: 'Update Quietline',
    message:
      'Your data comes from a newer version. It’s untouched, and opens as soon as you update in the App Store.',
    buttonLabel: 'Try again',
  },
  startup: {
    icon: Database,
    title: 'Your data didn’t open',
    message:
      'Nothing has been overwritten. Check that your iPhone has free storage, or restart it, then try again.',
    buttonLabel: 'Try again',
  },
  resetIncomplete: {
    icon: Database,
    title: 'The reset didn’t finish',
    message: 'Check that your iPhone has free storage, then try again to finish erasing your data.',
    buttonLabel: 'Try again',
  },
  render: {
    icon: TriangleAlert,
    title: 'Something went wrong',
    message: 'Everything you saved is still here, and your rules keep running.',
    buttonLabel: 'Restart Quietline',
  },
};

export type Failure = keyof typeof FAILURES;

interface FailureScreenProps {
  failure: Failure;
  onRestart(): void;
}

export function FailureScreen({ failure, onRestart }: FailureScreenProps): ReactElement {
  const { buttonLabel, ...content } = FAILURES[failure];
  return (
    <Screen footer={<Button label={buttonLabel} onPress={onRestart} />}>
      <EmptyState tone="warning" {...content} />
    </Screen>
  );
}
