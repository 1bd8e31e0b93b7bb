import { findMatches } from '../mutations';
import type { ElementListener, RoutineContext } from '../Routine';
import { clearMarksOnAbort } from './marks';

const ROW_ATTRIBUTE = 'data-quietline-following';

function markRowsFrom(firstRow: Element | null): void {
  for (let row = firstRow; row && !row.hasAttribute(ROW_ATTRIBUTE); row = row.nextElementSibling) {
    row.setAttribute(ROW_ATTRIBUTE, '');
  }
}

/** Marks the siblings after each match of `selector`. The `~` combinator takes quadratic time in a long list. */
export function markFollowingRows({ selector, signal }: RoutineContext): ElementListener {
  clearMarksOnAbort(ROW_ATTRIBUTE, signal);
  const precedingSelector = `${selector},[${ROW_ATTRIBUTE}]`;

  return addedElements => {
    findMatches(addedElements, precedingSelector).forEach(element =>
      markRowsFrom(element.nextElementSibling),
    );
    addedElements
      .filter(element => element.previousElementSibling?.matches(precedingSelector))
      .forEach(markRowsFrom);
  };
}
