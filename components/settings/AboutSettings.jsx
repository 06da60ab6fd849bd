import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import LinkRow from '@/components/more/LinkRow';
import { RowCard } from '@/components/ui/card';
import { Row } from '@/components/ui/row';

export default function AboutSettings() {
	return (
		<RowCard>
			<LinkRow href="/disclaimer" icon={HeartHandshake} title="Medical disclaimer" />
			<LinkRow href="/privacy" icon={ShieldCheck} title="Your privacy" />
			<LinkRow href="/terms" icon={FileText} title="Terms of use" />
			<Row icon={Info} title="Version" value={Constants.expoConfig?.version} />
		</RowCard>
	);
}
