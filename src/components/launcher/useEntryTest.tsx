import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { recordTestResult } from '../../store/launcher/entryCommands';
import { testEntry } from '../../store/launcher/openEntry';
import type { LauncherEntry } from '../../types/launcher';
import { ActionSheet } from '../ActionSheet';

interface EntryTest {
  startTest(entry: LauncherEntry): Promise<void>;
  /** Asks "Did Camera open?" after a test that went through Shortcuts. Render it anywhere in the screen. */
  confirmationSheet: ReactElement;
}

/** Tests an entry. `onResult` is called once the outcome has been stored. */
export function useEntryTest(onResult?: (hasOpened: boolean) => void): EntryTest {
  const dispatch = useAppDispatch();
  const [unconfirmedEntry, setUnconfirmedEntry] = useState<LauncherEntry | null>(null);

  const finishTest = async (entry: LauncherEntry, hasOpened: boolean) => {
    if ((await dispatch(recordTestResult(entry, hasOpened))).status === 'done') {
      onResult?.(hasOpened);
    }
  };

  const startTest = async (entry: LauncherEntry) => {
    const result = await dispatch(testEntry(entry));
    return result === 'unconfirmed' ? setUnconfirmedEntry(entry) : finishTest(entry, result === 'opened');
  };

  const handleAnswer = (hasOpened: boolean) => unconfirmedEntry && finishTest(unconfirmedEntry, hasOpened);

  const confirmationSheet = (
    <ActionSheet
      isOpen={unconfirmedEntry !== null}
      title={`Did ${unconfirmedEntry?.label} open?`}
      message="It opens through Shortcuts, so only you can tell."
      actions={[
        { label: 'Yes, it opened', variant: 'primary', onPress: () => handleAnswer(true) },
        { label: 'No, it didn’t', onPress: () => handleAnswer(false) },
      ]}
      cancelLabel="Not sure"
      onClose={() => setUnconfirmedEntry(null)}
    />
  );

  return { startTest, confirmationSheet };
}
