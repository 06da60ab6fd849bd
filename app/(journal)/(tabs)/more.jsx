import TabScreen from '@/components/layout/TabScreen';
import JournalSizeCard from '@/components/more/JournalSizeCard';
import PreferenceLinks from '@/components/more/PreferenceLinks';
import RecordLinks from '@/components/more/RecordLinks';
import { Text } from '@/components/ui/text';

export default function MoreScreen() {
	return (
		<TabScreen title="More">
			<JournalSizeCard />
			<RecordLinks />
			<PreferenceLinks />
			<Text variant="caption" tone="muted" className="px-6 text-center">
				Evenday is a wellness journal. It doesn’t diagnose or replace medical advice.
			</Text>
		</TabScreen>
	);
}
