// Constructed style sheets need no <head>, and a content security policy does not apply to them.

/** Does nothing if `root` has the first of `sheets`, since they are added and removed together. */
export function adoptSheets(root: DocumentOrShadowRoot, sheets: CSSStyleSheet[]): void {
  if (sheets[0] && !root.adoptedStyleSheets.includes(sheets[0])) {
    root.adoptedStyleSheets = [...root.adoptedStyleSheets, ...sheets];
  }
}

export function removeSheets(root: DocumentOrShadowRoot, sheets: CSSStyleSheet[]): void {
  root.adoptedStyleSheets = root.adoptedStyleSheets.filter(sheet => !sheets.includes(sheet));
}

/** A selector for everything that `sheet` sets to `display: none`, or "" if there is nothing. */
export function getHiddenSelector(sheet: CSSStyleSheet): string {
  const selectors: string[] = [];
  for (const rule of sheet.cssRules) {
    if (rule instanceof CSSStyleRule && rule.style.display === 'none') {
      selectors.push(rule.selectorText);
    }
  }
  return selectors.join();
}
