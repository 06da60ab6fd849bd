import TabScreen from '@/components/layout/TabScreen';

export default function MoreScreen() {
	return <TabScreen title="More" />;
}
