import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Screen from '@/components/layout/Screen';
import { LoadingState } from '@/components/ui/empty-state';
import { SunriseIllustration } from '@/components/ui/illustration';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/scroll-body';
import { useOffers } from '@/hooks/usePaywall';
import { useLogEvent } from '@/hooks/useTelemetry';
import { cn } from '@/lib/classNames';

import PaywallIntro from './PaywallIntro';
import PaywallLinks from './PaywallLinks';
import PurchaseForm from './PurchaseForm';

/** Below this height, divided by the font scale, the plans need the illustration's space. */
const MIN_ILLUSTRATED_HEIGHT = 720;

/** As tall as the purchase form, so that the screen does not shift when the offers arrive. */
function OffersStatus({ hasFailed, onRetry }) {
	return (
		<View className="min-h-[286px]">
			{hasFailed ? (
				<Notice
					icon={CloudOff}
					title="The plans didn’t load"
					message="We couldn’t reach your store. Check your connection, then retry."
					action={{ label: 'Retry', onPress: onRetry }}
				/>
			) : (
				<LoadingState message="Loading plans" />
			)}
		</View>
	);
}

export default function Paywall({ isReturning, isUnconfirmed, storeActions }) {
	const { offers, hasFailed, retryStoreCalls } = useOffers();
	const { bottom } = useSafeAreaInsets();
	const { height, fontScale } = useWindowDimensions();
	const isCompact = height / fontScale < MIN_ILLUSTRATED_HEIGHT;
	const logEvent = useLogEvent();

	useEffect(() => logEvent('paywall_shown'), [logEvent]);

	return (
		<Screen>
			<ScrollBody bottomInset={bottom}>
				<View className={cn('grow justify-center', isCompact ? 'gap-3' : 'gap-4')}>
					{!isCompact && (
						<View className="max-h-[280px] min-h-24 grow">
							<SunriseIllustration className="absolute inset-0 h-full" />
						</View>
					)}
					<PaywallIntro
						isReturning={isReturning}
						isUnconfirmed={isUnconfirmed}
						isCompact={isCompact}
					/>
					{offers ? (
						<PurchaseForm offers={offers} storeActions={storeActions} />
					) : (
						<OffersStatus hasFailed={hasFailed} onRetry={retryStoreCalls} />
					)}
					<PaywallLinks storeActions={storeActions} />
				</View>
			</ScrollBody>
		</Screen>
	);
}
