declare global {
  namespace ReactNavigation {
    interface RootParamList {
      HabitDetail: { id: string };
    }
  }
}

export const habitsScreens = {};
