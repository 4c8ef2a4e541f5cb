export interface Product {
  id: string;
  period: 'month' | 'year';
  /** The price of one period in the store's currency. Used only to compare products. */
  price: number;
  /** `price` as the store formats it, with its currency. */
  displayPrice: string;
}

/** The latest subscription of the store account that is signed in on this device. */
export interface Entitlement {
  active: boolean;
  productId: string;
  /** Unix time in milliseconds. */
  expiresAt: number | null;
  /** The store's signed transaction or purchase token. The server verifies it. */
  proof: string;
}

/** An app store's subscription API. Every method rejects when the store fails. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves with null when the user cancels. */
  purchase(productId: string): Promise<Entitlement | null>;
  /** May prompt for the store's sign-in. Resolves with null when there is no subscription. */
  restore(): Promise<Entitlement | null>;
  /** Never prompts. Resolves with null when there is no subscription. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Opens the store's page for changing or cancelling the subscription. */
  openSubscriptionPage(): Promise<unknown>;
}
