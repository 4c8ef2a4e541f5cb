export interface Purchase {
  /** Names one subscription, and stays the same when it renews. */
  purchaseId: string;
  productId: string;
  /** Milliseconds since 1970. In the past once the subscription has lapsed or been refunded. */
  expiresAt: number;
}

export interface PurchaseCheck {
  /** The present state of the purchase behind a proof, or null for a false one. Throws if the store is away. */
  verify(proof: string): Promise<Purchase | null>;
}
