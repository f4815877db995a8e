import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { toReminderDraft } from '@/rules/reminders/draft';
import { applyRestore, stageSnapshot } from '@/stores/backup/restore';
import { listSnapshots } from '@/stores/backup/snapshots';
import { payBill } from '@/stores/bills';
import { currentMoment } from '@/stores/clock';
import { setHabitDay, unarchiveHabit } from '@/stores/habits';
import { startLock } from '@/stores/lock';
import { areRecordsReady, changeSettings, currentRecords } from '@/stores/records';
import { saveReminder } from '@/stores/reminders';
import {
  atOnce,
  backupText,
  everything,
  plainBackup,
  repair,
  restoreFile,
} from '../../support/backups';
import { aHabit } from '../../support/builders';
import { figuresOf } from '../../support/figures';
import { createPhone, launchPhone } from '../../support/phone';

// These stand for what is on users' phones and in their files: never regenerate them.
const fixture = (name) => readFileSync(join(__dirname, '../../fixtures', name), 'utf8');
const parsed = (name) => JSON.parse(fixture(name));

/** What these fields meant is held by the figures below. */
const RESHAPED = [
  'since',
  'counted',
  'pastSchedules',
  'scheduleAnchor',
  'archivedFrom',
  'pauses',
  'pausedOn',
];

function expectVersion1Content(phone) {
  const { data, documents } = parsed('backup-v1.json');
  const { settings, ...collections } = data;
  const found = everything(phone);
  for (const stored of collections.documents)
    stored.localUri = documents.find(({ id }) => id === stored.id).base64;
  for (const [name, rows] of Object.entries(collections)) {
    expect(Object.keys(found[name])).toHaveLength(rows.length);
    for (const row of rows) {
      const kept = Object.entries(row).filter(([field]) => !RESHAPED.includes(field));
      expect(found[name][currentRecords()[name].keyOf(row)]).toMatchObject(
        Object.fromEntries(kept),
      );
    }
  }
  const { currencySymbol, weekStart, defaultSound, palette, scheme, clock24, lastUnits } = settings;
  expect(found.settings).toMatchObject({
    currencySymbol,
    weekStart,
    defaultSound,
    palette,
    scheme,
    clock24,
    lastUnits,
  });
}

async function launchStored({ values, files }) {
  const phone = await createPhone();
  phone.storage.values = new Map(Object.entries(values));
  for (const [path, base64] of Object.entries(files)) await phone.files.writeBase64(path, base64);
  await phone.launch();
  return phone;
}

async function launchRestored(backup) {
  const phone = await launchPhone();
  expect(await restoreFile(phone, backup)).toBe(true);
  return phone;
}

test('a version 1 store opens', async () => {
  const phone = await launchStored(parsed('store-v1.json'));
  expectVersion1Content(phone);
  expect(await phone.pendingAlerts()).not.toEqual([]);
});

test('a version 1 backup restores', async () => {
  expectVersion1Content(await launchRestored(fixture('backup-v1.json')));
});

// Three months of edits, pauses, splits and wrong clocks, with what version 1 showed at their end.
describe('a life in version 1', () => {
  const figures = () => figuresOf(currentRecords(), currentMoment());
  const named = (table, name) => table.all().find((row) => (row.title ?? row.name) === name);
  const openStore = () => launchStored(parsed('life-store-v1.json'));

  function figuresOfVersion1(name) {
    const shown = parsed(`${name}-figures-v1.json`);
    // Version 1 had this tick in the reminder's history, but wrongly left it out of the agenda.
    if (name === 'life')
      shown.agenda['reminder Physio exercises'].push('2026-11-28 18:00 done 22:00');
    // An open today, a Friday, is no longer held against its weekday, and a weekly target's streak
    // is now seven days for each week met.
    if (name === 'life') {
      for (const id of ['v1-11', 'v1-12', 'v1-13']) shown.habits[id].weekdays[4].scheduled--;
      shown.habits['v1-13'].bestWeekday = 5;
      Object.assign(shown.habits['v1-12'], { currentStreak: 98, bestStreak: 98 });
    }
    return shown;
  }

  async function recoverFromSnapshot() {
    const phone = await launchStored({ ...parsed('life-store-v1.json'), values: {} });
    expect(areRecordsReady()).toBe(false);
    const [snapshot] = await listSnapshots();
    expect(await applyRestore(await stageSnapshot(snapshot, atOnce))).toBe(true);
    return phone;
  }

  describe.each([
    ['its store', 'life', openStore],
    ['its snapshot', 'life', recoverFromSnapshot],
    ['its backup', 'life', () => launchRestored(fixture('life-backup-v1.json'))],
    [
      'a backup with no optional field',
      'plain',
      () => launchRestored(fixture('plain-backup-v1.json')),
    ],
  ])('%s', (_, name, open) => {
    test('shows the same figures, also after a restart', async () => {
      const phone = await open();
      expect(figures()).toEqual(figuresOfVersion1(name));
      await phone.launch();
      expect(figures()).toEqual(figuresOfVersion1(name));
    });

    test('keeps its notes, readings, lab summaries and files', async () => {
      const found = everything(await open());
      const { data, documents } = parsed('life-backup-v1.json');
      for (const kind of ['notes', 'vitals', 'labSummaries'])
        for (const row of data[kind]) expect(found[kind][row.id]).toMatchObject(row);
      for (const { id, base64 } of documents) expect(found.documents[id].localUri).toBe(base64);
    });

    test('can be changed, backed up and restored on another phone', async () => {
      const phone = await open();
      const { reminders, habits, bills } = currentRecords();
      const [bins, piano, water] = [
        named(reminders, 'Bins'),
        named(habits, 'Piano'),
        named(bills, 'Water'),
      ];
      expect([
        await changeSettings({ defaultSound: 'harp' }),
        await saveReminder({ ...toReminderDraft(bins), times: ['21:15'] }, bins.id),
        await setHabitDay(piano.id, '2027-01-08', 'done'),
        await payBill(water),
      ]).not.toContain(false);
      const changed = { records: everything(phone), figures: figures() };
      expect(changed.records.settings.defaultSound).toBe('harp');
      expect(changed.figures.reminders[bins.id].next).toBe('2027-01-12T21:15');
      expect(changed.figures.bills[water.id].payments).toEqual(['2026-11-20 2027-01-08 6400']);

      await phone.launch();
      expect({ records: everything(phone), figures: figures() }).toEqual(changed);
      const other = await launchRestored(await backupText(phone));
      expect({ records: everything(other), figures: figures() }).toEqual(changed);
    });
  });

  test.each([
    ['store', openStore],
    ['snapshot', recoverFromSnapshot],
  ])('the app lock is still on after opening its %s', async (_, open) => {
    const phone = await open();
    const stop = startLock('active');
    await new Promise(setImmediate);
    stop();
    expect(phone.screenLock.prompts).toHaveLength(1);
  });

  test.each([
    ['its root', /root/, () => '{'],
    ['its settings', /settings/, () => '{'],
    ['a list of parts', /expenses$/, (text) => text.replace('2026-12', '2026-02')],
    ['a part', /snoozes\//, (text) => text.slice(1)],
    ['a row', /habits\//, (text) => text.replace('"archived"', '"archivee"')],
  ])('damage to %s is repaired from its snapshot', async (_, place, damage) => {
    const store = parsed('life-store-v1.json');
    const key = Object.keys(store.values).find((name) => place.test(name));
    store.values[key] = damage(store.values[key]);
    const phone = await launchStored(store);
    expect([areRecordsReady(), currentRecords().device.appLock]).toEqual([false, true]);
    await repair();
    await phone.launch();
    expect(figures()).toEqual(figuresOfVersion1('life'));
  });

  test('its store opens on a phone too full to migrate it', async () => {
    const phone = await createPhone();
    const values = Object.entries(parsed('life-store-v1.json').values);
    phone.storage.values = new Map(values);
    jest.spyOn(phone.storage, 'multiSet').mockRejectedValue(new Error('The disk is full.'));
    await phone.launch();
    expect(figures()).toEqual(figuresOfVersion1('life'));
    expect([...phone.storage.values]).toEqual(values);
  });

  test('the phone keeps its backup dates and its snoozes', async () => {
    const phone = await openStore();
    expect(currentRecords().device).toMatchObject({
      lastBackupAt: '2026-12-06T11:00:00.000Z',
      unbackedSince: '2026-12-06',
      backupNudgeDismissedOn: '2027-01-08',
    });
    expect(await phone.pendingAlerts()).toEqual(
      expect.arrayContaining([
        '2027-01-08T13:57 Antibiotic',
        '2027-01-08T13:57 Collect the prescription',
      ]),
    );
  });
});

test('an archived habit rests from after its last check when a backup does not say when', async () => {
  const habit = aHabit({ archived: true });
  const habitChecks = ['2027-01-04', '2027-01-05'].map((date) => ({
    habitId: habit.id,
    date,
    done: true,
  }));
  await launchRestored(plainBackup({ habits: [habit], habitChecks }));
  await unarchiveHabit(habit.id);
  const { habits } = figuresOf(currentRecords(), currentMoment());
  expect(habits[habit.id]).toMatchObject({ currentStreak: 2, missed: 0 });
});

test('a version 1 habit keeps its first weekday, and the end that its count had', async () => {
  const { schedule } = aHabit();
  const habits = [
    aHabit({ schedule: { ...schedule, timesPerWeek: 3 } }),
    aHabit({
      schedule: { ...schedule, count: 3 },
      pauses: [{ from: '2027-01-05', to: '2027-01-05' }],
    }),
  ];
  const backup = plainBackup({ habits });
  backup.data.settings.weekStart = 0;
  await launchRestored(backup);
  expect(currentRecords().habits.all()).toMatchObject([
    { weekStart: 0 },
    { schedule: { until: '2027-01-05' } },
  ]);
});
