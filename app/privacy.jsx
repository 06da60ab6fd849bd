import LegalPage from '@/components/legal/LegalPage';
import { PRIVACY } from '@/constants/legal';

export default function PrivacyScreen() {
	return <LegalPage document={PRIVACY} />;
}
