declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Transfer: undefined;
    }
  }
}

export const transferScreens = {};
