import { z } from 'zod';

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.macrocycle.mobile';

/** The subscription product ids, the same in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  monthly: 'macrocycle_pro_monthly',
  yearly: 'macrocycle_pro_yearly',
} as const;

const MAX_RECEIPT_TOKEN_LENGTH = 16_000;

export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple: the signed transaction (JWS). Google: the purchase token. */
  token: z.string().min(1).max(MAX_RECEIPT_TOKEN_LENGTH),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Returns whether `productId` is one of `PRODUCT_IDS`. */
export function isProProductId(productId: string | null | undefined): boolean {
  return Object.values(PRODUCT_IDS).some((proProductId) => proProductId === productId);
}
