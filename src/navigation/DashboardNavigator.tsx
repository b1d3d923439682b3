import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { useCallback } from 'react';
import { CurrentBabyContext } from '../contexts/CurrentBabyContext';
import { ThemeContext } from '../contexts/ThemeContext';
import { useRecords } from '../hooks/useRecords';
import { findBaby } from '../records/records';
import { ChartScreen } from '../screens/Chart/ChartScreen';
import { ChartSelectionProvider } from '../screens/Chart/ChartSelectionContext';
import { DashboardHeader } from '../screens/Dashboard/DashboardHeader';
import { LogsScreen } from '../screens/Logs/LogsScreen';
import { RemindersScreen } from '../screens/Reminders/RemindersScreen';
import { StandardsScreen } from '../screens/Standards/StandardsScreen';
import {
  FreezeWhenHidden,
  provideCurrentRoute,
  type FreezeWhenHiddenProps,
} from './FreezeWhenHidden';
import type { DashboardTabParams, RootStackParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<DashboardTabParams>();
const SCREEN_OPTIONS = { headerShown: false };

const renderTabLayout = (props: FreezeWhenHiddenProps) => <FreezeWhenHidden {...props} />;
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function DashboardNavigator({
  route,
  navigation,
}: StackScreenProps<RootStackParams, 'Dashboard'>) {
  const baby = useRecords((records) => findBaby(records, route.params.babyId));

  // A restore can remove the baby while its Dashboard is lower in the stack.
  useFocusEffect(
    useCallback(() => {
      if (!baby) navigation.popToTop();
    }, [baby, navigation]),
  );

  if (!baby) return null;
  return (
    <CurrentBabyContext value={baby}>
      <ThemeContext value={baby.theme}>
        <ChartSelectionProvider>
          <DashboardHeader />
          <Tabs.Navigator
            screenOptions={SCREEN_OPTIONS}
            layout={provideCurrentRoute}
            screenLayout={renderTabLayout}
            tabBar={renderTabBar}
          >
            <Tabs.Screen name="Logs" component={LogsScreen} />
            <Tabs.Screen name="Chart">{() => <ChartScreen key={baby.id} />}</Tabs.Screen>
            <Tabs.Screen name="Standards">{() => <StandardsScreen key={baby.id} />}</Tabs.Screen>
            <Tabs.Screen name="Reminders" getComponent={() => RemindersScreen} />
          </Tabs.Navigator>
        </ChartSelectionProvider>
      </ThemeContext>
    </CurrentBabyContext>
  );
}
