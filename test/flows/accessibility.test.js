import { isHiddenFromAccessibility, screen } from 'expo-router/testing-library';

import { createSampleJournal } from '@/dev/createSampleJournal';
import { renderPaywall } from '@/test/billingSetup';
import { renderApp, TODAY, YESTERDAY } from '@/test/renderApp';
import { listRoutePatterns } from '@/test/routeFiles';
import { advanceTime, pressControl } from '@/test/userActions';

const JOURNAL = createSampleJournal({ today: TODAY, dayCount: 183 });
const STATE_PROPS = { switch: 'checked', checkbox: 'checked', radio: 'checked', tab: 'selected' };

async function openRoute(pattern) {
	const initialUrl = pattern
		.replace('[date]', YESTERDAY)
		.replace('[id]', JOURNAL.timelineEvents[0].id);
	if (pattern === '/paywall') {
		await renderPaywall();
	} else if (pattern.startsWith('/onboarding')) {
		await renderApp({ ...JOURNAL, initialUrl, settings: { onboardedAt: null } });
	} else {
		await renderApp({ ...JOURNAL, initialUrl });
	}
	await advanceTime(100);
	expect(screen).toHavePathname(initialUrl);
}

/** @returns {object[]} The props of every native view that responds to a press or takes text. */
function listControls() {
	return screen.root
		.findAll(
			({ type, props }) => typeof type === 'string' && (type === 'TextInput' || !!props.onClick),
		)
		.filter((element) => !isHiddenFromAccessibility(element))
		.map(({ type, props }) => ({
			role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
			label: props['aria-label'] ?? props.accessibilityLabel,
			state: props.accessibilityState,
		}));
}

function isIncomplete({ role, label, state }) {
	return !role || !label || (role in STATE_PROPS && state[STATE_PROPS[role]] === undefined);
}

describe.each(listRoutePatterns('app'))('%s', (pattern) => {
	test('gives every control a role, a label and its state', async () => {
		await openRoute(pattern);
		expect(listControls()).not.toEqual([]);
		expect(listControls().filter(isIncomplete)).toEqual([]);
	});

	test('marks a heading', async () => {
		await openRoute(pattern);
		expect(screen.getAllByRole('heading')).not.toEqual([]);
	});
});

test.each([
	['/more/symptoms', 'Add a symptom', 'Add a symptom'],
	[`/day/${YESTERDAY}`, 'Clear day', 'Clear this day?'],
])(
	'on %s, "%s" moves the screen reader to the new title',
	async (initialUrl, buttonName, title) => {
		const { screenReader } = await renderApp({ ...JOURNAL, initialUrl });
		await pressControl(buttonName);
		await advanceTime(1000);
		expect(screenReader.focusedViews.map((view) => view.props.children)).toEqual([title]);
	},
);

test('an open dialog is all that a screen reader can reach', async () => {
	await openRoute('/day/[date]');
	await pressControl('Clear day');
	expect(listControls().map(({ label }) => label)).toEqual(['Clear day', 'Keep it']);
});
