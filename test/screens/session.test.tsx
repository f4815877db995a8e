import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as navigation from '@/app/navigation/Navigation';
import * as today from '@/rules/agenda/today';
import { readErrorLog } from '@/stores/errors/errorLog';
import { currentRecords } from '@/stores/records';
import { offerFile, plainBackup } from '../support/backups';
import { aHabit, aReminder, recordsWith } from '../support/builders';
import { press, renderApp, settle } from '../support/renderApp';

test('left at 23:58 and resumed at 07:00, a tick lands on the new day', async () => {
  const phone = await renderApp({
    now: '2027-01-11T23:58',
    records: recordsWith({ habits: [aHabit()] }),
  });
  await act(async () => {
    await phone.advanceTo('2027-01-12T07:00');
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener('active');
  });
  await settle();
  expect(screen.getByText('Tuesday 12')).toBeOnTheScreen();
  await press('Stretch', 'checkbox');
  expect(currentRecords().habitChecks.all()).toMatchObject([{ date: '2027-01-12', done: true }]);
});

test('a screen that fails offers a retry and keeps the records', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(today, 'todayAgenda').mockImplementation(() => {
    throw new Error('A fault in a screen');
  });
  await renderApp({ records: recordsWith({ reminders: [aReminder()] }) });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(await readErrorLog()).toContainEqual(expect.stringContaining('drawing a screen'));
  broken.mockRestore();
  quiet.mockRestore();
  await press('Try again');
  expect(screen.getByRole('checkbox', { name: 'Tablets' })).toBeOnTheScreen();
});

test('a screen that keeps failing still allows a backup, and a restore that mends it', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(navigation, 'Navigation').mockImplementation(() => {
    if (currentRecords().reminders.size > 0) throw new Error('A record that no screen can show');
    return null;
  });
  const phone = await renderApp({ records: recordsWith({ reminders: [aReminder()] }) });
  await press('Back up');
  await press('Back up');
  await screen.findByText('Did you save the file?');
  expect(Buffer.from(phone.exchange.shared[0].bytes).toString()).toContain('Tablets');
  await press('I saved it');
  await press('Restore');
  offerFile(phone, plainBackup());
  await press('Choose a file');
  await screen.findByText('Replace all');
  await press('Replace all');
  await waitFor(() => expect(screen.queryAllByRole('button').length).toBe(0));
  expect(currentRecords().reminders.size).toBe(0);
  broken.mockRestore();
  quiet.mockRestore();
});
