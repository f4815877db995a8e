import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactNode } from 'react';
import { answerAlertsInBackground } from '@/device/alerts/answers';
import { devicePorts } from '@/device/ports';
import { beginSession, handleAlertAnswer } from '@/stores/session';

/** Android also runs this file for Done with the app closed, when it has no time for the screens. */
function Root(): ReactNode {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { App } = require('@/app/App') as typeof import('@/app/App');
  return createElement(App);
}

void preventAutoHideAsync();
beginSession(devicePorts);
answerAlertsInBackground(handleAlertAnswer);
registerRootComponent(Root);
