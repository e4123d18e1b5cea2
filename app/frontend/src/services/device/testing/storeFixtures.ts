import { PRODUCT_IDS } from '@macrocycle/core';

import type { StorePurchase } from '../../../../modules/store-billing';

export const APPLE_PURCHASE: StorePurchase = {
  store: 'apple',
  productId: PRODUCT_IDS.monthly,
  token: 'signed-transaction',
  expiresAtMs: Date.parse('2027-02-09T12:00:00Z'),
};

export const GOOGLE_PURCHASE: StorePurchase = {
  store: 'google',
  productId: PRODUCT_IDS.monthly,
  token: 'purchase-token',
  isPending: false,
  isAcknowledged: false,
};
