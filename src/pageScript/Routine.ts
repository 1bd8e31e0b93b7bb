import type { FilterKey } from '../types/filters';

export interface RoutineContext {
  filterKey: FilterKey;
  selector: string;
  sheet: CSSStyleSheet;
  /** Where the health check looks for the pack's selectors. */
  healthRoots: Set<ParentNode>;
  /** Keeps hidden media under `root` paused. */
  watchMedia(root: ShadowRoot): void;
  /** Aborts on navigation and on a new injection. The routine must then undo its changes. */
  signal: AbortSignal;
}

/** Receives the whole document first, then the added subtrees after each change of the DOM. */
export type ElementListener = (addedElements: Element[]) => void;

export type Routine = (context: RoutineContext) => ElementListener | void;
