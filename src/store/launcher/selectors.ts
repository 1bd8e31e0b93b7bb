import { createSelector } from '@reduxjs/toolkit';
import { INITIAL_DESIGN } from '../../constants/launcher';
import { buildLauncherFile } from '../../domain/launcher/buildLauncherFile';
import { getDesignEntries } from '../../domain/launcher/entries';
import { findBrowserPlatform, getDirectAction, type OpenModes } from '../../domain/launcher/entryActions';
import type { Design, LauncherEntry } from '../../types/launcher';
import { selectIsPlanActive } from '../plan/selectors';
import { selectSocialSettings } from '../social/selectors';
import type { RootState } from '../types';

export function selectEntries(state: RootState): LauncherEntry[] {
  return state.launcher.entries;
}

export function selectDesigns(state: RootState): Design[] {
  return state.launcher.designs;
}

export function selectEntry(state: RootState, entryId: string | undefined): LauncherEntry | undefined {
  return selectEntries(state).find(entry => entry.id === entryId);
}

export function selectHomeDesign(state: RootState): Design {
  const designs = selectDesigns(state);
  return designs.find(design => design.id === state.preferences.homeDesignId) ?? designs[0] ?? INITIAL_DESIGN;
}

/** A missing or deleted `designId` gives the design shown on Home. */
export function selectDesign(state: RootState, designId: string | undefined): Design {
  return selectDesigns(state).find(design => design.id === designId) ?? selectHomeDesign(state);
}

export const selectDesignEntries = createSelector([selectDesign, selectEntries], getDesignEntries);

export function selectHomeEntries(state: RootState): LauncherEntry[] {
  return selectDesignEntries(state, undefined);
}

/** Leaves out entries that no design shows. */
export const selectEntriesNeedingSetup = createSelector([selectEntries, selectDesigns], (entries, designs) =>
  entries.filter(entry => entry.needsSetup && designs.some(design => design.entryIds.includes(entry.id))),
);

export const selectOpenModes = createSelector(
  [selectIsPlanActive, selectSocialSettings],
  (isPlanActive, settings): OpenModes =>
    isPlanActive
      ? Object.fromEntries(Object.values(settings).map(({ platform, openMode }) => [platform, openMode]))
      : {},
);

/** An entry's pause replaces that of the website it opens, so it lasts for the longer of the two. */
export function selectPauseSeconds(state: RootState, entry: LauncherEntry): number {
  const platform = findBrowserPlatform(getDirectAction(entry, selectOpenModes(state)));
  return Math.max(
    entry.launchDelaySeconds,
    platform ? selectSocialSettings(state)[platform].launchDelaySeconds : 0,
  );
}

export const selectLauncherFile = createSelector(
  [(state: RootState) => state.launcher, selectOpenModes],
  buildLauncherFile,
);
