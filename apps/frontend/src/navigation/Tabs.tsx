import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { useReminders } from '../hooks/useReminders';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { JourneyScreen } from '../screens/journey/JourneyScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

// The default on phones. Without it, a browser keeps the controls of unselected tabs focusable.
enableScreens();

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  useReminders();
  return (
    <Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Screen name="Today" component={TodayScreen} />
      <Screen name="Insights" getComponent={() => InsightsScreen} />
      <Screen name="Practice" getComponent={() => PracticeScreen} />
      <Screen name="Journey" getComponent={() => JourneyScreen} />
    </Navigator>
  );
}
