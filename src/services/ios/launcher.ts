import { requireNativeModule } from 'expo';
import type { LaunchResult } from '../../types/launcherFile';
import type { LauncherService } from '../LauncherService';
import { type NativeEventSource, subscribeToNativeEvent } from './subscribeToNativeEvent';

interface LauncherModule extends NativeEventSource<'onLaunchResult'> {
  saveLauncherFile(json: string): Promise<void>;
  openUrl(url: string, universalLinksOnly: boolean): Promise<boolean>;
  consumeLaunchResult(): Promise<LaunchResult | null>;
}

const launcherModule = requireNativeModule<LauncherModule>('QuietlineLauncher');

export const launcher: LauncherService = {
  saveLauncherFile: file => launcherModule.saveLauncherFile(JSON.stringify(file)),
  openUrl: action => launcherModule.openUrl(action.url, action.universalLinksOnly),
  consumeLaunchResult: async () => (await launcherModule.consumeLaunchResult()) ?? null,
  subscribeToLaunchResults: listener => subscribeToNativeEvent(launcherModule, 'onLaunchResult', listener),
};
