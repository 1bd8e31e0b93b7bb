import Check from 'lucide-react-native/icons/check';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useEntryTest } from '../../components/launcher/useEntryTest';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { LauncherEntry } from '../../types/launcher';
import { ShortcutSteps } from './ShortcutSteps';

interface EntryConnectionProps {
  entry: LauncherEntry;
  onDone(): void;
}

function describeProblem({ label, needsSetup }: LauncherEntry, hasFailedTest: boolean): string {
  if (hasFailedTest) {
    return `${label} still didn’t open`;
  }
  return needsSetup ? `${label} needs setup` : `Trouble opening ${label}?`;
}

/** Gets one entry to open: another try first, then the steps to a shortcut. */
export function EntryConnection({ entry, onDone }: EntryConnectionProps): ReactElement {
  const [stage, setStage] = useState<'problem' | 'shortcut' | 'connected'>('problem');
  const [hasFailedTest, setHasFailedTest] = useState(false);
  const showStage = (nextStage: typeof stage) => {
    setHasFailedTest(false);
    setStage(nextStage);
  };
  const { startTest, confirmationSheet } = useEntryTest(hasOpened =>
    hasOpened ? showStage('connected') : setHasFailedTest(true),
  );
  const header = <ScreenHeader title="Connect an app" onDismiss={onDone} />;

  return (
    <>
      {stage === 'problem' && (
        <Screen
          header={header}
          footer={
            <>
              <Button label="Try again" variant="neutral" onPress={() => startTest(entry)} />
              <Button label="Make a shortcut" onPress={() => showStage('shortcut')} />
            </>
          }
        >
          <EmptyState
            icon={Unplug}
            tone="warning"
            title={describeProblem(entry, hasFailedTest)}
            message="Check that it’s installed, then try again. Some apps open only through a shortcut, which takes about a minute to make."
          />
        </Screen>
      )}
      {stage === 'shortcut' && (
        <ShortcutSteps
          entry={entry}
          hasFailedTest={hasFailedTest}
          onTest={target => startTest({ ...entry, targetType: 'shortcut', target })}
          onBack={() => showStage('problem')}
        />
      )}
      {stage === 'connected' && (
        <Screen header={header} footer={<Button label="Done" onPress={onDone} />}>
          <EmptyState
            icon={Check}
            tone="success"
            title={`${entry.label} is connected`}
            message="It now opens from your widget."
          />
        </Screen>
      )}
      {confirmationSheet}
    </>
  );
}
