import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDateFormatter, useToday } from '@/context/DateProvider';
import { useManageSubscription } from '@/hooks/useManageSubscription';
import { describeBillingTerms, getPurchaseLabel } from '@/lib/offers';

import PlanPicker from './PlanPicker';

/** The plans, the purchase button and the terms of the selected plan. */
export default function PurchaseForm({ offers, storeActions }) {
	const { purchasePlan, isPurchasing, isRestoring, isAwaitingApproval, isSuspended } = storeActions;
	const manageSubscription = useManageSubscription();
	const today = useToday();
	const { formatDate } = useDateFormatter();
	const [selectedPlanId, setSelectedPlanId] = useState('annual');
	const selectedOffer = offers.find(({ planId }) => planId === selectedPlanId);

	return (
		<>
			<PlanPicker
				offers={offers}
				selectedPlanId={selectedPlanId}
				isDisabled={isPurchasing}
				onSelect={setSelectedPlanId}
			/>
			{isAwaitingApproval && (
				<Notice
					icon={Hourglass}
					title="Your purchase is awaiting approval"
					message="Your journal opens as soon as your store confirms it."
				/>
			)}
			{isSuspended && (
				<Notice
					icon={CirclePause}
					title="Your subscription is paused or on hold"
					message="Resume it or update your payment in your store, so that you aren’t charged twice."
					action={{ label: 'Manage subscription', onPress: () => manageSubscription(null) }}
				/>
			)}
			<View className="gap-2">
				<Button
					label={getPurchaseLabel(selectedOffer)}
					isLoading={isPurchasing}
					isDisabled={isRestoring}
					onPress={() => purchasePlan(selectedPlanId)}
				/>
				<Text variant="caption" tone="muted" className="text-center">
					{describeBillingTerms(selectedOffer, { today, formatDate })}
				</Text>
			</View>
		</>
	);
}
