import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { OR_GO_BACK, useOpenOccurrence } from '@/app/agenda/useOpenOccurrence';
import { tickOrAsk } from '@/app/bills/PaymentSheet';
import { HabitsScreen } from '@/app/habits/HabitsScreen';
import { MoneyScreen } from '@/app/money/MoneyScreen';
import { MoreScreen } from '@/app/more/MoreScreen';
import { PlannerScreen } from '@/app/planner/PlannerScreen';
import { TodayScreen } from '@/app/today/TodayScreen';
import { dismissAllSheets } from '@/components/ui/sheets/openSheet';
import { COLLECTION_OF_SOURCE } from '@/rules/records/collections';
import { readingWanted } from '@/rules/reminders/readings';
import { currentRecords } from '@/stores/records';
import { useTappedAlert } from '@/stores/viewState/tappedAlert';
import { tabLayout } from './screenLayout';
import { TabBar, type TabName } from './TabBar';

type TabRoutes = Record<TabName, undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    }
  }
}

const TAB_SCREENS: Record<TabName, () => ComponentType> = {
  Today: () => TodayScreen,
  Planner: () => PlannerScreen,
  Habits: () => HabitsScreen,
  Money: () => MoneyScreen,
  More: () => MoreScreen,
};

const Tab = createBottomTabNavigator<TabRoutes>();

function useOpenTappedAlert(): void {
  const navigation = useNavigation();
  const open = useOpenOccurrence();
  const occurrence = useTappedAlert((state) => state.occurrence);
  useEffect(() => {
    if (!occurrence) return;
    useTappedAlert.setState({ occurrence: null });
    const { source, id, slot, sharedWith } = occurrence;
    if (sharedWith) return navigation.navigate('Tabs', { screen: 'Today' }, OR_GO_BACK);
    if (!currentRecords()[COLLECTION_OF_SOURCE[source]].get(id)) return;
    if (source === 'bill' && useTappedAlert.getState().isDone) {
      // A phone can deliver one press twice, which must not leave two sheets.
      dismissAllSheets();
      return void tickOrAsk(occurrence, true);
    }
    if (source !== 'reminder') return open(occurrence);
    const type = readingWanted(currentRecords(), id, slot);
    // Pushed, since a form that is open already holds another reading.
    if (type)
      navigation.dispatch(StackActions.push('VitalForm', { prefill: { type }, asked: occurrence }));
    // Whoever taps a reminder wants to tick it off, which its history offers and its editor does not.
    else navigation.navigate('ReminderHistory', { id }, OR_GO_BACK);
  }, [occurrence, navigation, open]);
}

export function Tabs(): ReactNode {
  useOpenTappedAlert();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={tabLayout}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {Object.entries(TAB_SCREENS).map(([name, screen]) => (
        <Tab.Screen key={name} name={name as TabName} getComponent={screen} />
      ))}
    </Tab.Navigator>
  );
}
