import { requireNativeModule } from 'expo';
import type { PlanService } from '../PlanService';
import { subscribeToNativeEvent, type NativeEventSource } from './subscribeToNativeEvent';

/** Each string result is JSON. */
interface PlanModule extends NativeEventSource<'onTransaction'> {
  loadOffer(): Promise<string>;
  buy(productId: string): Promise<string>;
  restore(): Promise<string>;
  currentEntitlement(): Promise<string>;
  showManageSubscriptions(): Promise<void>;
}

const planModule = requireNativeModule<PlanModule>('QuietlinePlan');

export const plan: PlanService = {
  loadOffer: async () => JSON.parse(await planModule.loadOffer()),
  buy: async productId => JSON.parse(await planModule.buy(productId)),
  restore: async () => JSON.parse(await planModule.restore()),
  currentEntitlement: async () => JSON.parse(await planModule.currentEntitlement()),
  showManageSubscriptions: () => planModule.showManageSubscriptions(),
  subscribeToTransactions: listener => subscribeToNativeEvent(planModule, 'onTransaction', listener),
};
