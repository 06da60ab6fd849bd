import Coffee from 'lucide-react-native/icons/coffee';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { RowCard } from '@/components/ui/card';
import { useActiveCount } from '@/hooks/useActiveCount';

import LinkRow from './LinkRow';

export default function PreferenceLinks() {
	const symptomCount = useActiveCount('symptoms');
	const factorCount = useActiveCount('factors');

	return (
		<RowCard>
			<LinkRow
				href="/more/symptoms"
				icon={ListChecks}
				title="Symptoms"
				value={`${symptomCount} active`}
			/>
			<LinkRow
				href="/more/factors"
				icon={Coffee}
				title="Triggers and habits"
				value={`${factorCount} active`}
			/>
			<LinkRow href="/more/settings" icon={Settings} title="Settings" />
			<LinkRow href="/privacy" icon={ShieldCheck} title="Your privacy" />
		</RowCard>
	);
}
