import { getLauncherFont } from '../../constants/fonts';
import type { Design, LauncherData, LauncherEntry } from '../../types/launcher';
import type { LauncherFile, WidgetDesign } from '../../types/launcherFile';
import { computeWidgetLayout } from './computeWidgetLayout';
import { getDesignEntries } from './entries';
import { getTapAction, type OpenModes } from './entryActions';

function buildWidgetDesign(design: Design, entries: LauncherEntry[]): WidgetDesign {
  const { id, name, alignment, textColor, backgroundColor } = design;
  const rows = getDesignEntries(design, entries);
  return {
    id,
    name,
    font: getLauncherFont(design.fontName).widgetFont,
    alignment,
    textColor,
    backgroundColor,
    entryIds: rows.map(entry => entry.id),
    layouts: {
      small: computeWidgetLayout(design, rows, 'small'),
      medium: computeWidgetLayout(design, rows, 'medium'),
      large: computeWidgetLayout(design, rows, 'large'),
    },
  };
}

export function buildLauncherFile({ entries, designs }: LauncherData, openModes: OpenModes): LauncherFile {
  return {
    version: 1,
    entries: entries.map(entry => ({
      id: entry.id,
      label: entry.label,
      action: getTapAction(entry, openModes),
    })),
    designs: designs.map(design => buildWidgetDesign(design, entries)),
  };
}
