import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { backupScreens } from '@/app/backup/screens';
import { billsScreens } from '@/app/bills/screens';
import { documentsScreens } from '@/app/documents/screens';
import { habitsScreens } from '@/app/habits/screens';
import { healthScreens } from '@/app/health/screens';
import { moneyScreens } from '@/app/money/screens';
import { notesScreens } from '@/app/notes/screens';
import { plannerScreens } from '@/app/planner/screens';
import { quickEntryScreens, rehearseTyping } from '@/app/quickEntry/screens';
import { remindersScreens } from '@/app/reminders/screens';
import { searchScreens } from '@/app/search/screens';
import { settingsScreens } from '@/app/settings/screens';
import { transferScreens } from '@/app/transfer/screens';
import { weekScreens } from '@/app/week/screens';
import { prepareStyles, type Theme, useTheme } from '@/components/common/theme';
import type { Screens } from './routes';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';
import { useIdleWork } from './useIdleWork';

const EVERYDAY_SCREENS = {
  ...quickEntryScreens,
  ...billsScreens,
  ...documentsScreens,
  ...habitsScreens,
  ...healthScreens,
  ...moneyScreens,
  ...notesScreens,
  ...plannerScreens,
  ...remindersScreens,
  ...searchScreens,
  ...settingsScreens,
  ...weekScreens,
};

const SCREENS: Screens = {
  Tabs: () => Tabs,
  ...EVERYDAY_SCREENS,
  ...backupScreens,
  ...transferScreens,
};

function preparationsFor(theme: Theme): (() => unknown)[] {
  return [...Object.values(EVERYDAY_SCREENS), () => prepareStyles(theme), rehearseTyping];
}

// A native modal would cover the toasts, the sheets and the app lock, so this one only rises like one.
const MODAL: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 200,
};

/** Another record gets a screen of its own, even when an alert opens it over one of the same kind. */
function screenId({ params }: { params?: object }): string {
  return JSON.stringify(params ?? {});
}

const Stack = createNativeStackNavigator();

export function Navigation(): ReactNode {
  const kitTheme = useTheme();
  const { scheme, page } = kitTheme;
  const still = useReducedMotion();
  const [preparations] = useState(() => preparationsFor(kitTheme));
  useIdleWork(preparations);
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page, card: page } };
  }, [scheme, page]);
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{
          headerShown: false,
          animation: still ? 'none' : 'default',
          // From iOS 26, dragging across a chart or a picture would otherwise go back.
          fullScreenGestureEnabled: false,
        }}
      >
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={screen as () => ComponentType}
            getId={screenId}
            options={name === 'QuickEntry' && !still ? MODAL : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
