import { INITIAL_DESIGN, MAX_DESIGN_COUNT } from '../../constants/launcher';
import { getUniqueDesignName, updateDesign } from '../../domain/launcher/designs';
import { createEntry, detachEntries, getDesignEntries } from '../../domain/launcher/entries';
import type { DesignDraft, DesignStyle, EntryDraft, LauncherData } from '../../types/launcher';
import { toastRequested } from '../app/slice';
import { defineCommand } from '../defineCommand';
import { saveLauncher } from './saveLauncher';

export const DESIGN_LIMIT_MESSAGE = `You can keep up to ${MAX_DESIGN_COUNT} designs. Delete one to add another.`;

/** Gives the draft a unique name, and drops entries that were deleted while it was being edited. */
function normalizeDraft(
  draft: DesignDraft,
  designId: string,
  { designs, entries }: LauncherData,
): DesignDraft {
  const otherDesigns = designs.filter(design => design.id !== designId);
  return {
    ...draft,
    name: getUniqueDesignName(draft.name, otherDesigns),
    entryIds: getDesignEntries(draft, entries).map(entry => entry.id),
  };
}

/** Stores onboarding's choices, replacing those of an earlier pass through its steps. */
export const setUpLauncher = defineCommand(
  'setUpLauncher',
  (context, drafts: EntryDraft[], style: DesignStyle) => {
    const { generateId, clock } = context.services;
    const entries = drafts.map(draft => createEntry(draft, generateId(), clock.now()));
    const id = context.getState().launcher.designs[0]?.id ?? generateId();
    const design = { ...INITIAL_DESIGN, ...style, id, entryIds: entries.map(entry => entry.id) };
    return saveLauncher(context, { entries, designs: [design] });
  },
);

export const createDesign = defineCommand('createDesign', async (context, draft: DesignDraft) => {
  const { launcher } = context.getState();
  if (launcher.designs.length >= MAX_DESIGN_COUNT) {
    context.dispatch(toastRequested(DESIGN_LIMIT_MESSAGE));
    return { status: 'limitReached' };
  }
  const { generateId, clock } = context.services;
  const id = generateId();
  const design = { ...normalizeDraft(draft, id, launcher), id, updatedAt: clock.now() };
  await saveLauncher(context, { ...launcher, designs: [...launcher.designs, design] });
  return { status: 'done', design };
});

export const editDesign = defineCommand(
  'editDesign',
  (context, designId: string, changes: Partial<DesignDraft>) => {
    const { launcher } = context.getState();
    return saveLauncher(
      context,
      updateDesign(launcher, designId, design =>
        normalizeDraft({ ...design, ...changes }, designId, launcher),
      ),
    );
  },
);

/** Also deletes the entries that only this design shows. */
export const deleteDesign = defineCommand('deleteDesign', async (context, designId: string) => {
  const { launcher } = context.getState();
  const designs = launcher.designs.filter(design => design.id !== designId);
  if (designs.length === 0) {
    return { status: 'lastDesign' };
  }
  const entryIds = launcher.designs.find(design => design.id === designId)?.entryIds ?? [];
  return saveLauncher(context, { designs, entries: detachEntries(launcher, designId, entryIds).entries });
});
