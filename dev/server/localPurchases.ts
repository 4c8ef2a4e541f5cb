import type { Purchase, PurchaseCheck } from '@desktide/backend/core/purchases';

/**
 * The proof that the app's local Billing returns. Give each subscription a `purchaseId` of its own, since one
 * belongs to one account, and keep it when the subscription renews or expires.
 */
export function localProof({ purchaseId, productId, expiresAt }: Purchase): string {
  return `local|${purchaseId}|${productId}|${expiresAt}`;
}

/** Takes a local proof at its word, so it must never reach a release. */
export const localPurchaseCheck: PurchaseCheck = {
  async verify(proof) {
    const [, purchaseId, productId, expiresAt] =
      /^local\|([\w.:-]{1,128})\|([\w.:-]{1,128})\|(\d{1,14})$/.exec(proof) ?? [];
    return purchaseId && productId ? { purchaseId, productId, expiresAt: Number(expiresAt) } : null;
  },
};
