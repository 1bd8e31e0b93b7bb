// Constructed style sheets need no <head>, and a content security policy does not apply to them.

export function adoptSheet(root: DocumentOrShadowRoot, sheet: CSSStyleSheet): void {
  if (!root.adoptedStyleSheets.includes(sheet)) {
    root.adoptedStyleSheets = [...root.adoptedStyleSheets, sheet];
  }
}

export function removeSheet(root: DocumentOrShadowRoot, sheet: CSSStyleSheet): void {
  root.adoptedStyleSheets = root.adoptedStyleSheets.filter(adoptedSheet => adoptedSheet !== sheet);
}

/** A selector for everything that `sheet` sets to `display: none`, or "" if there is nothing. */
export function getHiddenSelector(sheet: CSSStyleSheet): string {
  return [...sheet.cssRules]
    .flatMap(rule => (rule instanceof CSSStyleRule && rule.style.display === 'none' ? rule.selectorText : []))
    .join();
}
