import { requireNativeModule } from 'expo';
import type { ScreenTimeAuthStatus } from '../../types/screenTime';
import type { ScreenTimeService } from '../ScreenTimeService';
import { encodePolicyFile } from './encodePolicyFile';
import { subscribeToNativeEvent, type NativeEventSource } from './subscribeToNativeEvent';

interface ScreenTimeModule extends NativeEventSource<'onThreshold' | 'onExpiry'> {
  getAuthStatus(): Promise<ScreenTimeAuthStatus>;
  requestAuth(): Promise<ScreenTimeAuthStatus>;
  getInstallationId(): Promise<string>;
  pickSelection(selectionJson: string, title: string): Promise<string | null>;
  savePolicy(policyJson: string): Promise<void>;
  schedule(windowJson: string): Promise<void>;
  listWindows(): Promise<string[]>;
  cancelWindow(name: string): Promise<void>;
  unshield(token: string): Promise<void>;
  shield(token: string): Promise<void>;
  readEvents(): Promise<string>;
  clearRecords(): Promise<void>;
}

const screenTimeModule = requireNativeModule<ScreenTimeModule>('QuietlineScreenTime');

export const screenTime: ScreenTimeService = {
  getAuthStatus: () => screenTimeModule.getAuthStatus(),
  requestAuth: () => screenTimeModule.requestAuth(),
  getInstallationId: () => screenTimeModule.getInstallationId(),
  async pickSelection(initialSelection, title) {
    const selectionJson = await screenTimeModule.pickSelection(JSON.stringify(initialSelection), title);
    return selectionJson ? JSON.parse(selectionJson) : null;
  },
  savePolicy: policy => screenTimeModule.savePolicy(JSON.stringify(encodePolicyFile(policy))),
  schedule: window => screenTimeModule.schedule(JSON.stringify(window)),
  listWindows: () => screenTimeModule.listWindows(),
  cancelWindow: name => screenTimeModule.cancelWindow(name),
  unshield: token => screenTimeModule.unshield(token),
  shield: token => screenTimeModule.shield(token),
  readEvents: async () => JSON.parse(await screenTimeModule.readEvents()),
  clearRecords: () => screenTimeModule.clearRecords(),
  subscribeToThresholds: listener => subscribeToNativeEvent(screenTimeModule, 'onThreshold', listener),
  subscribeToExpiry: listener => subscribeToNativeEvent(screenTimeModule, 'onExpiry', listener),
};
