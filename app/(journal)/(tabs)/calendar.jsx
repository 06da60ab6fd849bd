import TabScreen from '@/components/layout/TabScreen';

export default function CalendarScreen() {
	return <TabScreen title="Calendar" />;
}
