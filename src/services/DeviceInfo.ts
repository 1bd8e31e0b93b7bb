export interface DeviceInfo {
  appVersion: string;
  buildNumber: string;
  deviceModel: string;
  systemVersion: string;
  /** The Dynamic Type multiplier; 1 is the default text size. */
  getFontScale(): number;
}
