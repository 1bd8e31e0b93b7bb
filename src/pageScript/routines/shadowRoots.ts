import { addAbortListener, watchMethod } from '../lifecycle';
import { findMatches } from '../mutations';
import type { ElementListener, RoutineContext } from '../Routine';
import { adoptSheets, removeSheets } from '../styleSheets';

/** Calls `onRoot` at least once for every open shadow root, after its component has set its own styles. */
function watchShadowRoots(onRoot: (root: ShadowRoot) => void, signal: AbortSignal): ElementListener {
  function visitHost(host: Element): void {
    if (host.shadowRoot && !signal.aborted) {
      onRoot(host.shadowRoot);
      host.shadowRoot.querySelectorAll('*').forEach(visitElement);
    }
  }

  function visitElement(element: Element): void {
    visitHost(element);
    // A server-rendered root exists before its component, which replaces the adopted sheets when it is defined.
    if (element.shadowRoot && !element.matches(':defined')) {
      customElements.whenDefined(element.localName).then(() => visitHost(element));
    }
  }

  watchMethod(Element.prototype, 'attachShadow', host => queueMicrotask(() => visitHost(host)), signal);
  return addedElements => findMatches(addedElements, '*').forEach(visitElement);
}

/** Applies the pack's CSS inside the shadow root of each match of `selector`. */
export function styleShadowRoots({ selector, sheet, healthRoots, signal }: RoutineContext): ElementListener {
  const styledRoots = new Set<ShadowRoot>();
  healthRoots.clear();
  addAbortListener(signal, () => styledRoots.forEach(root => removeSheets(root, [sheet])));

  return watchShadowRoots(root => {
    if (root.host.matches(selector)) {
      adoptSheets(root, [sheet]);
      styledRoots.add(root);
      healthRoots.add(root);
    }
  }, signal);
}

/** Extends the pausing of hidden media to players that keep their `<video>` in a shadow root. */
export function pauseShadowMedia({ watchMedia, signal }: RoutineContext): ElementListener {
  const watchedRoots = new WeakSet<ShadowRoot>();

  return watchShadowRoots(root => {
    if (!watchedRoots.has(root)) {
      watchedRoots.add(root);
      watchMedia(root);
    }
  }, signal);
}
