import { View } from 'react-native';

import { RadioCard } from '@/components/ui/radio-card';
import { Text } from '@/components/ui/text';
import { describePlan, formatBilledPrice, getAnnualSavingPercent } from '@/lib/offers';

// Both stores require the billed price to be more prominent than the trial.
function PlanCard({ offer, badge, ...props }) {
	const price = formatBilledPrice(offer);
	const description = describePlan(offer);
	return (
		<RadioCard
			aria-label={[price, description, badge].filter(Boolean).join(', ')}
			title={<Text variant="heading">{price}</Text>}
			description={description}
			badge={badge}
			{...props}
		/>
	);
}

export default function PlanPicker({ offers, selectedPlanId, isDisabled, onSelect }) {
	const annualOffer = offers.find(({ planId }) => planId === 'annual');
	const monthlyOffer = offers.find(({ planId }) => planId === 'monthly');
	const savingPercent = getAnnualSavingPercent(annualOffer, monthlyOffer);

	return (
		<View role="radiogroup" aria-label="Plan" className="gap-2">
			{[annualOffer, monthlyOffer].map((offer) => (
				<PlanCard
					key={offer.planId}
					offer={offer}
					badge={offer === annualOffer && savingPercent ? `Save ${savingPercent}%` : null}
					isSelected={offer.planId === selectedPlanId}
					disabled={isDisabled}
					onPress={() => onSelect(offer.planId)}
				/>
			))}
		</View>
	);
}
