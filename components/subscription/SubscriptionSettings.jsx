import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { PressableRow, Row } from '@/components/ui/row';
import { useColors } from '@/hooks/useColors';
import { useEntitlementCache } from '@/hooks/useEntitlement';
import { useManageSubscription } from '@/hooks/useManageSubscription';
import { useStoreActions } from '@/hooks/useStoreActions';
import { getPlanName } from '@/lib/offers';

/** Shows no renewal date, because on Android `expiresAt` is only an estimate. */
export default function SubscriptionSettings() {
	const colors = useColors();
	const plan = useEntitlementCache()?.plan ?? null;
	const manageSubscription = useManageSubscription();
	const { restorePurchases, isRestoring } = useStoreActions();

	return (
		<RowCard>
			<Row icon={BadgeCheck} title="Your plan" value={getPlanName(plan)} />
			<PressableRow
				icon={CreditCard}
				title="Manage subscription"
				accessibilityHint="Opens your store account"
				onPress={() => manageSubscription(plan)}
			>
				<Icon as={ExternalLink} colorName="mutedForeground" size={20} />
			</PressableRow>
			<PressableRow
				icon={RotateCcw}
				title="Restore"
				aria-busy={isRestoring}
				disabled={isRestoring}
				onPress={restorePurchases}
			>
				{isRestoring && <ActivityIndicator color={colors.primary} />}
			</PressableRow>
		</RowCard>
	);
}
