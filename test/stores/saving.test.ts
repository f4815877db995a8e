import fc from 'fast-check';
import { usualYears } from '@/dev/sample/records';
import { eachMonth } from '@/rules/time/days';
import { commit, currentRecords, replaceRecords, useRecordsStore } from '@/stores/records';
import { RecordKeeper } from '@/stores/saving/recordKeeper';
import { plainRecords } from '../support/backups';
import { anExpense, at, recordsWith } from '../support/builders';
import { FAULTS, faultyPorts } from '../support/faultyPhone';
import { createPhone, launchPhone } from '../support/phone';

const withExpense = (fields) => (records) => ({
  ...records,
  expenses: records.expenses.put([anExpense(fields)]),
});

test('ten years survive a restart, and a change then writes only its month', async () => {
  const phone = await launchPhone(faultyPorts());
  phone.storage.capacity = 64 * 1024 * 1024;
  const decade = usualYears(10, at());
  expect(await replaceRecords(decade)).toBe(true);
  await phone.launch();
  const rowsOf = (records) => JSON.stringify({ ...plainRecords(records), settings: null });
  expect(rowsOf(currentRecords()) === rowsOf(decade)).toBe(true);
  expect(phone.storage.disk.get('daykeep/root').length).toBeLessThan(1024);

  const writes = jest.spyOn(phone.storage, 'multiSet');
  await commit(withExpense({}));
  expect(writes.mock.calls.flat(3).join('').length).toBeLessThan(20_000);
});

test('a record larger than Android can read back is split, and never inside an emoji', async () => {
  const phone = await launchPhone(faultyPorts());
  for (const note of ['🙂'.repeat(600_000), `.${'🙂'.repeat(600_000)}`]) {
    await commit(withExpense({ id: 'long', note }));
    await phone.launch();
    expect(currentRecords().expenses.get('long').note === note).toBe(true);
  }
});

test('a change too large for the storage is refused, and leaves room for the next', async () => {
  const phone = await launchPhone(faultyPorts());
  await commit(withExpense({}));
  const before = currentRecords();
  expect(await commit(withExpense({ note: 'x'.repeat(7_000_000) }))).toBe(false);
  expect(phone.lastNotice()).toMatchObject({
    tone: 'bad',
    text: expect.stringContaining('Could not save'),
  });
  expect(currentRecords()).toBe(before);
  phone.storage.capacity = phone.storage.usedBytes;
  expect(await commit(withExpense({}))).toBe(true);
});

test('after any run of faults, a restart finds the last saved state or one whose save failed', async () => {
  const saves = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    date: fc.constantFrom('2026-11-01', '2026-12-01', null),
    note: fc.constantFrom('short', 'long'.repeat(300)),
    step: fc.nat(9),
    fault: fc.constantFrom(...FAULTS),
    restart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(saves, { maxLength: 20, size: 'max' }), async (run) => {
      const { storage, steps, endProcess } = faultyPorts();
      let keeper = new RecordKeeper(storage);
      let records = recordsWith();
      await keeper.save(records);
      let possible = [records];
      for (const { step, fault, restart, ...fields } of run) {
        const next = fields.date
          ? withExpense(fields)(records)
          : { ...records, expenses: records.expenses.remove([fields.id]) };
        steps.spoil(step, fault);
        await keeper.save(next).then(
          () => ([records, possible] = [next, [next]]),
          () => possible.push(next),
        );
        if (!restart) continue;
        endProcess();
        keeper = new RecordKeeper(storage);
        records = await keeper.load();
        expect(possible.map(plainRecords)).toContainEqual(plainRecords(records));
        possible = [records];
      }
      steps.plan = undefined;
      await keeper.save(recordsWith());
      expect([...storage.disk.keys()].filter((key) => key.includes('expenses/'))).toEqual([]);
    }),
  );
});

test('a long list of months is amended, and holds what was saved', async () => {
  const months = eachMonth('2025-01-01', '2026-12-01');
  const changes = fc.record({
    month: fc.constantFrom(...months),
    removes: fc.boolean(),
    restart: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(changes, { maxLength: 30, size: 'max' }), async (run) => {
      const expenses = months.map((id) => anExpense({ id, date: `${id}-01` }));
      const { storage } = await createPhone({ records: recordsWith({ expenses }) });
      let keeper = new RecordKeeper(storage);
      let records = await keeper.load();
      const writes = jest.spyOn(storage, 'multiSet');
      for (const { month, removes, restart } of run) {
        records = removes
          ? { ...records, expenses: records.expenses.remove([month]) }
          : withExpense({ id: month, date: `${month}-02` })(records);
        await keeper.save(records);
        if (!restart) continue;
        const saved = plainRecords(records);
        records = await (keeper = new RecordKeeper(storage)).load();
        expect(plainRecords(records)).toEqual(saved);
      }
      const isList = (key) => key.endsWith('/expenses');
      const whole = writes.mock.calls
        .flat(2)
        .filter(([key, text]) => isList(key) && text.includes('"value":{'));
      expect(whole.length).toBeLessThanOrEqual(run.length / 5);
      expect([...storage.values.keys()].filter(isList).length).toBeLessThanOrEqual(2);
    }),
    { numRuns: 30 },
  );
});

test('records of a newer version are left alone', async () => {
  const phone = await launchPhone();
  phone.storage.values.set('daykeep/root', '{"version":3}');
  await phone.launch();
  expect(useRecordsStore.getState()).toMatchObject({
    status: 'unreadable',
    problem: expect.stringContaining('newer Daykeep'),
  });
});

test('changes made at once are all kept', async () => {
  const phone = await launchPhone();
  await Promise.all([1, 2, 3].map(() => commit(withExpense({}))));
  await phone.launch();
  expect(currentRecords().expenses.size).toBe(3);
});

test('a row that restore would refuse is not saved', async () => {
  const phone = await launchPhone();
  expect(await commit(withExpense({ date: '2027-02-30' }))).toBe(false);
  expect(phone.storage.values.size).toBe(0);
});

test('Undo takes back its own change and no later one', async () => {
  const phone = await launchPhone();
  await commit(withExpense({ id: 'first' }), 'Added');
  const { undo } = phone.lastNotice();
  await commit(withExpense({ id: 'second' }));
  await undo();
  await phone.launch();
  expect(currentRecords().expenses.all()).toMatchObject([{ id: 'second' }]);
});
