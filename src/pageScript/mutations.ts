import { addAbortListener } from './lifecycle';

/**
 * Calls `onChange` after each change of the DOM, before the next paint. The parser reports every node separately, so
 * its changes come without records: once when it ends, and before that only if `observesParser` is set.
 */
export function watchDocument(
  onChange: (records?: MutationRecord[]) => void,
  observesParser: boolean,
  signal: AbortSignal,
): void {
  const options = { childList: true, subtree: true };
  let isParsing = document.readyState === 'loading';
  const observer = new MutationObserver(records => onChange(isParsing ? undefined : records));

  function finishParsing(): void {
    isParsing = false;
    // Disconnecting discards the parser's last records.
    observer.disconnect();
    onChange();
    observer.observe(document, options);
  }

  if (isParsing) {
    document.addEventListener('readystatechange', finishParsing, { once: true, signal });
  }
  if (!isParsing || observesParser) {
    observer.observe(document, options);
  }
  addAbortListener(signal, () => observer.disconnect());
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
