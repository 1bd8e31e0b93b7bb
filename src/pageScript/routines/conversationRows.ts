import { addAbortListener } from '../lifecycle';
import { findMatches } from '../mutations';
import type { ElementListener, RoutineContext } from '../Routine';
import { clearMarksOnAbort } from './marks';

/** The parts of a conversation on X, in order. No attribute of the site tells them apart. */
type Section = 'thread' | 'post' | 'replies' | 'suggestions';

const SECTION_ATTRIBUTE = 'data-quietline-section';

function getSection(row: Element | null): Section | undefined {
  return (row?.getAttribute(SECTION_ATTRIBUTE) ?? undefined) as Section | undefined;
}

function isLinkedPost(row: Element): boolean {
  const article = row.querySelector('article');
  const selector = row.matches('li') ? ':not([role=link],[role=link] *)' : '[tabindex="-1"]';
  return article?.matches(selector) ?? false;
}

function isHeading(row: Element): boolean {
  return row.querySelector('h2') !== null && row.querySelector('article') === null;
}

/** The row's index in the new client, its vertical offset in the classic one, and NaN without either. */
function getPosition(row: Element): number {
  const offset = /translateY\((.+?)px/.exec(row.getAttribute('style') ?? '')?.[1];
  return Number(row.getAttribute('data-index') ?? offset);
}

/** Post ids increase with time, so a reply's is greater than the id in the URL. */
function isNewerThanLinkedPost(row: Element): boolean {
  const getPostId = (path?: string | null): bigint => BigInt(/\/status\/(\d+)/.exec(path ?? '')?.[1] ?? 0);
  return (
    getPostId(row.querySelector('a[href*="/status/"]')?.getAttribute('href')) > getPostId(location.pathname)
  );
}

/** Sets each row's section, for CSS to hide. The list drops off-screen rows and reuses them for other posts. */
export function markConversationRows({ selector, signal }: RoutineContext): ElementListener {
  let postRow: Element | undefined;
  let postPosition = NaN;
  let headingPosition = NaN;

  function isAfterPost(row: Element, previousSection?: Section): boolean {
    if (previousSection && previousSection !== 'thread') {
      return true;
    }
    if (postRow?.isConnected && isLinkedPost(postRow)) {
      return false;
    }
    const distance = getPosition(row) - postPosition;
    return Number.isNaN(distance) ? isNewerThanLinkedPost(row) : distance > 0;
  }

  function computeSection(row: Element): Section {
    const previousSection = getSection(row.previousElementSibling);
    if (isLinkedPost(row)) {
      postRow = row;
      postPosition = getPosition(row);
      return 'post';
    }
    if (!isAfterPost(row, previousSection)) {
      return 'thread';
    }
    if (isHeading(row)) {
      headingPosition = getPosition(row);
      return 'suggestions';
    }
    const isAfterHeading = previousSection
      ? previousSection === 'suggestions'
      : getPosition(row) > headingPosition;
    return isAfterHeading ? 'suggestions' : 'replies';
  }

  /** Continues only while sections change, so appending a row costs the same in a list of any length. */
  function markRowsFrom(firstRow: Element): void {
    for (let row: Element | null = firstRow; row; row = row.nextElementSibling) {
      const section = computeSection(row);
      if (section === getSection(row)) {
        return;
      }
      row.setAttribute(SECTION_ATTRIBUTE, section);
    }
  }

  function markRows(elements: Element[]): void {
    const previousPostRow = postRow;
    new Set(
      elements.flatMap(element => element.closest(selector) ?? findMatches([element], selector)),
    ).forEach(markRowsFrom);
    // The rows above a newly found post were marked without it.
    if (postRow !== previousPostRow) {
      document.querySelectorAll(selector).forEach(markRowsFrom);
    }
  }

  const observer = new MutationObserver(records => {
    markRows(records.flatMap(({ target }) => (target as Element).closest(selector) ?? []));
  });
  observer.observe(document, { subtree: true, attributeFilter: ['data-index', 'style', 'tabindex', 'role'] });
  addAbortListener(signal, () => observer.disconnect());
  clearMarksOnAbort(SECTION_ATTRIBUTE, signal);
  return markRows;
}
