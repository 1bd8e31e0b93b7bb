import { requireNativeModule } from 'expo';
import type { LaunchResult } from '../../types/launcherFile';
import type { LauncherService } from '../LauncherService';

interface LauncherModule {
  saveLauncherFile(json: string): Promise<void>;
  openUrl(url: string, universalLinksOnly: boolean): Promise<boolean>;
  consumeLaunchResult(): Promise<LaunchResult | null>;
  addListener(event: 'onLaunchResult', listener: () => void): { remove(): void };
}

const launcherModule = requireNativeModule<LauncherModule>('QuietlineLauncher');

export const launcher: LauncherService = {
  saveLauncherFile: file => launcherModule.saveLauncherFile(JSON.stringify(file)),
  openUrl: action => launcherModule.openUrl(action.url, action.universalLinksOnly),
  consumeLaunchResult: async () => (await launcherModule.consumeLaunchResult()) ?? null,
  subscribeToLaunchResults(listener) {
    const subscription = launcherModule.addListener('onLaunchResult', listener);
    return () => subscription.remove();
  },
};
