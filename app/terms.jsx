import LegalPage from '@/components/legal/LegalPage';
import { TERMS } from '@/constants/legal';

export default function TermsScreen() {
	return <LegalPage document={TERMS} />;
}
