import { createSelector } from '@reduxjs/toolkit';
import { INITIAL_DESIGN } from '../../constants/launcher';
import { buildLauncherFile } from '../../domain/launcher/buildLauncherFile';
import { getDesignEntries } from '../../domain/launcher/entries';
import type { OpenModes } from '../../domain/launcher/entryActions';
import type { Design, LauncherEntry } from '../../types/launcher';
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

const NO_OPEN_MODES: OpenModes = {};

export function selectOpenModes(_state: RootState): OpenModes {
  return NO_OPEN_MODES;
}

export const selectLauncherFile = createSelector(
  [(state: RootState) => state.launcher, selectOpenModes],
  buildLauncherFile,
);
