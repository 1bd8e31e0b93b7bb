import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { recordOpenResult, testEntry } from '../../store/launcher/openEntry';
import type { LauncherEntry } from '../../types/launcher';
import { ActionSheet } from '../ActionSheet';

interface EntryTest {
  startTest(entry: LauncherEntry): Promise<void>;
  /** Asks "Did Camera open?" after a test that went through Shortcuts. Render it anywhere in the screen. */
  confirmationSheet: ReactElement;
}

/** Tests an entry. `onResult` is called after its `needsSetup` has been stored. */
export function useEntryTest(onResult?: (hasOpened: boolean, entry: LauncherEntry) => void): EntryTest {
  const dispatch = useAppDispatch();
  const [unconfirmedEntry, setUnconfirmedEntry] = useState<LauncherEntry | null>(null);

  const startTest = async (entry: LauncherEntry) => {
    const result = await dispatch(testEntry(entry.id));
    if (result === 'unconfirmed') {
      setUnconfirmedEntry(entry);
    } else {
      onResult?.(result === 'opened', entry);
    }
  };

  const handleAnswer = async (hasOpened: boolean) => {
    if (unconfirmedEntry) {
      await dispatch(recordOpenResult(unconfirmedEntry.id, hasOpened));
      onResult?.(hasOpened, unconfirmedEntry);
    }
  };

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
