import type { Alignment } from './launcher';
import type { AppRoute } from './routes';

export type WidgetSize = 'small' | 'medium' | 'large';

export interface OpenUrlAction {
  type: 'openUrl';
  url: string;
  /** Makes an https link fail when its app is missing, instead of opening Safari. */
  universalLinksOnly: boolean;
}

/** Swift reads only `type` of an `openRoute` action and leaves the route to JavaScript. */
export type LaunchAction = OpenUrlAction | { type: 'openRoute'; route: AppRoute };

/**
 * Geometry in points for a widget of `width` × `height`; SwiftUI scales it to the real size.
 * The date line and the rows form one stack, centred vertically. A row is `rowHeight` high, its share of
 * the spacing included, so that rows are contiguous tap targets.
 */
export interface WidgetLayout {
  width: number;
  height: number;
  horizontalPadding: number;
  fontSize: number;
  rowHeight: number;
  visibleRowCount: number;
  /** Null when the design has no date line. The line reads like "Wednesday 20 January", at 60% opacity. */
  dateLine: { fontSize: number; height: number } | null;
}

export type WidgetFont =
  | { type: 'system'; design: 'default' | 'serif' | 'rounded' | 'monospaced'; weight: 'light' | 'regular' }
  | { type: 'bundled'; postScriptName: string };

export interface WidgetDesign {
  id: string;
  name: string;
  font: WidgetFont;
  alignment: Alignment;
  textColor: string;
  backgroundColor: string;
  /** In display order. */
  entryIds: string[];
  layouts: Record<WidgetSize, WidgetLayout>;
}

/** The content of `launcher.json` in the App Group. */
export interface LauncherFile {
  version: 1;
  entries: { id: string; label: string; action: LaunchAction }[];
  designs: WidgetDesign[];
}

/** What the scene delegate did with the latest `quietline://launch/<entryId>` link. */
export interface LaunchResult {
  entryId: string;
  status: 'opened' | 'failed' | 'routeRequested' | 'unknownEntry';
}
