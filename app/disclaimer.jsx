import LegalPage from '@/components/legal/LegalPage';
import { DISCLAIMER } from '@/constants/legal';

export default function DisclaimerScreen() {
	return <LegalPage document={DISCLAIMER} />;
}
