import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import DeleteAllDataDialog from '@/components/settings/DeleteAllDataDialog';
import { Button } from '@/components/ui/button';

const LEGAL_LINKS = [
	{ label: 'Disclaimer', href: '/disclaimer' },
	{ label: 'Terms', href: '/terms' },
	{ label: 'Privacy', href: '/privacy' },
];

function LinkButton(props) {
	return <Button variant="link" size="small" className="px-1.5" {...props} />;
}

/** Everything that stays reachable without a subscription. */
export default function PaywallLinks({ storeActions }) {
	const { restorePurchases, isPurchasing, isRestoring } = storeActions;
	const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

	return (
		<View className="-mt-2 items-center">
			<View className="flex-row flex-wrap justify-evenly self-stretch">
				<LinkButton
					label="Restore"
					isLoading={isRestoring}
					isDisabled={isPurchasing}
					onPress={restorePurchases}
				/>
				{LEGAL_LINKS.map(({ label, href }) => (
					<LinkButton key={href} label={label} onPress={() => router.navigate(href)} />
				))}
			</View>
			<LinkButton label="Delete all data" onPress={() => setIsDeleteDialogOpen(true)} />
			{isDeleteDialogOpen && <DeleteAllDataDialog onClose={() => setIsDeleteDialogOpen(false)} />}
		</View>
	);
}
