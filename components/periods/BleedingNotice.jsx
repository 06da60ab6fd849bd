import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { Notice } from '@/components/ui/notice';
import { useDateFormatter } from '@/context/DateProvider';
import { useBleedingNotice } from '@/hooks/useBleedingNotice';

const REASON_TEXTS = {
	gap: 'after a year or more with no period in your journal',
	stage: 'and your stage is set to menopause or postmenopause',
};

/**
 * The dismissible note about bleeding after twelve months without a period. It covers the run of
 * `periodDates` that contains `date` or, without `date`, the latest run that qualifies.
 */
export default function BleedingNotice({ periodDates, date }) {
	const { formatDate } = useDateFormatter();
	const notice = useBleedingNotice(periodDates, date);

	if (!notice) return null;
	return (
		<Notice
			icon={Stethoscope}
			title="Worth mentioning to a doctor"
			message={`You logged bleeding on ${formatDate(notice.run.startDate)}, ${REASON_TEXTS[notice.reason]}. This is usually not serious, but it’s worth having a doctor check, even if it happened once.`}
			action={{ label: 'Got it', onPress: notice.dismiss }}
		/>
	);
}
