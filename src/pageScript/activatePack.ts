import type { PagePack, RoutineName } from '../types/filters';
import type { ElementListener, Routine, RoutineContext } from './Routine';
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

/** The routines that only add a note or a rule. The others decide what is hidden, so they must precede every paint. */
const DEFERRABLE_ROUTINES: RoutineName[] = ['showNote', 'replaceFeed', 'lockPager'];

export interface ActivePack {
  pack: PagePack;
  sheet: CSSStyleSheet;
  healthRoots: Set<ParentNode>;
  /** True if the CSS is invalid or the routine has thrown. */
  hasFailed: boolean;
  listener?: ElementListener | void;
}

export function needsUpdatesWhileParsing({ script }: PagePack): boolean {
  return script !== undefined && !DEFERRABLE_ROUTINES.includes(script);
}

/** Parses the pack's CSS and runs its routine until `signal` aborts. An error stops this pack's routine and nothing else. */
export function activatePack(
  pack: PagePack,
  watchMedia: RoutineContext['watchMedia'],
  signal: AbortSignal,
): ActivePack {
  const { css, filterKey, script, scriptSelector } = pack;
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(css);
  const healthRoots = new Set<ParentNode>([document]);
  const activePack: ActivePack = {
    pack,
    sheet,
    healthRoots,
    hasFailed: css !== '' && sheet.cssRules.length === 0,
  };

  if (script) {
    try {
      const selector = scriptSelector ?? getHiddenSelector(sheet);
      activePack.listener = ROUTINES[script]({ filterKey, selector, sheet, healthRoots, watchMedia, signal });
    } catch {
      activePack.hasFailed = true;
    }
  }
  return activePack;
}

export function updatePack(activePack: ActivePack, addedElements: Element[]): void {
  try {
    activePack.listener?.(addedElements);
  } catch {
    activePack.hasFailed = true;
    activePack.listener = undefined;
  }
}
