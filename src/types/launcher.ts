export type EntryTargetType = 'catalogApp' | 'customScheme' | 'shortcut';

export interface LauncherEntry {
  id: string;
  label: string;
  targetType: EntryTargetType;
  /** The catalogue app's id, the URL or the shortcut's name, depending on `targetType`. */
  target: string;
  position: number;
  needsSetup: boolean;
  /** Length of the pause before opening; 0 is no pause. */
  launchDelaySeconds: number;
  createdAt: number;
}

export type CustomTargetType = Exclude<EntryTargetType, 'catalogApp'>;

export type EntryTarget = Pick<LauncherEntry, 'targetType' | 'target'>;

/** An entry that is not stored yet. */
export type EntryDraft = EntryTarget & Pick<LauncherEntry, 'label' | 'needsSetup'>;

export type Alignment = 'left' | 'center' | 'right';

export interface DesignStyle {
  /** A key of `LAUNCHER_FONTS`. */
  fontName: string;
  fontSize: number;
  spacing: number;
  alignment: Alignment;
  /** `#rrggbb`. */
  textColor: string;
  /** `#rrggbb`. */
  backgroundColor: string;
  showsDate: boolean;
}

export type Palette = Pick<DesignStyle, 'textColor' | 'backgroundColor'>;

export interface DesignDraft extends DesignStyle {
  name: string;
  /** Which entries the design shows. Their order is always that of `position`. */
  entryIds: string[];
}

export interface Design extends DesignDraft {
  id: string;
  updatedAt: number;
}

export interface LauncherData {
  /** Sorted by `position`. */
  entries: LauncherEntry[];
  /** Oldest first. */
  designs: Design[];
}

export interface CatalogApp {
  /** Stored in entries, so it never changes. */
  id: string;
  name: string;
  /** Null for Quietline's own screens, and for apps that only a shortcut can open. */
  url: string | null;
  aliases?: string[];
}

export type LauncherRouteParams = {
  LauncherEditor: { designId?: string } | undefined;
  Catalog: { designId: string };
  /** Without `designId` it edits the design shown on Home; `isNew` starts a new design from that one. */
  DesignEditor: { designId?: string; isNew?: boolean } | undefined;
  Designs: undefined;
  /** The pause before an entry opens. */
  EntryPause: { entryId: string };
};
