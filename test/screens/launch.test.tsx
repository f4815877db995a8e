import { act, screen } from '@testing-library/react-native';
import { yearsWithLooseEnds } from '@/dev/sample/looseEnds';
import { withMedicines } from '@/dev/sample/medicines';
import * as firstReading from '@/stores/firstReading';
import * as store from '@/stores/records';
import { aHabit, anExpense, anItem, at, recordsWith } from '../support/builders';
import { MemoryStorage } from '../support/memoryStorage';
import { press, renderApp, settle } from '../support/renderApp';

afterEach(() => {
  for (const spied of [store.readAllRecords, firstReading.readForToday]) spied.mockRestore?.();
});

/** Keeps the older records in storage until the returned function is called. */
function holdBackTheRest() {
  const { readAllRecords } = store;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  jest.spyOn(store, 'readAllRecords').mockImplementation(() => released.then(readAllRecords));
  return async () => {
    await act(async () => release());
    await settle();
  };
}

test('drawing Today needs nothing that was not read for it, even at the end of a week', async () => {
  const [storage, now] = [new MemoryStorage(), '2027-01-10T13:50'];
  const reads = jest.spyOn(storage, 'multiGet');
  const { readForToday } = firstReading;
  jest
    .spyOn(firstReading, 'readForToday')
    .mockImplementation(() => readForToday().then(() => reads.mockClear()));
  const release = holdBackTheRest();
  await renderApp({
    now,
    storage,
    records: withMedicines(yearsWithLooseEnds(1, at(now)), at(now)),
  });
  expect(screen.getByText('Sunday 10')).toBeOnTheScreen();
  expect(reads.mock.calls.flat(2)).toEqual([]);
  await release();
});

test('Today works while the rest is unread, and another screen waits for it', async () => {
  const release = holdBackTheRest();
  await renderApp({
    records: recordsWith({ habits: [aHabit()], expenses: [anExpense({ note: 'Soup' })] }),
  });
  await press('Stretch', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Stretch' })).toBeChecked();
  await press('Money', 'tab');
  expect(screen.getByLabelText('Opening')).toBeOnTheScreen();
  await release();
  expect(await screen.findByText('Soup')).toBeOnTheScreen();
});

test('a render that meets an unread part waits for it', async () => {
  jest.spyOn(firstReading, 'readForToday').mockResolvedValue();
  const release = holdBackTheRest();
  await renderApp({
    records: recordsWith({ plannerItems: [anItem({ start: '2026-03-01T09:00' })] }),
  });
  expect(await screen.findByRole('checkbox', { name: 'Pick up parcel' })).toBeOnTheScreen();
  await release();
});
