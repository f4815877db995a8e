declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Documents: undefined;
      DocumentView: { id: string };
    }
  }
}

export const documentsScreens = {};
