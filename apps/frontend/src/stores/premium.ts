import type { PlanReply } from '@desktide/shared/schemas/billing';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { postProof } from '../api/billing';
import { localValue } from '../db/local';
import type { Billing, Entitlement, Product } from '../platform/billing';
import { Failure, failureCode, type FailureCode } from '../platform/failure';
import { createSchedule, type Schedule } from '../sync/schedule';
import type { Base } from './base';

/** The account's entitlement as the server last reported it. */
export type Plan = PlanReply;

export type PurchaseOutcome = 'active' | 'cancelled' | 'expired' | 'nothingToRestore';

export interface Premium {
  plan: StoreApi<Plan>;
  /** Loads the cached plan, then refreshes it now, on reconnect and on each return to the foreground. */
  startRefreshing(): void;
  /** Posts the store's current proof, if there is one, and caches the server's reply. */
  refreshPlan(): Promise<void>;
  /** Compares the cached plan with the clock. Needs no network. */
  isActive(): Promise<boolean>;
  getProducts(): Promise<Product[]>;
  purchaseProduct(productId: string): Promise<PurchaseOutcome>;
  restorePurchase(): Promise<PurchaseOutcome>;
  openSubscriptionPage(): Promise<unknown>;
}

const FREE_PLAN: Plan = { premiumUntil: null, productId: null };

/** Posting the same proof again cannot change these results. */
const FINAL_PROOF_FAILURES: FailureCode[] = ['purchase_refused', 'purchase_in_use', 'billing_unavailable'];

export function isPlanActive({ premiumUntil }: Plan, now: number): boolean {
  return premiumUntil !== null && premiumUntil > now;
}

/** How much cheaper a yearly `product` is than twelve monthly payments, rounded down. Otherwise 0. */
export function getSavingPercent(product: Product, products: Product[]): number {
  const monthly = products.find(({ period }) => period === 'month');
  if (product.period !== 'year' || !monthly) return 0;
  const twelveMonthPrice = 12 * monthly.price;
  return Math.max(0, Math.floor((100 * (twelveMonthPrice - product.price)) / twelveMonthPrice));
}

export function createPremium({ services, database, api, closing }: Base): Premium {
  const plan = createStore<Plan>(() => FREE_PLAN);
  // Each account has its own database, so the cache cannot leak to another account.
  const cache = localValue<Plan>(database, 'plan');
  // Serialises updates, so that a slow refresh cannot overwrite the result of a later purchase.
  const runExclusive = pLimit(1);
  let cacheLoad: Promise<void> | undefined;
  let schedule: Schedule | undefined;

  function loadCache(): Promise<void> {
    // If the read fails, the plan stays free until the next refresh.
    cacheLoad ??= cache.get().then(
      (cached) => plan.setState(cached ?? FREE_PLAN),
      () => {},
    );
    return cacheLoad;
  }

  async function isActive(): Promise<boolean> {
    await loadCache();
    return isPlanActive(plan.getState(), services.now());
  }

  function submitProof(proof: string | null): Promise<void> {
    return runExclusive(async () => {
      await loadCache();
      const reply = await postProof(api, proof);
      plan.setState(reply);
      await cache.set(reply);
    });
  }

  async function refreshPlan(): Promise<void> {
    // The account may be Premium through another device, whatever this device's store says.
    const entitlement = await services.billing?.getEntitlement().catch(() => null);
    if (!entitlement) return submitProof(null);
    try {
      await submitProof(entitlement.proof);
    } catch (error) {
      await submitProof(null);
      if (!FINAL_PROOF_FAILURES.includes(failureCode(error))) throw error;
    }
  }

  async function callBilling<T>(call: (billing: Billing) => Promise<T>, code: FailureCode): Promise<T> {
    if (!services.billing) throw new Failure('billing_unavailable');
    if (!services.online.get()) throw new Failure('offline');
    try {
      return await call(services.billing);
    } catch {
      throw new Failure(code);
    }
  }

  async function activateEntitlement({ proof }: Entitlement): Promise<PurchaseOutcome> {
    try {
      await submitProof(proof);
    } catch (error) {
      if (FINAL_PROOF_FAILURES.includes(failureCode(error))) throw error;
      // The user has paid. The schedule retries the proof with backoff.
      schedule?.wake();
      throw new Failure('purchase_unconfirmed');
    }
    return (await isActive()) ? 'active' : 'expired';
  }

  return {
    plan,
    isActive,
    refreshPlan,
    startRefreshing() {
      void loadCache();
      schedule ??= createSchedule(services, closing, refreshPlan);
      schedule.wake();
    },
    async getProducts() {
      const products = await callBilling((billing) => billing.getProducts(), 'store_unreachable');
      if (products.length === 0) throw new Failure('store_unreachable');
      return products;
    },
    async purchaseProduct(productId) {
      const entitlement = await callBilling((billing) => billing.purchase(productId), 'purchase_failed');
      return entitlement ? activateEntitlement(entitlement) : 'cancelled';
    },
    async restorePurchase() {
      const entitlement = await callBilling((billing) => billing.restore(), 'store_unreachable');
      if (entitlement) return activateEntitlement(entitlement);
      await submitProof(null);
      return (await isActive()) ? 'active' : 'nothingToRestore';
    },
    openSubscriptionPage: () => callBilling((billing) => billing.openSubscriptionPage(), 'store_unreachable'),
  };
}
