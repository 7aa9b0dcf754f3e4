export const DAY_MS = 24 * 60 * 60 * 1000;

/** Days after `lastCheckedAt` for which a cached entitlement is honoured. */
export const ENTITLEMENT_VALIDITY_DAYS = 7;

/** Applies to store queries, never to the payment or sign-in sheet. */
export const STORE_QUERY_TIMEOUT_MS = 15_000;

/** Paywall order. The first plan is preselected. */
export const PLAN_IDS = ['annual', 'weekly'] as const;

/** Identical in App Store Connect, Play Console and `ios/OnceOver.storekit`. */
export const STORE_PRODUCT_IDS = {
  annual: 'app.onceover.premium.annual',
  weekly: 'app.onceover.premium.weekly',
} as const;

export const SUBSCRIPTION_MANAGEMENT_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
} as const;
