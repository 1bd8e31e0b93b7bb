function isInHiddenTree(element: Element, isHidden: (element: Element) => boolean): boolean {
  const root = element.getRootNode();
  return isHidden(element) || (root instanceof ShadowRoot && isInHiddenTree(root.host, isHidden));
}

/** `display: none` does not stop playback. Media events do not leave a shadow root, so each root needs a call. */
export function pauseHiddenMedia(
  root: Document | ShadowRoot,
  isHidden: (element: Element) => boolean,
  signal: AbortSignal,
): void {
  const pauseIfHidden = (target: EventTarget | null): void => {
    if (target instanceof HTMLMediaElement && !target.paused && isInHiddenTree(target, isHidden)) {
      target.pause();
    }
  };
  root.querySelectorAll('video,audio').forEach(pauseIfHidden);
  // `timeupdate` covers a player that is moved into a hidden element while it plays.
  for (const type of ['play', 'timeupdate']) {
    root.addEventListener(type, event => pauseIfHidden(event.target), { capture: true, signal });
  }
}
