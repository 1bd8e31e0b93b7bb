import { useState, type ReactElement } from 'react';
import { Toast } from '../../../components/Toast';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { removeEntry, restoreEntry } from '../../../store/launcher/entryCommands';
import type { LauncherEntry } from '../../../types/launcher';

interface EntryRemoval {
  remove(entry: LauncherEntry): Promise<void>;
  /** Offers Undo for the latest removal. Render it anywhere in the screen. */
  undoToast: ReactElement | null;
}

export function useEntryRemoval(designId: string): EntryRemoval {
  const dispatch = useAppDispatch();
  // The design is remembered too, because the user can switch designs while the toast shows.
  const [removal, setRemoval] = useState<{ designId: string; entry: LauncherEntry } | null>(null);

  const remove = async (entry: LauncherEntry) => {
    const result = await dispatch(removeEntry(designId, entry.id));
    setRemoval(result.status === 'done' ? { designId, entry } : null);
  };

  const undoToast = removal && (
    <Toast
      message={`${removal.entry.label} removed`}
      action={{
        label: 'Undo',
        onPress() {
          setRemoval(null);
          dispatch(restoreEntry(removal.designId, removal.entry));
        },
      }}
      onTimeout={() => setRemoval(null)}
    />
  );

  return { remove, undoToast };
}
