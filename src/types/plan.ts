export interface PlanProduct {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
}

export interface Entitlement {
  active: boolean;
  /** When `active` is false: the end of the last subscription. Absent when the store returned no transaction. */
  expiresAt?: number;
  willRenew?: boolean;
  /** The store reported a refund or revocation, as opposed to returning no transaction. */
  revoked?: boolean;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'pending' } | { status: 'cancelled' };

export type RestoreResult = { status: 'synced'; entitlement: Entitlement } | { status: 'cancelled' };
