import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Scheduling under a fixed identifier replaces the previous reminder.
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** Android shows its permission prompt only once a channel exists. iOS has no channels. */
async function createChannel() {
	if (Platform.OS !== 'android') return;
	await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: 'Daily reminder',
		importance: Notifications.AndroidImportance.DEFAULT,
	});
}

/** An Android user can turn off this one channel and leave the app's permission granted. */
async function isChannelBlocked() {
	if (Platform.OS !== 'android') return false;
	const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
	return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission() {
	// On Android 13+, `granted` can stay true while notifications are disabled; `status` cannot.
	const { status } = await Notifications.getPermissionsAsync();
	return status === 'granted' && !(await isChannelBlocked());
}

/** The ReminderService: one repeating local notification. */
export const reminder = {
	/** @returns {Promise<boolean>} Whether notifications are allowed, after asking if possible. */
	async requestPermission() {
		await createChannel();
		const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
		if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
		return hasPermission();
	},

	/** @returns {Promise<boolean>} Whether notifications are allowed. Never prompts. */
	hasPermission,

	/** @param {string} time Local time as `HH:mm`. */
	async schedule(time, text) {
		const [hour, minute] = time.split(':').map(Number);
		await createChannel();
		await Notifications.scheduleNotificationAsync({
			identifier: REMINDER_ID,
			content: { body: text, sound: true },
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
