import { useState } from 'react';

import CalendarPager from './CalendarPager';
import YearChooser from './YearChooser';

/** Shows `children` as the page of `year`. Its title opens a list of years. */
export default function YearPager({ year, maxYear, onYearChange, children }) {
	const [isChooserOpen, setIsChooserOpen] = useState(false);

	function handleSelect(selectedYear) {
		setIsChooserOpen(false);
		onYearChange(selectedYear);
	}

	if (isChooserOpen) return <YearChooser year={year} maxYear={maxYear} onSelect={handleSelect} />;
	return (
		<CalendarPager
			unit="year"
			getTitle={(offset) => String(year + offset)}
			titleHint="Chooses another year"
			hasNextPage={year < maxYear}
			onMove={(offset) => onYearChange(year + offset)}
			onTitlePress={() => setIsChooserOpen(true)}
		>
			{children}
		</CalendarPager>
	);
}
