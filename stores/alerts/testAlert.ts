import { notifyError } from '@/stores/errors/report';
import { notify } from '@/stores/notices';
import { ports } from '@/stores/ports';
import { currentRecords } from '@/stores/records';
import { useAlertStatus } from './status';
import { allowAlerts, keepPlaceUntil, syncAlerts } from './sync';

/** Long enough to lock the phone and see the alert arrive as a real one would. */
const TEST_ALERT_SECONDS = 5;

export async function sendTestAlert(): Promise<void> {
  try {
    await syncAlerts();
    if (useAlertStatus.getState().permission === 'undetermined') await allowAlerts();
    const fireAt = Date.now() + TEST_ALERT_SECONDS * 1000;
    await keepPlaceUntil(fireAt);
    const scheduled = await ports().scheduler.schedule(
      'test-alert',
      'Test alert',
      'Daykeep can alert you on this phone.',
      fireAt,
      currentRecords().settings.defaultSound,
      null,
    );
    notify(
      scheduled === null
        ? { text: 'Notifications are off, so the test cannot ring.', tone: 'bad' }
        : { text: `A test alert will ring in ${TEST_ALERT_SECONDS} seconds.` },
    );
  } catch (error) {
    notifyError('setting alerts', error, 'Could not set the test alert.');
  }
}
