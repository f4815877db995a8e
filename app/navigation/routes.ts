import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Each feature's `screens.ts` adds its routes to `ReactNavigation.RootParamList`. */
export type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Babel imports a screen only when its function is called, so that launch loads Today alone. */
export type Screens = { [Name in keyof Routes]: () => ComponentType<RouteProps<Name>> };
