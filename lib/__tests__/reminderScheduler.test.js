import * as fc from 'fast-check';

import { createFakeReminder } from '@/dev/fakeReminder';
import { createReminderScheduler } from '@/lib/reminderScheduler';
import { assertProperty } from '@/test/assertProperty';

function createSettings() {
	let values = { reminderEnabled: false, reminderTime: '20:00' };
	return { get: () => values, update: (fields) => (values = { ...values, ...fields }) };
}

const changeArbitrary = fc.oneof(
	fc.tuple(fc.constant('setEnabled'), fc.boolean()),
	fc.tuple(fc.constant('setTime'), fc.constantFrom('00:00', '07:30', '21:00')),
	fc.tuple(fc.constant('synchronizeReminder')),
);

test('rapid changes end with the last settings applied, however the calls interleave', () =>
	assertProperty(
		fc.asyncProperty(fc.scheduler(), fc.array(changeArbitrary), async (tasks, changes) => {
			const reminder = createFakeReminder();
			const delayCall =
				(name) =>
				(...callArguments) =>
					tasks.schedule(Promise.resolve()).then(() => reminder[name](...callArguments));
			const methodNames = ['requestPermission', 'hasPermission', 'schedule', 'cancel'];
			const settings = createSettings();
			const scheduler = createReminderScheduler({
				reminder: Object.fromEntries(methodNames.map((name) => [name, delayCall(name)])),
				settings,
			});

			const results = changes.map(([name, value]) =>
				tasks.schedule(Promise.resolve()).then(() => scheduler[name](value)),
			);
			await tasks.waitFor(Promise.all(results));

			const { reminderEnabled, reminderTime } = settings.get();
			const scheduledTimes = reminder.scheduledReminders.map(({ time }) => time);
			expect(scheduledTimes).toEqual(reminderEnabled ? [reminderTime] : []);
		}),
	));

test('a foreground during the permission prompt does not turn the reminder off', async () => {
	const reminder = createFakeReminder({ permissionAnswer: 'denied' });
	let answerPrompt;
	const answer = new Promise((resolve) => (answerPrompt = resolve));
	const scheduler = createReminderScheduler({
		reminder: { ...reminder, requestPermission: () => answer },
		settings: createSettings(),
	});
	scheduler.setEnabled(true);
	const synchronization = scheduler.synchronizeReminder();
	await new Promise((resolve) => setTimeout(resolve));

	reminder.setPermissionAnswer('granted');
	answerPrompt(true);
	await synchronization;
	expect(reminder.scheduledReminders).toHaveLength(1);
});
