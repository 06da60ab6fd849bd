import * as fc from 'fast-check';

import { describeBillingTerms, getAnnualSavingPercent } from '@/lib/offers';
import { assertProperty } from '@/test/assertProperty';

const createOffer = (price, currencyCode = 'USD') => ({ price, currencyCode });

test.each([
	[39.99, 4.99, 33],
	[29.94, 4.99, 50],
	[59.88, 4.99, null],
	[70, 4.99, null],
	[39.99, 0, null],
])('%d a year against %d a month saves %s percent', (annualPrice, monthlyPrice, expected) => {
	expect(getAnnualSavingPercent(createOffer(annualPrice), createOffer(monthlyPrice))).toBe(
		expected,
	);
});

test('prices in different currencies have no saving', () => {
	expect(getAnnualSavingPercent(createOffer(39.99), createOffer(4.99, 'EUR'))).toBeNull();
});

test('the saving is never overstated', () => {
	const cents = fc.integer({ min: 1, max: 100000 });
	assertProperty(
		fc.property(cents, cents, (annualCents, monthlyCents) => {
			const percent = getAnnualSavingPercent(
				createOffer(annualCents / 100),
				createOffer(monthlyCents / 100),
			);
			const totalCents = 12 * monthlyCents;
			return percent === null || percent * totalCents <= 100 * (totalCents - annualCents);
		}),
	);
});

test.each([
	[7, 'Free until 2027-01-04, then €4,99 a month. Renews automatically until you cancel'],
	[null, '€4,99 a month, starting today. Renews automatically until you cancel'],
])('with trialDays %s, the terms say when billing starts', (trialDays, expectedText) => {
	const offer = { planId: 'monthly', displayPrice: '€4,99', trialDays };

	const terms = describeBillingTerms(offer, { today: '2026-12-28', formatDate: (date) => date });

	expect(terms).toContain(expectedText);
});
