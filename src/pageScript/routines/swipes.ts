const TAP_TOLERANCE_PX = 10;
const START_EVENTS = ['touchstart', 'pointerdown'];
const GESTURE_EVENTS = ['touchmove', 'pointermove', 'touchend', 'pointerup'];

export function canScrollVertically(element: Element): boolean {
  return (
    element.scrollHeight > element.clientHeight && /auto|scroll/.test(getComputedStyle(element).overflowY)
  );
}

/** False inside a nested scroller, such as a comment sheet, which must keep its gestures. */
function isPagerSurface(target: EventTarget | null, pagerSelector: string): boolean {
  if (!(target instanceof Element) || !target.closest(pagerSelector)) {
    return false;
  }
  return (
    target.matches(pagerSelector) ||
    (!canScrollVertically(target) && isPagerSurface(target.parentElement, pagerSelector))
  );
}

function getPoint(event: Event): { clientX: number; clientY: number } | undefined {
  return event instanceof MouseEvent ? event : (event as TouchEvent).changedTouches?.[0];
}

/** Keeps vertical swipes on a pager from the site's handlers. Taps and horizontal drags, such as seeking, pass. */
export function blockVerticalSwipes(pagerSelector: string, signal: AbortSignal): void {
  let startPoint: ReturnType<typeof getPoint>;
  const addListeners = (types: string[], listener: (event: Event) => void): void =>
    types.forEach(type => window.addEventListener(type, listener, { capture: true, passive: true, signal }));

  addListeners(START_EVENTS, event => {
    startPoint = isPagerSurface(event.target, pagerSelector) ? getPoint(event) : undefined;
  });
  addListeners(GESTURE_EVENTS, event => {
    const point = getPoint(event);
    if (startPoint && point) {
      const horizontalDistance = Math.abs(point.clientX - startPoint.clientX);
      if (Math.abs(point.clientY - startPoint.clientY) > Math.max(horizontalDistance, TAP_TOLERANCE_PX)) {
        event.stopImmediatePropagation();
      }
    }
  });
  addListeners(['wheel'], event => {
    if (isPagerSurface(event.target, pagerSelector)) {
      event.stopImmediatePropagation();
    }
  });
}
