import { router } from 'expo-router';
import Sun from 'lucide-react-native/icons/sun';

import { getCatalogIcon } from '@/components/catalog/catalogIcons';
import { RowCard } from '@/components/ui/card';
import { PressableRow, Row } from '@/components/ui/row';
import { useDateFormatter } from '@/context/DateProvider';
import { formatItemLabel } from '@/lib/catalogItems';
import { formatMeanScore } from '@/lib/scores';
import { formatCount } from '@/lib/text';

function describeHighestSymptom({ meanScore, scoredDayCount }) {
	const dayCountText = formatCount(scoredDayCount, 'day');
	return `Scored highest · ${formatMeanScore(meanScore)} over ${dayCountText}`;
}

/** What can be said without a pattern. Either fact may be null. */
export default function Highlights({ highestSymptom, easiestDay }) {
	const { formatDateWithWeekday } = useDateFormatter();
	if (highestSymptom === null && easiestDay === null) return null;

	return (
		<RowCard>
			{highestSymptom !== null && (
				<Row
					icon={getCatalogIcon(highestSymptom.symptom)}
					title={formatItemLabel(highestSymptom.symptom)}
					subtitle={describeHighestSymptom(highestSymptom)}
				/>
			)}
			{easiestDay !== null && (
				<PressableRow
					icon={Sun}
					title={formatDateWithWeekday(easiestDay.date)}
					subtitle={`Your easiest day · average ${formatMeanScore(easiestDay.meanScore)}`}
					onPress={() => router.navigate(`/day/${easiestDay.date}`)}
				/>
			)}
		</RowCard>
	);
}
