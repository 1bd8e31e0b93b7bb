import { MAX_ENTRY_COUNT } from '../../constants/launcher';
import {
  attachEntry,
  createEntry,
  detachEntries,
  hasSameTarget,
  sortEntries,
  updateEntry,
} from '../../domain/launcher/entries';
import type { EntryDraft, LauncherEntry } from '../../types/launcher';
import { toastRequested } from '../app/slice';
import { defineCommand, DONE } from '../defineCommand';
import type { StoreContext } from '../types';
import { saveLauncher } from './saveLauncher';
import { selectEntry } from './selectors';

export const ENTRY_LIMIT_MESSAGE = `Your launcher holds up to ${MAX_ENTRY_COUNT} apps. Remove one to add another.`;

function saveEntryChanges(context: StoreContext, entryId: string, changes: Partial<LauncherEntry>) {
  return saveLauncher(context, updateEntry(context.getState().launcher, entryId, changes));
}

/** Reuses a stored entry with the same id, or with the same target and label. */
async function saveEntryInDesign(context: StoreContext, designId: string, entry: LauncherEntry) {
  const { launcher } = context.getState();
  const storedEntry = launcher.entries.find(
    other => other.id === entry.id || (hasSameTarget(other, entry) && other.label === entry.label),
  );
  const data = attachEntry(launcher, designId, storedEntry ?? entry);
  if (data.entries.length > MAX_ENTRY_COUNT) {
    context.dispatch(toastRequested(ENTRY_LIMIT_MESSAGE));
    return { status: 'limitReached' } as const;
  }
  return saveLauncher(context, data);
}

export const addEntry = defineCommand('addEntry', (context, designId: string, draft: EntryDraft) => {
  const { generateId, clock } = context.services;
  return saveEntryInDesign(context, designId, createEntry(draft, generateId(), clock.now()));
});

/** Reuses the app's entry whatever its label, so that designs share the label and the setup. */
export function addCatalogEntry(designId: string, draft: EntryDraft): ReturnType<typeof addEntry> {
  return (dispatch, getState) =>
    dispatch(
      addEntry(designId, getState().launcher.entries.find(entry => hasSameTarget(entry, draft)) ?? draft),
    );
}

export const removeEntry = defineCommand('removeEntry', (context, designId: string, entryId: string) =>
  saveLauncher(context, detachEntries(context.getState().launcher, designId, [entryId])),
);

/** Undoes `removeEntry`. */
export const restoreEntry = defineCommand('restoreEntry', saveEntryInDesign);

export const reorderEntries = defineCommand('reorderEntries', (context, orderedIds: string[]) =>
  saveLauncher(context, sortEntries(context.getState().launcher, orderedIds)),
);

export const renameEntry = defineCommand('renameEntry', (context, entryId: string, label: string) =>
  saveEntryChanges(context, entryId, { label }),
);

export const setEntryDelay = defineCommand(
  'setEntryDelay',
  (context, entryId: string, launchDelaySeconds: number) =>
    saveEntryChanges(context, entryId, { launchDelaySeconds }),
);

async function saveOpenResult(context: StoreContext, entryId: string, hasOpened: boolean) {
  const needsSetup = !hasOpened;
  const isUnchanged = selectEntry(context.getState(), entryId)?.needsSetup === needsSetup;
  return isUnchanged ? DONE : saveEntryChanges(context, entryId, { needsSetup });
}

export const recordOpenResult = defineCommand('recordOpenResult', saveOpenResult);

/** `testedEntry` may carry a new target, which replaces the stored one only if it opened. */
export const recordTestResult = defineCommand(
  'recordTestResult',
  async (context, testedEntry: LauncherEntry, hasOpened: boolean) => {
    const { id, targetType, target } = testedEntry;
    const storedEntry = selectEntry(context.getState(), id);
    if (!storedEntry || hasSameTarget(storedEntry, testedEntry)) {
      return saveOpenResult(context, id, hasOpened);
    }
    return hasOpened ? saveEntryChanges(context, id, { targetType, target, needsSetup: false }) : DONE;
  },
);
