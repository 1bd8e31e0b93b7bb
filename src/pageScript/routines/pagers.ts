import { addAbortListener } from '../lifecycle';
import { findMatches } from '../mutations';
import type { ElementListener, RoutineContext } from '../Routine';
import { clearMarksOnAbort } from './marks';
import { blockVerticalSwipes, canScrollVertically } from './swipes';

const PAGER_ATTRIBUTE = 'data-quietline-pager';
/** How far an item's height may differ from its pager's, and the pager's from the viewport's. */
const ITEM_HEIGHT_TOLERANCE = 0.15;
const PAGER_HEIGHT_TOLERANCE = 0.3;

/** Stops the matches of `selector` from moving to the next clip, whether the browser or the site scrolls them. */
export function lockPager({ selector, sheet, signal }: RoutineContext): void {
  sheet.insertRule(`${selector}{overflow-y:hidden!important;touch-action:pan-x pinch-zoom!important}`);
  blockVerticalSwipes(selector, signal);
}

function hasHeight(element: Element | null, height: number, tolerance: number): boolean {
  return element !== null && Math.abs(element.clientHeight - height) <= height * tolerance;
}

/** Distinguishes a pager from a list of tall posts, which is neither virtualized in this way nor snapping. */
function containsClips(scroller: Element): boolean {
  const isPaged =
    scroller.querySelector('[data-virtualized]') || getComputedStyle(scroller).scrollSnapType !== 'none';
  return isPaged && scroller.querySelector('video') !== null;
}

/** The scroller around `element`, if it fills the screen with clips that each fill it in turn. A chat does not. */
function findPager(element: Element): Element | null {
  const items: Element[] = [];
  let scroller: Element | null = element;
  while (scroller && !canScrollVertically(scroller)) {
    items.push(scroller);
    scroller = scroller.parentElement;
  }
  if (
    !scroller ||
    scroller.matches('html,body') ||
    !hasHeight(scroller, window.innerHeight, PAGER_HEIGHT_TOLERANCE)
  ) {
    return null;
  }
  const { clientHeight } = scroller;
  const fillsScroller = (item: Element | null): boolean =>
    hasHeight(item, clientHeight, ITEM_HEIGHT_TOLERANCE);
  const hasFullHeightItems = items.some(
    item => fillsScroller(item) && [item.previousElementSibling, item.nextElementSibling].some(fillsScroller),
  );
  return hasFullHeightItems && containsClips(scroller) ? scroller : null;
}

/** Locks a pager that has no selector, by recognizing its layout around the matches of `selector`. */
export function detectPager(context: RoutineContext): ElementListener {
  const { selector, signal } = context;
  const markPager = (target: EventTarget | null): void => {
    if (target instanceof Element && !target.closest(`[${PAGER_ATTRIBUTE}]`)) {
      findPager(target)?.setAttribute(PAGER_ATTRIBUTE, '');
    }
  };
  // A ResizeObserver runs after layout and before paint, so measuring in it forces no extra layout.
  const observer = new ResizeObserver(entries => entries.forEach(entry => markPager(entry.target)));
  addAbortListener(signal, () => observer.disconnect());
  clearMarksOnAbort(PAGER_ATTRIBUTE, signal);
  // The second item can arrive as an empty placeholder, which `selector` does not match.
  window.addEventListener('pointerdown', event => markPager(event.target), { capture: true, signal });
  lockPager({ ...context, selector: `[${PAGER_ATTRIBUTE}]` });

  return addedElements => findMatches(addedElements, selector).forEach(element => observer.observe(element));
}
