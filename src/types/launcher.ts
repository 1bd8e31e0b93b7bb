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

export type Alignment = 'left' | 'center' | 'right';

export interface Design {
  id: string;
  name: string;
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
  entryIds: string[];
  updatedAt: number;
}

export type LauncherRouteParams = {
  LauncherEditor: { designId?: string } | undefined;
  DesignEditor: { designId?: string } | undefined;
  Designs: undefined;
  /** The pause before an entry opens. */
  EntryPause: { entryId: string };
};
