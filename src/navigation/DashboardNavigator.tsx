import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { StackScreenProps } from '@react-navigation/stack';
import { CurrentBabyContext } from '../contexts/CurrentBabyContext';
import { useRecords } from '../contexts/RecordsContext';
import { ThemeContext } from '../contexts/ThemeContext';
import { findBaby } from '../records/records';
import { ChartScreen } from '../screens/Chart/ChartScreen';
import { DashboardHeader } from '../screens/Dashboard/DashboardHeader';
import { LogsScreen } from '../screens/Logs/LogsScreen';
import { StandardsScreen } from '../screens/Standards/StandardsScreen';
import type { DashboardTabParams, RootStackParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<DashboardTabParams>();
const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function DashboardNavigator({ route }: StackScreenProps<RootStackParams, 'Dashboard'>) {
  const baby = useRecords((records) => findBaby(records, route.params.babyId));
  // A deleted baby's Dashboard stays in the stack until the navigation away from it completes.
  if (!baby) return null;
  return (
    <CurrentBabyContext value={baby}>
      <ThemeContext value={baby.theme}>
        <DashboardHeader />
        <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
          <Tabs.Screen name="Logs" component={LogsScreen} />
          <Tabs.Screen name="Chart">{() => <ChartScreen key={baby.id} />}</Tabs.Screen>
          <Tabs.Screen name="Standards">{() => <StandardsScreen key={baby.id} />}</Tabs.Screen>
        </Tabs.Navigator>
      </ThemeContext>
    </CurrentBabyContext>
  );
}
