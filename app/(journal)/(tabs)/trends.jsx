import TabScreen from '@/components/layout/TabScreen';

export default function TrendsScreen() {
	return <TabScreen title="Trends" />;
}
