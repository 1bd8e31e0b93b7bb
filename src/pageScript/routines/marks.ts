import { addAbortListener } from '../lifecycle';

/** Removes `attribute` from the whole document when `signal` aborts. */
export function clearMarksOnAbort(attribute: string, signal: AbortSignal): void {
  addAbortListener(signal, () => {
    document.querySelectorAll(`[${attribute}]`).forEach(element => element.removeAttribute(attribute));
  });
}
