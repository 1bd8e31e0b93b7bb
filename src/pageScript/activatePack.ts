import type { PagePack, RoutineName } from '../types/filters';
import { onAbort } from './lifecycle';
import type { ElementListener, Routine, RoutineContext } from './Routine';
import { markConversationRows } from './routines/conversationRows';
import { markEnclosingBlocks } from './routines/enclosingBlocks';
import { replaceFeed, showNote } from './routines/notes';
import { detectPager, lockPager } from './routines/pagers';
import { pauseShadowMedia, styleShadowRoots } from './routines/shadowRoots';
import { adoptSheet, getHiddenSelector, removeSheet } from './styleSheets';

const ROUTINES: Record<RoutineName, Routine> = {
  showNote,
  replaceFeed,
  lockPager,
  detectPager,
  markConversationRows,
  markEnclosingBlocks,
  styleShadowRoots,
  pauseShadowMedia,
};

export interface ActivePack {
  pack: PagePack;
  healthRoots: Set<ParentNode>;
  /** True if the CSS is invalid or the routine has thrown. */
  hasFailed(): boolean;
  hides(element: Element): boolean;
  update(getAddedElements: () => Element[]): void;
}

/** Applies `pack` until `signal` aborts. An error stops this pack's routine and nothing else. */
export function activatePack(
  pack: PagePack,
  silence: RoutineContext['silence'],
  signal: AbortSignal,
): ActivePack {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(pack.css);
  onAbort(signal, () => removeSheet(document, sheet));

  const healthRoots = new Set<ParentNode>([document]);
  let hasFailed = pack.css !== '' && sheet.cssRules.length === 0;
  let hiddenSelector: string | undefined;
  let listener: ElementListener | undefined;
  const readHiddenSelector = (): string => (hiddenSelector ??= getHiddenSelector(sheet));

  return {
    pack,
    healthRoots,
    hasFailed: () => hasFailed,
    hides: element => readHiddenSelector() !== '' && element.closest(readHiddenSelector()) !== null,
    update(getAddedElements) {
      // Repeated because a site can replace the list of adopted sheets.
      adoptSheet(document, sheet);
      if (!pack.script || hasFailed) {
        return;
      }
      try {
        const { filterKey, scriptSelector: selector = readHiddenSelector() } = pack;
        listener ??= ROUTINES[pack.script]({ filterKey, selector, sheet, healthRoots, silence, signal });
        listener(getAddedElements());
      } catch {
        hasFailed = true;
      }
    },
  };
}
