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
