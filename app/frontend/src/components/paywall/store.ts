import { APPLICATION_ID, type Receipt } from '@macrocycle/core';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

const STORE: Receipt['store'] = Platform.OS === 'android' ? 'google' : 'apple';

const APPLE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions';

/** Returns the name of the platform's store, for use inside a sentence. */
export function useStoreName(): string {
  const { t } = useTranslation();
  return t(`paywall.stores.${STORE}`);
}

/** Google Play opens the page of `productId`, or without it the list of all subscriptions. */
export function getManagementUrl(productId: string | undefined): string {
  if (STORE === 'apple') return APPLE_MANAGEMENT_URL;
  if (!productId) return GOOGLE_MANAGEMENT_URL;
  return `${GOOGLE_MANAGEMENT_URL}?sku=${productId}&package=${APPLICATION_ID}`;
}
