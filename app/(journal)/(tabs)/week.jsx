import TabScreen from '@/components/layout/TabScreen';

export default function WeekScreen() {
	return <TabScreen title="Week" />;
}
