import { onAbort } from './lifecycle';

/**
 * Calls `onChange` after each change of the DOM, before the next paint. It gets no records while the document
 * is being parsed: the parser reports every node separately, so querying the whole document costs less.
 */
export function watchDocument(onChange: (records?: MutationRecord[]) => void, signal: AbortSignal): void {
  const observer = new MutationObserver(records =>
    onChange(document.readyState === 'loading' ? undefined : records),
  );
  const observe = (): void => observer.observe(document, { childList: true, subtree: true });
  const finishParsing = (): void => {
    // Disconnecting discards the parser's last records.
    observer.disconnect();
    observe();
    onChange();
  };

  observe();
  document.addEventListener('readystatechange', finishParsing, { once: true, signal });
  onAbort(signal, () => observer.disconnect());
}

/** The roots of the subtrees that `records` added and that are still in the document. */
export function getAddedElements(records: MutationRecord[]): Element[] {
  const elements = new Set<Element>();
  for (const record of records) {
    for (const node of record.addedNodes) {
      if (node instanceof Element && node.isConnected) {
        elements.add(node);
      }
    }
  }
  return [...elements].filter(element => !element.parentElement || !elements.has(element.parentElement));
}

/** The matches of `selector` among `roots` and their descendants. */
export function findMatches(roots: Element[], selector: string): Element[] {
  return roots.flatMap(root => [
    ...(root.matches(selector) ? [root] : []),
    ...root.querySelectorAll(selector),
  ]);
}
