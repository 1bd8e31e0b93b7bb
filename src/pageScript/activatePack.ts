import type { PagePack, RoutineName } from '../types/filters';
import type { Routine, RoutineContext } from './Routine';
import { markConversationRows } from './routines/conversationRows';
import { markEnclosingBlocks } from './routines/enclosingBlocks';
import { markFollowingRows } from './routines/followingRows';
import { replaceFeed, showNote } from './routines/notes';
import { detectPager, lockPager } from './routines/pagers';
import { pauseShadowMedia, styleShadowRoots } from './routines/shadowRoots';
import { getHiddenSelector } from './styleSheets';

const ROUTINES: Record<RoutineName, Routine> = {
  showNote,
  replaceFeed,
  lockPager,
  detectPager,
  markConversationRows,
  markEnclosingBlocks,
  markFollowingRows,
  styleShadowRoots,
  pauseShadowMedia,
};

export interface ActivePack {
  pack: PagePack;
  sheet: CSSStyleSheet;
  healthRoots: Set<ParentNode>;
  /** True if the CSS is invalid or the routine has thrown. */
  hasFailed(): boolean;
  hides(element: Element): boolean;
  update(getAddedElements: () => Element[]): void;
}

/** Parses the pack's CSS and runs its routine until `signal` aborts. An error stops this pack's routine and nothing else. */
export function activatePack(
  pack: PagePack,
  silence: RoutineContext['silence'],
  signal: AbortSignal,
): ActivePack {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(pack.css);

  const healthRoots = new Set<ParentNode>([document]);
  let hasFailed = pack.css !== '' && sheet.cssRules.length === 0;
  let hiddenSelector: string | undefined;
  let listener: ReturnType<Routine>;
  const readHiddenSelector = (): string => (hiddenSelector ??= getHiddenSelector(sheet));

  function runGuarded(step: () => void): void {
    try {
      step();
    } catch {
      hasFailed = true;
      listener = undefined;
    }
  }

  runGuarded(() => {
    if (pack.script) {
      const { filterKey, scriptSelector: selector = readHiddenSelector() } = pack;
      listener = ROUTINES[pack.script]({ filterKey, selector, sheet, healthRoots, silence, signal });
    }
  });

  return {
    pack,
    sheet,
    healthRoots,
    hasFailed: () => hasFailed,
    hides: element => readHiddenSelector() !== '' && element.closest(readHiddenSelector()) !== null,
    update: getAddedElements => runGuarded(() => listener?.(getAddedElements())),
  };
}
