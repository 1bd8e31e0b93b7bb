import { DAY_MS } from '../src/constants/time';
import type { PlanService } from '../src/services/PlanService';
import type { Entitlement, PlanProduct } from '../src/types/plan';
import { createEmitter } from '../test/fakes/createEmitter';
import type { FakeClock } from '../test/fakes/FakeClock';
import { createStoredState, type FakeStorage } from '../test/fakes/FakeStorage';

export const YEARLY_PRODUCT: PlanProduct = {
  id: 'app.quietline.plan.yearly',
  period: 'year',
  displayPrice: '$19.99',
};
export const MONTHLY_PRODUCT: PlanProduct = {
  id: 'app.quietline.plan.monthly',
  period: 'month',
  displayPrice: '$2.99',
};

const PRODUCTS = [YEARLY_PRODUCT, MONTHLY_PRODUCT];
const PERIOD_DURATIONS_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };

export type FakePlanState = 'free' | 'active' | 'expired' | 'failing';

interface Subscription {
  expiresAt: number;
  durationMs: number;
  willRenew: boolean;
  isRefunded: boolean;
}

export interface FakePlanOptions {
  purchaseOutcome: 'success' | 'pending' | 'cancelled' | 'failure';
  /** `found` finds a purchase made on another device; `current` reports only what this fake already holds. */
  restoreOutcome: 'current' | 'found' | 'cancelled' | 'failure';
  isOfferAvailable: boolean;
  /** Reports no transaction even for a subscriber, as StoreKit sometimes does. */
  returnsEmptyEntitlement: boolean;
  /** Every call rejects. */
  isFailing: boolean;
  responseDelayMs: number;
}

export interface FakePlanService extends PlanService {
  /** `active` starts a renewing monthly plan. `failing` keeps the subscription; the others end the failure. */
  setState(state: FakePlanState): void;
  getState(): FakePlanState;
  setOptions(options: Partial<FakePlanOptions>): void;
  getOptions(): FakePlanOptions;
  /** The plan never renews by itself: it lapses at `expiresAt` unless `renew` is called. */
  setSubscription(subscription: { expiresAt: number; willRenew: boolean }): void;
  approvePendingPurchase(): void;
  renew(): void;
  cancelRenewal(): void;
  refund(): void;
  getCallCount(methodName: keyof PlanService): number;
}

export function createFakePlanService(storage: FakeStorage, clock: FakeClock): FakePlanService {
  const options = createStoredState<FakePlanOptions>(storage, 'plan.options', {
    purchaseOutcome: 'success',
    restoreOutcome: 'current',
    isOfferAvailable: true,
    returnsEmptyEntitlement: false,
    isFailing: false,
    responseDelayMs: 0,
  });
  const account = createStoredState(storage, 'plan.account', {
    subscription: null as Subscription | null,
    pendingProduct: null as PlanProduct | null,
  });
  const transactions = createEmitter();
  const callCounts = new Map<keyof PlanService, number>();

  function createSubscription({ period }: PlanProduct): Subscription {
    const durationMs = PERIOD_DURATIONS_MS[period];
    return { expiresAt: clock.now() + durationMs, durationMs, willRenew: true, isRefunded: false };
  }

  function emitTransaction(subscription: Subscription | null): void {
    account.update({ subscription, pendingProduct: null });
    transactions.emit();
  }

  function updateSubscription(getChanges: (subscription: Subscription) => Partial<Subscription>): void {
    const { subscription } = account.get();
    if (subscription) {
      emitTransaction({ ...subscription, ...getChanges(subscription) });
    }
  }

  function getEntitlement(): Entitlement {
    const { subscription } = account.get();
    if (!subscription || options.get().returnsEmptyEntitlement) {
      return { active: false };
    }
    const { expiresAt, willRenew, isRefunded } = subscription;
    if (isRefunded) {
      return { active: false, revoked: true };
    }
    return clock.now() < expiresAt ? { active: true, expiresAt, willRenew } : { active: false, expiresAt };
  }

  async function contactStore(methodName: keyof PlanService, shouldFail = false): Promise<void> {
    callCounts.set(methodName, (callCounts.get(methodName) ?? 0) + 1);
    const { responseDelayMs, isFailing } = options.get();
    if (responseDelayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, responseDelayMs));
    }
    if (isFailing || shouldFail) {
      throw new Error(`${methodName} failed: the App Store is unreachable`);
    }
  }

  return {
    async loadOffer() {
      await contactStore('loadOffer');
      return options.get().isOfferAvailable ? PRODUCTS : [];
    },
    async buy(productId) {
      const { purchaseOutcome } = options.get();
      await contactStore('buy', purchaseOutcome === 'failure');
      const product = PRODUCTS.find(candidate => candidate.id === productId);
      if (!product) {
        throw new Error(`productId must identify a plan product, received ${productId}`);
      }
      if (purchaseOutcome === 'pending') {
        account.update({ pendingProduct: product });
        return { status: 'pending' };
      }
      if (purchaseOutcome === 'cancelled') {
        return { status: 'cancelled' };
      }
      const subscription = createSubscription(product);
      account.update({ subscription });
      return {
        status: 'purchased',
        entitlement: { active: true, expiresAt: subscription.expiresAt, willRenew: true },
      };
    },
    async restore() {
      const { restoreOutcome } = options.get();
      await contactStore('restore', restoreOutcome === 'failure');
      if (restoreOutcome === 'found') {
        account.update({ subscription: createSubscription(YEARLY_PRODUCT) });
      }
      return restoreOutcome === 'cancelled'
        ? { status: 'cancelled' }
        : { status: 'synced', entitlement: getEntitlement() };
    },
    async currentEntitlement() {
      await contactStore('currentEntitlement');
      return getEntitlement();
    },
    showManageSubscriptions: () => contactStore('showManageSubscriptions'),
    subscribeToTransactions: transactions.subscribe,

    setState(state) {
      options.update({ isFailing: state === 'failing' });
      const active = createSubscription(MONTHLY_PRODUCT);
      const expired = { ...active, expiresAt: clock.now() - DAY_MS, willRenew: false };
      emitTransaction({ free: null, active, expired, failing: account.get().subscription }[state]);
    },
    getState() {
      if (options.get().isFailing) {
        return 'failing';
      }
      if (getEntitlement().active) {
        return 'active';
      }
      return account.get().subscription ? 'expired' : 'free';
    },
    setOptions: options.update,
    getOptions: options.get,
    setSubscription: values => emitTransaction({ ...createSubscription(MONTHLY_PRODUCT), ...values }),
    approvePendingPurchase() {
      const { pendingProduct } = account.get();
      if (pendingProduct) {
        emitTransaction(createSubscription(pendingProduct));
      }
    },
    renew: () => updateSubscription(({ expiresAt, durationMs }) => ({ expiresAt: expiresAt + durationMs })),
    cancelRenewal: () => updateSubscription(() => ({ willRenew: false })),
    refund: () => updateSubscription(() => ({ isRefunded: true })),
    getCallCount: methodName => callCounts.get(methodName) ?? 0,
  };
}
