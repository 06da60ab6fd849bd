import * as Notifications from 'expo-notifications';

// Scheduling under a fixed identifier replaces the previous reminder.
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Android shows its permission prompt only once a channel exists. On iOS this does nothing. */
function createChannel() {
	return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: 'Daily reminder',
		importance: Notifications.AndroidImportance.DEFAULT,
	});
}

/** The ReminderService: one repeating local notification. */
export const reminder = {
	/** @returns {Promise<boolean>} Whether notifications are allowed, after asking if possible. */
	async requestPermission() {
		await createChannel();
		const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
		if (granted || !canAskAgain) return granted;
		return (await Notifications.requestPermissionsAsync()).granted;
	},

	/** @returns {Promise<boolean>} Whether notifications are allowed. Never prompts. */
	async hasPermission() {
		return (await Notifications.getPermissionsAsync()).granted;
	},

	/** @param {string} time Local time as `HH:mm`. */
	async schedule(time, text) {
		const [hour, minute] = time.split(':').map(Number);
		await createChannel();
		await Notifications.scheduleNotificationAsync({
			identifier: REMINDER_ID,
			content: { body: text },
			trigger: {
				type: Notifications.SchedulableTriggerInputTypes.DAILY,
				hour,
				minute,
				channelId: CHANNEL_ID,
			},
		});
	},

	cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

	/** Calls back for each tap, including the one that launched the app. @returns An unsubscribe. */
	onOpen(callback) {
		function handleResponse() {
			Notifications.clearLastNotificationResponse();
			callback();
		}
		if (Notifications.getLastNotificationResponse()) handleResponse();
		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
		return () => subscription.remove();
	},
};
