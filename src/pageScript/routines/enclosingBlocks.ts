import { findMatches } from '../mutations';
import type { ElementListener, RoutineContext } from '../Routine';
import { clearMarksOnAbort } from './marks';

const BLOCK_ATTRIBUTE = 'data-quietline-block';
const CONTROL_SELECTOR = 'a,button,[role=button]';
const CONTENT_SELECTOR = 'main,article,header,h1,input,[role=tablist],[data-pagelet],a[href*="/p/"]';

/** The nearest ancestor of `link` that holds another control, unless it also holds the page's own content. */
function findBlock(link: Element): Element | null {
  let block = link.parentElement;
  while (block && block.querySelectorAll(CONTROL_SELECTOR).length < 2) {
    block = block.parentElement;
  }
  return block && findMatches([block], CONTENT_SELECTOR).length === 0 ? block : null;
}

/** Marks the block around each match of `selector`, for a block that is known only by a link in its heading. */
export function markEnclosingBlocks({ selector, signal }: RoutineContext): ElementListener {
  clearMarksOnAbort(BLOCK_ATTRIBUTE, signal);
  return addedElements => {
    findMatches(addedElements, selector).forEach(link => findBlock(link)?.setAttribute(BLOCK_ATTRIBUTE, ''));
  };
}
