import TabScreen from '@/components/layout/TabScreen';

export default function StageScreen() {
	return <TabScreen title="Stage" />;
}
