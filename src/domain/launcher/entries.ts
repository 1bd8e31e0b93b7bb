import type { DesignDraft, EntryDraft, EntryTarget, LauncherData, LauncherEntry } from '../../types/launcher';
import { updateDesign } from './designs';

export function hasSameTarget(left: EntryTarget, right: EntryTarget): boolean {
  return left.targetType === right.targetType && left.target === right.target;
}

/** The entries that `design` shows, in order. */
export function getDesignEntries(
  design: Pick<DesignDraft, 'entryIds'>,
  entries: LauncherEntry[],
): LauncherEntry[] {
  return entries.filter(entry => design.entryIds.includes(entry.id));
}

/** The new entry's `position` is past the end of any list; `renumberEntries` assigns the stored one. */
export function createEntry(draft: EntryDraft, id: string, now: number): LauncherEntry {
  return { ...draft, id, position: Number.MAX_SAFE_INTEGER, launchDelaySeconds: 0, createdAt: now };
}

/** Sets each `position` to its index. Unchanged entries keep their identity. */
export function renumberEntries(entries: LauncherEntry[]): LauncherEntry[] {
  return entries.map((entry, position) => (entry.position === position ? entry : { ...entry, position }));
}

export function updateEntry(
  data: LauncherData,
  entryId: string,
  changes: Partial<LauncherEntry>,
): LauncherData {
  return {
    ...data,
    entries: data.entries.map(entry => (entry.id === entryId ? { ...entry, ...changes } : entry)),
  };
}

/** Shows `entry` in the design, and inserts it at its `position` unless the list already holds it. */
export function attachEntry(data: LauncherData, designId: string, entry: LauncherEntry): LauncherData {
  const entries = [...data.entries];
  if (!entries.some(({ id }) => id === entry.id)) {
    entries.splice(entry.position, 0, entry);
  }
  return updateDesign({ ...data, entries }, designId, design => ({
    entryIds: [...new Set([...design.entryIds, entry.id])],
  }));
}

/** Takes the entries out of the design, and deletes those that no other design shows. */
export function detachEntries(data: LauncherData, designId: string, entryIds: string[]): LauncherData {
  const { designs } = updateDesign(data, designId, design => ({
    entryIds: design.entryIds.filter(id => !entryIds.includes(id)),
  }));
  const entries = data.entries.filter(
    ({ id }) => !entryIds.includes(id) || designs.some(design => design.entryIds.includes(id)),
  );
  return { designs, entries };
}

/** Sorts the entries in `orderedIds` among the positions that they hold. The others stay where they are. */
export function sortEntries(data: LauncherData, orderedIds: string[]): LauncherData {
  const movedEntries = orderedIds.flatMap(id => data.entries.find(entry => entry.id === id) ?? []);
  const entries = data.entries.map(entry => (orderedIds.includes(entry.id) && movedEntries.shift()) || entry);
  return { ...data, entries };
}
