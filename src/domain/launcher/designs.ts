import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_NAME_LENGTH } from '../../constants/launcher';
import type { Design, DesignDraft, LauncherData } from '../../types/launcher';

export function updateDesign(
  data: LauncherData,
  designId: string,
  getChanges: (design: Design) => Partial<Design>,
): LauncherData {
  const designs = data.designs.map(design =>
    design.id === designId ? { ...design, ...getChanges(design) } : design,
  );
  return { ...data, designs };
}

/** Numbers a name that is taken ("Night 2"), because Edit Widget tells designs apart only by name. */
export function getUniqueDesignName(name: string, otherDesigns: Pick<Design, 'name'>[]): string {
  const takenNames = new Set(otherDesigns.map(design => design.name.toLowerCase()));
  const baseGraphemes = [...splitGraphemes(name.replace(/ \d{1,2}$/, ''))];
  let uniqueName = name;
  for (let copyNumber = 2; takenNames.has(uniqueName.toLowerCase()); copyNumber++) {
    const suffix = ` ${copyNumber}`;
    uniqueName =
      baseGraphemes
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
  }
  return uniqueName;
}

function serializeDraft(draft: DesignDraft): string {
  return JSON.stringify({ ...draft, entryIds: [...draft.entryIds].sort() }, Object.keys(draft).sort());
}

/** Ignores the order of `entryIds`, which has no meaning. */
export function hasSameContent(left: DesignDraft, right: DesignDraft): boolean {
  return serializeDraft(left) === serializeDraft(right);
}
