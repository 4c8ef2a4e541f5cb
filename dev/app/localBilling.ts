import type { Billing, Entitlement, Product } from '@desktide/frontend/platform/billing';
import type { Services } from '@desktide/frontend/platform/services';
import { localProof } from '../server/localPurchases';

/**
 * The vault key (`localStorage` in a browser) that selects a failure mode: with `cancelled` the user cancels
 * each purchase, with `failed` the payment is declined, and with `expired` the subscription has lapsed.
 */
export const BILLING_MODE_KEY = 'desktide.dev.billingMode';
const SUBSCRIPTION_KEY = 'desktide.dev.subscription';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAYS = { month: 30, year: 365 };

const USD_PRODUCTS: Product[] = [
  { id: 'yearly', period: 'year', price: 39.99, displayPrice: '$39.99' },
  { id: 'monthly', period: 'month', price: 4.99, displayPrice: '$4.99' },
];

const VND_PRODUCTS: Product[] = [
  { id: 'yearly', period: 'year', price: 599_000, displayPrice: '599.000đ' },
  { id: 'monthly', period: 'month', price: 79_000, displayPrice: '79.000đ' },
];

type Subscription = Parameters<typeof localProof>[0];

/** A store that charges nothing. Like a real store account, its subscription outlives a Desktide sign-out. */
export function createLocalBilling(services: Services): Billing {
  const { vault, now } = services;
  const products = services.languages[0] === 'vi' ? VND_PRODUCTS : USD_PRODUCTS;

  async function getEntitlement(): Promise<Entitlement | null> {
    const stored = await vault.get(SUBSCRIPTION_KEY);
    if (stored === null) return null;
    const subscription = JSON.parse(stored) as Subscription;
    const isExpired = (await vault.get(BILLING_MODE_KEY)) === 'expired';
    const expiresAt = isExpired ? now() - DAY_MS : subscription.expiresAt;
    return {
      active: expiresAt > now(),
      productId: subscription.productId,
      expiresAt,
      proof: localProof({ ...subscription, expiresAt }),
    };
  }

  return {
    getProducts: async () => products,
    getEntitlement,
    restore: getEntitlement,
    async purchase(productId) {
      const product = products.find(({ id }) => id === productId);
      if (!product) throw new Error(`Unknown productId "${productId}"`);
      const mode = await vault.get(BILLING_MODE_KEY);
      if (mode === 'cancelled') return null;
      if (mode === 'failed') throw new Error(`Purchase declined because ${BILLING_MODE_KEY} is "failed"`);
      const expiresAt = now() + PERIOD_DAYS[product.period] * DAY_MS;
      const subscription: Subscription = { purchaseId: services.newId(), productId, expiresAt };
      await vault.set(SUBSCRIPTION_KEY, JSON.stringify(subscription));
      return getEntitlement();
    },
    // There is no store page to open, so the terms page stands in for it.
    openSubscriptionPage: () => services.openPage(`${services.serverUrl}/terms`),
  };
}
