declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Bills: undefined;
      BillDetail: { id: string };
    }
  }
}

export const billsScreens = {};
