import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sun from 'lucide-react-native/icons/sun';

import TabBar from '@/components/layout/TabBar';

export default function TabsLayout() {
	return (
		<Tabs
			backBehavior="history"
			screenOptions={{ headerShown: false }}
			tabBar={(props) => <TabBar {...props} />}
		>
			<Tabs.Screen name="index" options={{ title: 'Today', icon: Sun }} />
			<Tabs.Screen name="calendar" options={{ title: 'Calendar', icon: CalendarDays }} />
			<Tabs.Screen name="week" options={{ title: 'Week', icon: ChartNoAxesColumn }} />
			<Tabs.Screen name="trends" options={{ title: 'Trends', icon: ChartSpline }} />
			<Tabs.Screen name="more" options={{ title: 'More', icon: LayoutGrid }} />
		</Tabs>
	);
}
