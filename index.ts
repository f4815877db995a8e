import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { answerAlertsInBackground } from '@/device/alerts/answers';
import { devicePorts } from '@/device/ports';
import { beginSession, handleAlertAnswer } from '@/stores/session';

beginSession(devicePorts);
answerAlertsInBackground(handleAlertAnswer);
registerRootComponent(App);
