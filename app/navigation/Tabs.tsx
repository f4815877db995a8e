import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOpenTappedAlert } from '@/app/alerts/useOpenTappedAlert';
import { HabitsScreen } from '@/app/habits/HabitsScreen';
import { MoneyScreen } from '@/app/money/MoneyScreen';
import { MoreScreen } from '@/app/more/MoreScreen';
import { PlannerScreen } from '@/app/planner/PlannerScreen';
import { TodayScreen } from '@/app/today/TodayScreen';
import { screenLayout } from './screenLayout';
import { TabBar, type TabName } from './TabBar';

type TabRoutes = Record<TabName, undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    }
  }
}

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  useOpenTappedAlert();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Planner" component={PlannerScreen} />
      <Tab.Screen name="Habits" component={HabitsScreen} />
      <Tab.Screen name="Money" component={MoneyScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
