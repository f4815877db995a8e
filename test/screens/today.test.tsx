import { act, fireEvent, screen } from '@testing-library/react-native';
import { anItem, aReminder, recordsWith } from '../support/builders';
import { press, renderApp, settle } from '../support/renderApp';

test('after a double tap the box holds still while both taps are saved', async () => {
  const shift = anItem({
    type: 'event',
    title: 'Shift',
    start: '2027-01-08T22:00',
    end: '2027-01-09T06:30',
  });
  const { storage } = await renderApp({ records: recordsWith({ plannerItems: [shift] }) });
  const write = storage.multiSet.bind(storage);
  const waiting = [];
  storage.multiSet = (pairs) => new Promise((go) => waiting.push(go)).then(() => write(pairs));
  const box = () => screen.getByRole('checkbox', { name: 'Shift' });
  const pause = () => act(() => new Promise((go) => setTimeout(go)));

  fireEvent.press(box());
  await pause();
  expect(box()).toBeChecked();
  fireEvent.press(box());
  while (waiting.length > 0) {
    waiting.shift()();
    await pause();
    await pause();
    expect(box()).not.toBeChecked();
  }
  storage.multiSet = write;
  await settle();
  expect(screen.getByText('22:00–06:30')).toBeOnTheScreen();
});

test('a fold at the end of what is drawn opens with a screenful of rows', async () => {
  const tasks = (length, title, done) => Array.from({ length }, () => anItem({ title, done }));
  await renderApp({
    records: recordsWith({
      plannerItems: [...tasks(24, 'Open', false), ...tasks(12, 'Finished', true)],
    }),
  });
  await press('Done, 12');
  expect(screen.getAllByText('Finished')).toHaveLength(12);
});

test('by day, the small hours say which night they are', async () => {
  const reminders = ['08', '09'].map((date) =>
    aReminder({ at: `2027-01-${date}T03:00`, recurrence: null }),
  );
  await renderApp({ records: recordsWith({ reminders, settings: { dayEndsAt: '06:00' } }) });
  expect(screen.getByText('Last night 03:00')).toBeOnTheScreen();
  expect(screen.getByText('Tonight 03:00')).toBeOnTheScreen();
});
