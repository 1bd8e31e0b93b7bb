import type { FilterKey } from '../../types/filters';
import { addAbortListener } from '../lifecycle';
import type { ElementListener, RoutineContext } from '../Routine';

const TITLES: Record<FilterKey, string> = {
  feed: 'Feed hidden',
  shortVideo: 'Short videos hidden',
  recommendations: 'Recommendations hidden',
  comments: 'Comments hidden',
  likeCounts: 'Like counts hidden',
};
const HINT = 'The rest of the site still works. You can change this in Quietline’s filters.';

const NOTE_STYLE =
  'display:block;box-sizing:border-box;width:100%;flex:none;grid-column:1/-1;padding:96px 24px;overflow-anchor:none';
// The card has its own background, because the colours that a site passes down may not suit its theme.
const CARD_STYLE =
  'position:sticky;top:160px;max-width:280px;margin:auto;padding:20px;border-radius:16px;' +
  'background:#242426;color:#f2f2f2;font:15px/1.4 system-ui;text-align:center';
const TITLE_STYLE = 'margin-bottom:4px;font:600 17px/1.4 system-ui';

const INITIAL_SCREEN_COUNT = 3;

function createStyledElement(tagName: string, style: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  // Unlike a style attribute or innerHTML, this passes a content security policy and Trusted Types.
  element.style.cssText = style;
  element.append(...children);
  return element;
}

function createNote(filterKey: FilterKey): HTMLElement {
  const title = createStyledElement('div', TITLE_STYLE, TITLES[filterKey]);
  const note = createStyledElement(
    'quietline-note',
    NOTE_STYLE,
    createStyledElement('div', CARD_STYLE, title, HINT),
  );
  note.setAttribute('role', 'note');
  note.lang = 'en';
  note.dataset.filter = filterKey;
  return note;
}

/** Keeps `note` before the first match of `selector`, and out of the document while there is none. */
function anchorNote(note: HTMLElement, { selector, signal }: RoutineContext): ElementListener {
  let anchor: Element | null = null;
  addAbortListener(signal, () => note.remove());

  return addedElements => {
    const needsAnchor = anchor
      ? !anchor.isConnected || !anchor.matches(selector)
      : addedElements.some(element => element.closest(selector) ?? element.querySelector(selector));
    if (needsAnchor) {
      anchor = document.querySelector(selector);
    }
    if (!anchor) {
      note.remove();
    } else if (note.parentNode !== anchor.parentNode) {
      anchor.before(note);
    }
  };
}

export function showNote(context: RoutineContext): ElementListener {
  return anchorNote(createNote(context.filterKey), context);
}

/**
 * An infinite scroller loads while its end is near the viewport, which a collapsed feed always is. So this note
 * takes the height that the rows would have had, and gains a screen whenever the site adds more.
 */
export function replaceFeed(context: RoutineContext): ElementListener {
  const note = createNote(context.filterKey);
  const updateAnchor = anchorNote(note, context);
  let screenCount = INITIAL_SCREEN_COUNT;

  return addedElements => {
    if (
      addedElements.some(element => note.parentNode?.contains(element) && element.closest(context.selector))
    ) {
      screenCount += 1;
    }
    note.style.minHeight = `${screenCount * 100}vh`;
    updateAnchor(addedElements);
  };
}
