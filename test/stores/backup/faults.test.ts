import { sampleRecords } from '@/dev/sample/records';
import { eraseEverything } from '@/stores/backup/erase';
import { payBill } from '@/stores/bills';
import { deleteCategory } from '@/stores/money';
import { areRecordsReady, commit, currentRecords } from '@/stores/records';
import {
  addFile,
  backupText,
  everything,
  pathsUnder,
  restoreFile,
  someBytes,
} from '../../support/backups';
import { aBill, anExpense, aReminder, at, recordsWith } from '../../support/builders';
import { FAULTS, faultyPorts } from '../../support/faultyPhone';
import { createPhone, launchPhone } from '../../support/phone';

const expenses = sampleRecords(at())
  .expenses.all()
  .filter((_, i) => i % 9 === 0);
const records = recordsWith({
  expenses,
  bills: [aBill({ id: 'internet' })],
  reminders: [aReminder({ recurrence: null })],
});

let backup;

beforeAll(async () => {
  const phone = await launchPhone({
    records: recordsWith({ expenses: [anExpense()], bills: [aBill()] }),
  });
  await addFile(phone, 'One.pdf', someBytes(100, 1));
  await addFile(phone, 'Two.pdf', someBytes(50, 2));
  backup = await backupText(phone);
});

/** Each phone gives the same ids, so that every run of an action has the same result. */
async function freshPhone(used) {
  const phone = await createPhone({ ...faultyPorts(), records: used ? records : undefined });
  let ids = 0;
  phone.system.newId = () => `fresh-${++ids}`;
  await phone.launch();
  if (used) await addFile(phone, 'Old.pdf', someBytes(70, 3));
  return phone;
}

function moveExpenseToAnotherMonth() {
  const edited = { ...expenses[0], date: '2026-12-24' };
  return commit((before) => ({ ...before, expenses: before.expenses.put([edited]) }));
}

const restore = (phone) => restoreFile(phone, backup).catch(() => false);

describe.each([
  ['an edit', true, moveExpenseToAnotherMonth],
  ['Mark paid', true, () => payBill(currentRecords().bills.get('internet'))],
  ['a category delete', true, () => deleteCategory('food')],
  ['a restore', true, restore],
  ['a restore on a new install', false, restore],
  ['erasing', true, eraseEverything],
])('%s leaves the whole old state or the whole new one', (_, used, act) => {
  test.each(FAULTS)('when any one step %s', async (fault) => {
    const sound = await freshPhone(used);
    const before = everything(sound);
    sound.steps.count = 0;
    expect(await act(sound)).toBe(true);
    const [stepCount, after] = [sound.steps.count, everything(sound)];
    expect(after).not.toEqual(before);

    for (let step = 0; step < stepCount; step++) {
      const phone = await freshPhone(used);
      phone.steps.spoil(step, fault);
      const told = (await act(phone)) ? after : before;
      expect({ step, ...everything(phone) }).toEqual({ step, ...told });
      await phone.pendingAlerts();
      phone.endProcess();
      await phone.launch();
      expect({ step, ready: areRecordsReady(), ...everything(phone) }).toEqual({
        step,
        ready: true,
        ...told,
      });
      expect(pathsUnder(phone, 'documents/files')).toHaveLength(currentRecords().documents.size);
      expect(pathsUnder(phone, 'cache')).toEqual([]);
    }
  });
});

test('a backup that fails at any step shares no partial file and loses nothing', async () => {
  const sound = await freshPhone(true);
  sound.steps.count = 0;
  const [whole, before] = [await backupText(sound), everything(sound)];
  for (let step = 0; step < sound.steps.count; step++) {
    const phone = await freshPhone(true);
    phone.steps.spoil(step, 'fails');
    expect([whole, 'refused']).toContain(await backupText(phone).catch(() => 'refused'));
    expect(everything(phone)).toEqual(before);
  }
});
