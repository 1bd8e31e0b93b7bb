import { requireNativeModule } from 'expo';
import type { BootClockReading } from '../../types/time';

interface SystemModule {
  getFeedbackServerUrl(): string;
  readBootClock(): BootClockReading;
  shareWallpaper(color: string): Promise<void>;
  removeWebsiteData(domains: string[]): Promise<void>;
  removeAllWebsiteData(): Promise<void>;
}

export const systemModule = requireNativeModule<SystemModule>('QuietlineSystem');

/** The address that `ios/Quietline.xcconfig` sets for this build configuration. */
export function getFeedbackServerUrl(): string {
  return systemModule.getFeedbackServerUrl();
}
