declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Backup: undefined;
      Restore: undefined;
      Erase: undefined;
    }
  }
}

export const backupScreens = {};
