import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import OptionGrid from './OptionGrid';

const MIN_OPTION_COUNT = 20;

/** Lists the years up to `maxYear`, reaching back at least as far as `year`. */
export default function YearChooser({ year, maxYear, onSelect }) {
	const length = Math.max(MIN_OPTION_COUNT, maxYear - year + 1);
	const options = Array.from({ length }, (_, index) => maxYear - index)
		.reverse()
		.map((value) => ({ value, text: String(value), label: String(value) }));

	return (
		<View>
			<Text role="heading" variant="heading" className="py-[9px] text-center">
				Choose a year
			</Text>
			<OptionGrid options={options} selectedValue={year} onSelect={onSelect} />
		</View>
	);
}
