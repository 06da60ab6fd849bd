const ROUTE_PATTERNS = [
	'/',
	'/calendar',
	'/week',
	'/trends',
	'/more',
	'/more/appointment',
	'/more/events',
	'/more/events/[id]',
	'/more/factors',
	'/more/periods',
	'/more/settings',
	'/more/symptoms',
	'/day/[date]',
	'/relax',
	'/search',
	'/onboarding',
	'/onboarding/symptoms',
	'/onboarding/reminder',
	'/onboarding/disclaimer',
	'/paywall',
	'/disclaimer',
	'/terms',
	'/privacy',
];

const PURCHASE_RESULTS = ['purchased', 'cancelled', 'pending', 'suspended', 'failed'];

/** Every name that can reach `Telemetry.log`. An event has no other data. */
export const EVENT_NAMES = [
	...ROUTE_PATTERNS.map((pattern) => `screen_viewed:${pattern}`),
	'paywall_shown',
	...PURCHASE_RESULTS.map((result) => `purchase_result:${result}`),
];
