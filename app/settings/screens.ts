import type { Screens } from '@/app/navigation/routes';
import { AboutScreen } from './AboutScreen';
import { AlertsScreen } from './AlertsScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { LicencesScreen } from './LicencesScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { SettingsScreen } from './SettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      RecentlyDeleted: undefined;
      Appearance: undefined;
      Alerts: undefined;
      About: undefined;
      Licences: undefined;
    }
  }
}

export const settingsScreens = {
  Settings: () => SettingsScreen,
  RecentlyDeleted: () => RecentlyDeletedScreen,
  Appearance: () => AppearanceScreen,
  Alerts: () => AlertsScreen,
  About: () => AboutScreen,
  Licences: () => LicencesScreen,
} satisfies Partial<Screens>;
