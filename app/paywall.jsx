import Paywall from '@/components/subscription/Paywall';
import SubscriptionCheck from '@/components/subscription/SubscriptionCheck';
import { usePaywallStatus } from '@/hooks/usePaywall';
import { useStoreActions } from '@/hooks/useStoreActions';

export default function PaywallScreen() {
	const { isChecking, isReturning, isUnconfirmed } = usePaywallStatus();
	const storeActions = useStoreActions();

	if (isChecking) return <SubscriptionCheck />;
	return (
		<Paywall isReturning={isReturning} isUnconfirmed={isUnconfirmed} storeActions={storeActions} />
	);
}
