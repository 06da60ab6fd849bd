import TabScreen from '@/components/layout/TabScreen';

export default function PaywallScreen() {
	return <TabScreen title="Paywall" />;
}
