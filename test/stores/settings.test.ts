import { sendTestAlert } from '@/stores/alerts/testAlert';
import { changeSettings, currentRecords } from '@/stores/records';
import { aReminder, recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

test('a new install takes its first values from the phone', async () => {
  await launchPhone({ region: { currencySymbol: '£', weekStart: 0 } });
  expect(currentRecords().settings).toMatchObject({ currencySymbol: '£', weekStart: 0 });
});

test('hiding titles rewrites the alerts that are already pending', async () => {
  const reminders = [aReminder({ title: 'Sertraline', note: '50 mg' })];
  const phone = await launchPhone({ records: recordsWith({ reminders }) });
  await changeSettings({ hideAlertTitles: true });
  expect(await phone.pendingAlerts()).toContain('2027-01-08T17:00 Reminder');
  expect(JSON.stringify(phone.scheduler.pending)).not.toMatch(/Sertraline|50 mg/);
});

describe('the test alert', () => {
  test('rings once with the default sound, whatever is saved meanwhile', async () => {
    const phone = await launchPhone({
      records: recordsWith({ settings: { defaultSound: 'harp' } }),
    });
    await sendTestAlert();
    await sendTestAlert();
    await changeSettings({ weekStart: 0 });
    expect(await phone.advanceTo('2027-01-08T13:51')).toMatchObject([
      { payload: { title: 'Test alert', sound: 'harp' } },
    ]);
  });

  test('asks for permission when the phone has not been asked', async () => {
    const phone = await launchPhone();
    phone.scheduler.permission = 'undetermined';
    await sendTestAlert();
    expect(await phone.pendingAlerts()).toEqual(['2027-01-08T13:50 Test alert']);
  });

  test.each([
    [{ permission: 'denied' }, 'Notifications are off'],
    [{ systemLimit: 0 }, 'Could not set the test alert'],
  ])('says why it cannot ring with %j', async (state, text) => {
    const phone = await launchPhone();
    Object.assign(phone.scheduler, state);
    await sendTestAlert();
    expect(phone.lastNotice()).toEqual({ tone: 'bad', text: expect.stringContaining(text) });
  });
});
