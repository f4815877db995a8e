import type { Screens } from '@/app/navigation/routes';
import { SearchScreen } from './SearchScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Search: undefined;
    }
  }
}

export const searchScreens = { Search: () => SearchScreen } satisfies Partial<Screens>;
