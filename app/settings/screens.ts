import { AboutScreen } from './AboutScreen';
import { AlertsScreen } from './AlertsScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { LicencesScreen } from './LicencesScreen';
import { SettingsScreen } from './SettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Settings: undefined;
      Appearance: undefined;
      Alerts: undefined;
      About: undefined;
      Licences: undefined;
    }
  }
}

export const settingsScreens = {
  Settings: SettingsScreen,
  Appearance: AppearanceScreen,
  Alerts: AlertsScreen,
  About: AboutScreen,
  Licences: LicencesScreen,
};
