import { addDays } from './dates';
import { formatCount } from './text';
import { MONTHS_PER_YEAR } from './years';

const PLAN_NAMES = { annual: 'Annual', monthly: 'Monthly', trial: 'Free trial' };
const BILLING_PERIODS = { annual: 'year', monthly: 'month' };

/**
 * @typedef {object} Offer
 * @property {'monthly' | 'annual'} planId
 * @property {string} displayPrice As the store formats it.
 * @property {number} price
 * @property {string} currencyCode
 * @property {number | null} trialDays Null if the user is not eligible for a trial.
 */

/** @param {'monthly' | 'annual' | 'trial'} plan */
export function getPlanName(plan) {
	return PLAN_NAMES[plan];
}

/** @returns {string} For example `$39.99 a year`. */
export function formatBilledPrice({ planId, displayPrice }) {
	return `${displayPrice} a ${BILLING_PERIODS[planId]}`;
}

/** @returns {string} For example `Annual plan, first 7 days free`. */
export function describePlan({ planId, trialDays }) {
	const name = `${getPlanName(planId)} plan`;
	return trialDays ? `${name}, first ${formatCount(trialDays, 'day')} free` : name;
}

/**
 * @param {Offer} annualOffer
 * @param {Offer} monthlyOffer
 * @returns {number | null} The saving over twelve monthly payments, rounded down so that it is
 * never overstated. Null if there is none, or if the currencies differ.
 */
export function getAnnualSavingPercent(annualOffer, monthlyOffer) {
	if (annualOffer.currencyCode !== monthlyOffer.currencyCode) return null;
	const exactPercent = 100 - (100 * annualOffer.price) / (MONTHS_PER_YEAR * monthlyOffer.price);
	// `toFixed` removes the floating-point error that would turn an exact 50 into 49.
	const percent = Math.floor(Number(exactPercent.toFixed(6)));
	return percent > 0 ? percent : null;
}

/** @param {Offer} offer */
export function getPurchaseLabel(offer) {
	if (offer.trialDays) return `Start ${offer.trialDays}-day free trial`;
	return `Subscribe for ${formatBilledPrice(offer)}`;
}

/**
 * @param {Offer} offer
 * @param {{ today: string, formatDate: (date: string) => string }} options
 * @returns {string} When billing starts, what it costs, that it renews and how to cancel.
 */
export function describeBillingTerms(offer, { today, formatDate }) {
	const price = formatBilledPrice(offer);
	const firstPayment = offer.trialDays
		? `Free until ${formatDate(addDays(today, offer.trialDays))}, then ${price}.`
		: `${price}, starting today.`;
	return `${firstPayment} Renews automatically until you cancel in your store account. A subscription is required to use Evenday.`;
}
