import { createFakeBilling } from '@/dev/fakeBilling';
import { queryTodayHeading } from '@/test/billingSetup';
import { completeOnboarding } from '@/test/onboardingSteps';
import { renderApp } from '@/test/renderApp';
import { pressControl } from '@/test/userActions';

test('on a fresh install that holds a subscription, Restore opens Today', async () => {
	const billing = createFakeBilling({ subscription: 'restorable' });
	await renderApp({ isOnboarded: false, services: { billing } });
	await completeOnboarding();

	await pressControl('Restore');

	expect(queryTodayHeading()).toBeOnTheScreen();
});
