import Droplet from 'lucide-react-native/icons/droplet';
import Signpost from 'lucide-react-native/icons/signpost';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wind from 'lucide-react-native/icons/wind';

import { RowCard } from '@/components/ui/card';
import { useItemList } from '@/hooks/useItemList';
import { useLastPeriodDay } from '@/hooks/useLastPeriodDay';
import { formatCount, formatNumber } from '@/lib/text';

import LinkRow from './LinkRow';

function formatDaysAgo(dayCount) {
	if (dayCount === 0) return 'Today';
	if (dayCount === 1) return 'Yesterday';
	return `${formatCount(dayCount, 'day')} ago`;
}

export default function RecordLinks() {
	const { lastPeriodDay } = useLastPeriodDay();
	const eventCount = useItemList('timelineEvents').length;

	return (
		<RowCard>
			<LinkRow href="/more/appointment" icon={Stethoscope} title="Appointment summary" />
			<LinkRow
				href="/more/periods"
				icon={Droplet}
				title="Period log"
				value={lastPeriodDay && formatDaysAgo(lastPeriodDay.daysSince)}
			/>
			<LinkRow
				href="/more/events"
				icon={Signpost}
				title="Treatments and changes"
				value={eventCount > 0 ? formatNumber(eventCount) : null}
			/>
			<LinkRow href="/relax" icon={Wind} title="Relax" />
		</RowCard>
	);
}
