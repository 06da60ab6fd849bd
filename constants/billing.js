export const PLAN_IDS = ['monthly', 'annual'];

/** The same ids are registered in App Store Connect and in the Play Console. */
export const PRODUCT_IDS = {
	monthly: 'app.evenday.journal.monthly',
	annual: 'app.evenday.journal.annual',
};

/** The longest that one billing period can be, so that an estimated expiry is never early. */
export const MAX_BILLING_PERIOD_DAYS = { monthly: 31, annual: 366 };

export const INACTIVE_ENTITLEMENT = Object.freeze({ active: false, plan: null, expiresAt: null });

export const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
export const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
