import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Droplet from 'lucide-react-native/icons/droplet';

import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/row';
import { useDateFormatter } from '@/context/DateProvider';
import { formatCount } from '@/lib/text';

export default function PeriodRunRow({ run, cycleLengthDays, isExpanded, onPress }) {
	const { formatDateWithYear } = useDateFormatter();
	const details = [
		formatCount(run.dates.length, 'day'),
		cycleLengthDays !== null && `${formatCount(cycleLengthDays, 'day')} to the next start`,
	];

	return (
		<PressableRow
			icon={Droplet}
			iconTone="period"
			title={formatDateWithYear(run.startDate)}
			subtitle={details.filter(Boolean).join(' · ')}
			aria-expanded={isExpanded}
			onPress={onPress}
		>
			<Icon as={isExpanded ? ChevronUp : ChevronDown} colorName="mutedForeground" size={20} />
		</PressableRow>
	);
}
