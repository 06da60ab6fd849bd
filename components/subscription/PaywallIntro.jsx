import ChartLine from 'lucide-react-native/icons/chart-line';
import Lock from 'lucide-react-native/icons/lock';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const BENEFITS = [
	{ icon: Sun, text: 'A daily check-in that takes seconds' },
	{ icon: ChartLine, text: 'Weekly summaries and trends' },
	{ icon: Lock, text: 'No account. Entries stay on this phone' },
];

const ENDED_MESSAGE =
	'Your subscription isn’t active, but everything you logged is safe on this phone. Subscribe to pick up where you left off.';
const UNCONFIRMED_MESSAGE =
	'We couldn’t reach your store to confirm your subscription. Everything you logged is safe on this phone. It opens again once your store confirms.';

function BenefitList() {
	return BENEFITS.map(({ icon, text }) => (
		<View key={text} className="flex-row items-center gap-2.5">
			<Icon as={icon} colorName="primary" size={20} />
			<Text variant="secondary" className="flex-1">
				{text}
			</Text>
		</View>
	));
}

/** Tells a new user what Evenday does, and a returning user that the journal is kept. */
export default function PaywallIntro({ isReturning, isUnconfirmed, isCompact }) {
	return (
		<View className="gap-2 px-1">
			<Text role="heading" variant={isCompact ? 'heading' : 'title'}>
				{isReturning ? 'Your journal is still here' : 'See your patterns, privately'}
			</Text>
			{isReturning ? (
				<Text variant="secondary" tone="muted">
					{isUnconfirmed ? UNCONFIRMED_MESSAGE : ENDED_MESSAGE}
				</Text>
			) : (
				<BenefitList />
			)}
		</View>
	);
}
