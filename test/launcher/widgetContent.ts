import type { LauncherFile } from '../../src/types/launcherFile';

/** The rows of each design in `launcher.json`, by the name that Edit Widget lists. */
export function getWidgetLabels(file: LauncherFile | null): Record<string, (string | undefined)[]> {
  const getLabel = (entryId: string) => file?.entries.find(entry => entry.id === entryId)?.label;
  return Object.fromEntries(
    (file?.designs ?? []).map(design => [design.name, design.entryIds.map(getLabel)]),
  );
}

export function findWidgetEntry(file: LauncherFile | null, label: string): LauncherFile['entries'][number] {
  const entry = file?.entries.find(candidate => candidate.label === label);
  if (!entry) {
    throw new Error(`launcher.json has no entry with label "${label}"`);
  }
  return entry;
}
