import { useState } from 'react';

import CalendarPager from './CalendarPager';
import OptionGrid from './OptionGrid';

const YEARS_PER_PAGE = 20;

/** Pages of years that end with `maxYear`. Pressing the title keeps `year`. */
export default function YearChooser({ year, maxYear, onSelect }) {
	const [endYear, setEndYear] = useState(
		maxYear - Math.floor((maxYear - year) / YEARS_PER_PAGE) * YEARS_PER_PAGE,
	);
	const startYear = endYear - YEARS_PER_PAGE + 1;
	const options = Array.from({ length: YEARS_PER_PAGE }, (_, index) => {
		const value = startYear + index;
		return { value, text: String(value), label: String(value) };
	});

	return (
		<CalendarPager
			unit={`${YEARS_PER_PAGE} years`}
			getTitle={(offset) =>
				`${startYear + offset * YEARS_PER_PAGE} – ${endYear + offset * YEARS_PER_PAGE}`
			}
			titleHint="Closes the list of years"
			hasNextPage={endYear < maxYear}
			onMove={(offset) => setEndYear(endYear + offset * YEARS_PER_PAGE)}
			onTitlePress={() => onSelect(year)}
		>
			<OptionGrid options={options} selectedValue={year} onSelect={onSelect} />
		</CalendarPager>
	);
}
