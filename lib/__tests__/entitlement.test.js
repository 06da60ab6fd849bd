import { isEntitlementValid } from '@/lib/entitlement';

const CACHE = { active: true, expiresAt: '2027-01-10T12:00:00.000Z' };

test.each([
	['2027-01-10T11:00:00.000Z', true],
	['2027-01-13T12:00:00.000Z', true],
	['2027-01-13T12:00:00.001Z', false],
])('at %s, validity is %s', (now, isExpectedValid) => {
	expect(isEntitlementValid(CACHE, new Date(now))).toBe(isExpectedValid);
});

test.each([null, { ...CACHE, active: false }, { ...CACHE, expiresAt: null }])(
	'the cache %j is never valid',
	(entitlementCache) => {
		expect(isEntitlementValid(entitlementCache, new Date('2027-01-01'))).toBe(false);
	},
);
