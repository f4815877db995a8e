import { act, fireEvent, screen } from '@testing-library/react-native';
import { currentRecords } from '@/stores/records';
import { aReminder, recordsWith } from '../support/builders';
import { aMedicine } from '../support/medicines';
import { press, renderApp, settle, type } from '../support/renderApp';

async function startReminder(title) {
  await press('More', 'tab');
  await press(/^Reminders/);
  await press('New reminder');
  type('Title', title);
}

test('acceptance check 2: recurring reminder', async () => {
  const phone = await renderApp();
  await startReminder('Tablets');
  phone.datePicker.openDialog.mockResolvedValue('13:51');
  await press(/^Time: /);
  await press(/^Repeat: /);
  await press('Daily', 'radio');
  await press(/^Sound: /);
  await press('Harp', 'radio');
  expect(phone.sounds.play).toHaveBeenCalledWith('harp');
  await press('Done');
  await press(/^Snooze: /);
  await press('5 minutes', 'radio');
  await press('Save');

  await act(() => phone.advanceTo('2027-01-08T13:51', 'snooze'));
  await act(() => phone.advanceTo('2027-01-08T14:30'));
  const [first, second, ...others] = phone.scheduler.fired;
  expect(first.payload).toMatchObject({ title: 'Tablets', sound: 'harp' });
  expect(second).toMatchObject({ fireAt: first.fireAt + 5 * 60_000, payload: first.payload });
  expect(others).toEqual([]);
});

test('acceptance check 3: permission denied', async () => {
  const phone = await renderApp();
  Object.assign(phone.scheduler, { permission: 'undetermined', answerToPrompt: 'denied' });
  await startReminder('Call home');
  await press('Save');
  expect(currentRecords().reminders.all()).toMatchObject([{ title: 'Call home' }]);
  expect(phone.scheduler.pending).toEqual([]);
  await press('Open Settings');
  expect(phone.system.openSettings).toHaveBeenCalled();
});

test('a double tap on Save saves once', async () => {
  await renderApp();
  await startReminder('Tablets');
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(currentRecords().reminders.size).toBe(1);
});

test('a failed write shows an error and keeps what was typed', async () => {
  const phone = await renderApp();
  await startReminder('Tablets');
  phone.storage.failWrites = true;
  await press('Save');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tablets')).toBeOnTheScreen();
  expect(currentRecords().reminders.size).toBe(0);

  phone.storage.failWrites = false;
  await press('Save');
  expect(currentRecords().reminders.size).toBe(1);
});

test('a bad title is refused beside its field, and leaving asks first', async () => {
  await renderApp();
  await startReminder('x'.repeat(121));
  await press('Save');
  expect(screen.getByText('Keep the title to 120 characters or fewer.')).toBeOnTheScreen();
  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByDisplayValue('x'.repeat(121))).toBeOnTheScreen();
  await press('Cancel');
  await press('Discard');
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a tick on Today gives a haptic and moves the progress', async () => {
  const phone = await renderApp({ records: recordsWith({ reminders: [aReminder()] }) });
  await press('Tablets', 'checkbox');
  expect(phone.system.tap).toHaveBeenCalledTimes(1);
  expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
});

test('a dose that is filled in days later is not said to have been taken today', async () => {
  await renderApp({
    records: recordsWith({
      reminders: [aMedicine({ title: 'Metformin', at: '2027-01-06T08:00' })],
    }),
  });
  await press('More', 'tab');
  await press(/^Health/);
  await press(/^Metformin, 1 tablet/);
  await press('Wed 6 Jan 08:00', 'checkbox');
  await press('Wed 6 Jan 08:00, Took 1 tablet · ticked Fri 8 Jan at 13:50');
  expect(screen.getByRole('button', { name: 'Taken at: 08:00' })).toBeOnTheScreen();
});
