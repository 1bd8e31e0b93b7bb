import { MAX_DESIGN_COUNT, MAX_ENTRY_COUNT, PRESETS } from '../../src/constants/launcher';
import { CATALOG_APPS, createCatalogDraft } from '../../src/domain/launcher/catalog';
import { completeOnboarding } from '../../src/store/app/onboarding';
import { createDesign, editDesign, setUpLauncher } from '../../src/store/launcher/designCommands';
import { addEntry, renameEntry } from '../../src/store/launcher/entryCommands';
import { selectEntries, selectHomeDesign } from '../../src/store/launcher/selectors';
import type { AppStore } from '../../src/store/startApp';
import type { EntryDraft } from '../../src/types/launcher';
import type { Scenario } from '../Scenario';

function createCatalogDrafts(appIds: string[]): EntryDraft[] {
  return appIds.flatMap(appId => CATALOG_APPS.filter(app => app.id === appId).map(createCatalogDraft));
}

async function addHomeEntries(store: AppStore, drafts: EntryDraft[]): Promise<void> {
  for (const draft of drafts) {
    await store.dispatch(addEntry(selectHomeDesign(store.getState()).id, draft));
  }
}

/** Phone, Messages, Maps, Music and Notes in the design "Everyday". The other scenarios here follow it. */
export const onboarded: Scenario = async store => {
  const drafts = createCatalogDrafts(['phone', 'messages', 'maps', 'music', 'notes']);
  await store.dispatch(setUpLauncher(drafts, PRESETS.Ink));
  await store.dispatch(completeOnboarding());
};

export const emptyLauncher: Scenario = async store => {
  await store.dispatch(setUpLauncher([], PRESETS.Ink));
};

/** Adds "Bank", a custom link that does not open. */
export const entryNeedingSetup: Scenario = async (store, services) => {
  services.launcher.setUnavailableUrls(['mybank://']);
  await addHomeEntries(store, [
    { label: 'Bank', targetType: 'customScheme', target: 'mybank://', needsSetup: true },
  ]);
};

export const instagramEntry: Scenario = store => addHomeEntries(store, createCatalogDrafts(['instagram']));

/** Adds the designs "Work" and "Weekend". */
export const severalDesigns: Scenario = async store => {
  const entryIds = selectEntries(store.getState()).map(entry => entry.id);
  await store.dispatch(createDesign({ ...PRESETS.Paper, name: 'Work', entryIds: entryIds.slice(0, 3) }));
  await store.dispatch(
    createDesign({ ...PRESETS.Sage, name: 'Weekend', showsDate: true, entryIds: entryIds.slice(2) }),
  );
};

export const longestLauncherNames: Scenario = async store => {
  const longestName = 'Wednesday Morning Commute Maps';
  await store.dispatch(editDesign(selectHomeDesign(store.getState()).id, { name: longestName }));
  for (const entry of selectEntries(store.getState()).slice(-2)) {
    await store.dispatch(renameEntry(entry.id, longestName));
  }
};

/** The most entries and designs that the launcher holds. */
export const fullLauncher: Scenario = async store => {
  const apps = CATALOG_APPS.filter(app => app.url !== null).slice(0, MAX_ENTRY_COUNT);
  await store.dispatch(setUpLauncher(apps.map(createCatalogDraft), PRESETS.Ink));
  for (let designCount = 1; designCount < MAX_DESIGN_COUNT; designCount++) {
    await store.dispatch(createDesign(selectHomeDesign(store.getState())));
  }
};
