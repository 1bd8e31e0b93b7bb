// Constructed style sheets need no <head>, and a content security policy does not apply to them.

export function adoptSheets(root: DocumentOrShadowRoot, sheets: CSSStyleSheet[]): void {
  const adoptedSheets = [...root.adoptedStyleSheets];
  const missingSheets = sheets.filter(sheet => !adoptedSheets.includes(sheet));
  if (missingSheets.length > 0) {
    root.adoptedStyleSheets = [...adoptedSheets, ...missingSheets];
  }
}

export function removeSheets(root: DocumentOrShadowRoot, sheets: CSSStyleSheet[]): void {
  root.adoptedStyleSheets = root.adoptedStyleSheets.filter(sheet => !sheets.includes(sheet));
}

/** A selector for everything that `sheet` sets to `display: none`, or "" if there is nothing. */
export function getHiddenSelector(sheet: CSSStyleSheet): string {
  return [...sheet.cssRules]
    .flatMap(rule => (rule instanceof CSSStyleRule && rule.style.display === 'none' ? rule.selectorText : []))
    .join();
}
