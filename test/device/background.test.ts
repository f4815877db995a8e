import { system } from '@/device/system';
import { makeBackup } from '@/stores/backup/backUp';
import { SLICE_BYTES } from '@/stores/backup/disk';
import { applyRestore, pickBackup } from '@/stores/backup/restore';
import { isDaily, listSnapshots, readSnapshot } from '@/stores/backup/snapshots';
import { createPace } from '@/stores/pace';
import { addFile, offerFile, someBytes } from '../support/backups';
import { aReminder, recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

afterEach(() => jest.restoreAllMocks());

/** A paused Android activity runs the JavaScript thread's queue, but no timer. */
function pauseActivity() {
  const { setImmediate } = jest.requireActual('node:timers');
  globalThis.requestIdleCallback = (callback) => setImmediate(callback);
  for (const timer of ['setTimeout', 'setInterval', 'requestAnimationFrame']) {
    jest.spyOn(globalThis, timer).mockImplementation(() => {
      throw new Error(`${timer} would wait until the user came back.`);
    });
  }
}

test('a backup, a restore and a snapshot finish with the app in the background', async () => {
  const reminders = Array.from({ length: 2000 }, () => aReminder({ title: 'x'.repeat(120) }));
  const phone = await launchPhone({ records: recordsWith({ reminders }) });
  await addFile(phone, 'scan.pdf', someBytes(SLICE_BYTES));
  await phone.advanceTo('2027-01-08T14:00');
  phone.system.whenIdle = system.whenIdle;
  pauseActivity();
  const newPace = () => createPace(new AbortController().signal, () => undefined);

  const backup = await makeBackup(newPace());
  offerFile(phone, phone.files.bytesAt(backup.path));
  expect(await applyRestore(await pickBackup(newPace()))).toBe(true);
  const snapshot = (await listSnapshots()).find(isDaily);
  expect(snapshot.taken.local).toBe('2027-01-08T14:00');
  expect((await readSnapshot(snapshot, newPace())).records.reminders.size).toBe(2000);
});
