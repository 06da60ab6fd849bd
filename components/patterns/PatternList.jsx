import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { formatCount } from '@/lib/text';

import PatternCard from './PatternCard';

const PAGE_SIZE = 3;

/** The first few of `cards`, with a button for the next few. */
export default function PatternList({ cards }) {
	const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
	const nextCount = Math.min(cards.length - visibleCount, PAGE_SIZE);

	return (
		<>
			{cards.slice(0, visibleCount).map((card) => (
				<PatternCard key={card.key} card={card} />
			))}
			{nextCount > 0 && (
				<Button
					variant="outline"
					size="small"
					label={`Show ${formatCount(nextCount, 'more pattern')}`}
					onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
				/>
			)}
		</>
	);
}
