import type { Entitlement, PlanProduct, PurchaseResult, RestoreResult } from '../types/plan';
import type { Unsubscribe } from '../types/subscription';

/** App Store billing. Every method rejects when the store fails or is unreachable. */
export interface PlanService {
  /** An empty list means that the offer is unavailable. */
  loadOffer(): Promise<PlanProduct[]>;
  buy(productId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  currentEntitlement(): Promise<Entitlement>;
  showManageSubscriptions(): Promise<void>;
  /** Calls `listener` after a renewal, a refund or the approval of a pending purchase. */
  subscribeToTransactions(listener: () => void): Unsubscribe;
}
