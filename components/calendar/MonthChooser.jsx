import { useState } from 'react';

import { useDateFormatter } from '@/context/DateProvider';
import { getYear, listMonthsOfYear } from '@/lib/years';

import OptionGrid from './OptionGrid';
import YearPager from './YearPager';

export default function MonthChooser({ month, maxMonth, onSelect }) {
	const { formatMonth, formatShortMonth } = useDateFormatter();
	const [year, setYear] = useState(getYear(month));
	const options = listMonthsOfYear(year).map((value) => ({
		value,
		text: formatShortMonth(value),
		label: formatMonth(value),
		isDisabled: value > maxMonth,
	}));

	return (
		<YearPager year={year} maxYear={getYear(maxMonth)} onYearChange={setYear}>
			<OptionGrid options={options} selectedValue={month} onSelect={onSelect} />
		</YearPager>
	);
}
