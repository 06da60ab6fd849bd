import StackScreen from '@/components/layout/StackScreen';
import AppLockSettings from '@/components/lock/AppLockSettings';
import AboutSettings from '@/components/settings/AboutSettings';
import AppearanceSettings from '@/components/settings/AppearanceSettings';
import DeleteAllDataSettings from '@/components/settings/DeleteAllDataSettings';
import ReminderSettings from '@/components/settings/ReminderSettings';
import StageSettings from '@/components/settings/StageSettings';
import SubscriptionSettings from '@/components/subscription/SubscriptionSettings';
import { SectionTitle } from '@/components/ui/section-title';

export default function SettingsScreen() {
	return (
		<StackScreen title="Settings">
			<ReminderSettings />
			<StageSettings />
			<SectionTitle title="Appearance" />
			<AppearanceSettings />
			<SectionTitle title="Your data" />
			<AppLockSettings />
			<DeleteAllDataSettings />
			<SectionTitle title="Subscription" />
			<SubscriptionSettings />
			<SectionTitle title="About" />
			<AboutSettings />
		</StackScreen>
	);
}
