import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactNode } from 'react';
import { answerAlertsInBackground } from '@/device/alerts/answers';
import { devicePorts } from '@/device/ports';
import { onUnhandledRejection } from '@/device/system';
import { logError } from '@/stores/errors/report';
import { beginSession, handleAlertAnswer } from '@/stores/session';

/** Android also runs this file for Done with the app closed, when it has no time for the screens. */
function loadApp(): () => ReactNode {
  /* eslint-disable @typescript-eslint/no-require-imports */
  // Expo's own decoder reads only UTF-8, and other apps' files come in many character sets.
  globalThis.TextDecoder = require('@exodus/bytes/encoding-lite.js').TextDecoder;
  return (require('@/app/App') as typeof import('@/app/App')).App;
  /* eslint-enable @typescript-eslint/no-require-imports */
}

function Root(): ReactNode {
  return createElement(loadApp());
}

void preventAutoHideAsync();
beginSession(devicePorts);
onUnhandledRejection((error) => logError('working in the background', error));
answerAlertsInBackground(handleAlertAnswer);
registerRootComponent(Root);
