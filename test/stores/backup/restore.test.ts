import { sampleRecords } from '@/dev/sample/records';
import { isBackupOverdue } from '@/rules/backup/status';
import { MAX_DOCUMENT_BYTES } from '@/rules/documents/schema';
import { confirmBackupSaved, makeBackup, shareBackup } from '@/stores/backup/backUp';
import { SLICE_BYTES } from '@/stores/backup/disk';
import { applyRestore, pickBackup, stageSnapshot } from '@/stores/backup/restore';
import { listSnapshots } from '@/stores/backup/snapshots';
import { documentPath } from '@/stores/documents';
import { createPace } from '@/stores/pace';
import { changeDevice, changeSettings, currentRecords } from '@/stores/records';
import {
  addFile,
  atOnce,
  backupText,
  everything,
  offerFile,
  pathsUnder,
  plainBackup,
  restoreFile,
  someBytes,
  spend,
} from '../../support/backups';
import { anExpense, aReminder, at, recordsWith } from '../../support/builders';
import { launchPhone } from '../../support/phone';

const aFile = (fields = {}) => ({
  id: 'd',
  name: 'Scan.pdf',
  mimeType: 'application/pdf',
  base64: 'QUJD',
  ...fields,
});

function reversed(value) {
  if (Array.isArray(value)) return value.map(reversed);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value)
      .map(([key, inner]) => [key, reversed(inner)])
      .reverse(),
  );
}

describe('a backup', () => {
  const scan = someBytes(SLICE_BYTES * 2 + 1);
  let text, before;

  beforeAll(async () => {
    const phone = await launchPhone({ records: sampleRecords(at()) });
    await spend({ note: '€ 🙂 \ud83d "base64":"\\' });
    await addFile(phone, 'Scan "1".pdf', scan);
    await addFile(phone, 'Empty', new Uint8Array());
    await phone.files.remove(documentPath(await addFile(phone, 'Lost.pdf', someBytes(5))));
    [text, before] = [await backupText(phone), everything(phone)];
  });

  test('is plain JSON, with a record but no file for a document whose file is missing', () => {
    const { data, ...rest } = JSON.parse(text);
    expect(rest).toMatchObject({
      format: 'daily-backup',
      schemaVersion: 2,
      exportedAt: '2027-01-08T12:50:00.000Z',
    });
    expect(Object.keys(data)).toEqual(expect.arrayContaining(Object.keys(plainBackup().data)));
    expect(data.documents).toHaveLength(3);
    expect(Object.fromEntries(rest.documents.map(({ name, base64 }) => [name, base64]))).toEqual({
      'Scan "1".pdf': Buffer.from(scan).toString('base64'),
      Empty: '',
    });
  });

  test.each([
    ['as written', (own) => own],
    ['re-indented', (own) => JSON.stringify(JSON.parse(own), null, 4).replaceAll('\n', '\r\n')],
    ['reordered', (own) => JSON.stringify(reversed(JSON.parse(own)))],
    ['with a byte-order mark', (own) => `\ufeff${own}`],
    ['with escapes', (own) => own.replaceAll('/', '\\/').replaceAll('+', '\\u002B')],
  ])('restores on another phone %s', async (_, rewrite) => {
    const phone = await launchPhone({ zone: 'America/New_York' });
    await addFile(phone, 'Old.pdf', someBytes(9));
    expect(await restoreFile(phone, rewrite(text))).toBe(true);
    // The old document's file stays, for undoing this.
    expect(pathsUnder(phone, 'documents/files')).toHaveLength(3);
    expect(pathsUnder(phone, 'cache')).toEqual([]);
    await phone.launch();
    expect(everything(phone)).toEqual(before);
  });

  const edited = (change) => (own) => {
    const file = JSON.parse(own);
    change(file);
    return JSON.stringify(file);
  };

  test.each([
    [
      'an amount changed',
      edited(({ data }) => (data.expenses[5].amountMinor += 8000)),
      'damaged in Expenses.',
    ],
    ['a tick missing', edited(({ data }) => data.occurrenceMarks.pop()), 'in Ticks and skips.'],
    [
      'an optional list missing',
      edited(({ data }) => delete data.billPayments),
      'in Bill payments.',
    ],
    [
      'a setting changed',
      edited(({ data }) => (data.settings.currencySymbol = '#')),
      'in Settings.',
    ],
    ['another date', (own) => own.replace('2027', '2026'), 'in its date'],
    [
      'a document missing',
      edited((file) => (file.documents = file.documents.filter(({ name }) => name !== 'Empty'))),
      'Damaged: Empty',
    ],
  ])('is refused with %s', async (_, damage, message) => {
    const phone = await launchPhone();
    await expect(restoreFile(phone, damage(text))).rejects.toThrow(message);
    expect([phone.storage.values.size, pathsUnder(phone, '')]).toEqual([0, []]);
  });

  test.each([
    ['a stretch cut out', 400_000, ''],
    ['a letter changed', 4, 'AAAA'],
    ['a stray quote', 1, '"'],
  ])('names a document with %s, and can restore all the rest', async (_, length, inItsPlace) => {
    const phone = await launchPhone();
    const from = text.indexOf(Buffer.from(scan.subarray(0, 30)).toString('base64')) + 1000;
    offerFile(phone, text.slice(0, from) + inItsPlace + text.slice(from + length));
    const staged = await pickBackup(atOnce);
    expect([staged.damagedFiles, phone.storage.values.size]).toEqual([['Scan "1".pdf'], 0]);
    await applyRestore(staged);
    const lost = Object.values(before.documents).find(({ name }) => name === 'Scan "1".pdf');
    const documents = { ...before.documents, [lost.id]: { ...lost, localUri: null } };
    expect(everything(phone)).toEqual({ ...before, documents });
  });

  test('can be cancelled while it is written or read, and leaves nothing behind', async () => {
    const phone = await launchPhone();
    await addFile(phone, 'Scan.pdf', scan);
    const paths = pathsUnder(phone, '');
    offerFile(phone, text);
    for (const job of [makeBackup, pickBackup]) {
      const control = new AbortController();
      await expect(job(createPace(control.signal, () => control.abort()))).rejects.toThrow(
        'cancelled',
      );
      expect(pathsUnder(phone, '')).toEqual(paths);
    }
  });
});

describe('a refused file changes nothing', () => {
  const whole = JSON.stringify(plainBackup({}, [aFile()]));
  const withBase64 = (base64) => plainBackup({}, [aFile({ base64 })]);
  const expense = anExpense({ id: 'twice' });

  test.each([
    ['empty', '', 'This file is empty.'],
    ['malformed', '{"format": daily-backup}', 'not valid JSON'],
    ['followed by more', whole + whole, 'not valid JSON'],
    ['cut in its records', whole.slice(0, 150), 'cut short'],
    ['cut in a document', whole.slice(0, -6), 'cut short'],
    ['a picture', new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), 'not a Daykeep backup'],
    ['a table', 'date,amount\n', 'not a Daykeep backup'],
    ['another format', { ...plainBackup(), format: 'other' }, 'not a Daykeep backup'],
    ['Latin-1', Buffer.from(whole.replace('€', 'é'), 'latin1'), 'not UTF-8'],
    ['UTF-16', Buffer.from(`\ufeff${whole}`, 'utf16le'), 'not UTF-8'],
    ['newer', { format: 'daily-backup', schemaVersion: 3, base64: '?' }, 'newer Daykeep'],
    ['without a version', { ...plainBackup(), schemaVersion: undefined }, 'version number'],
    ['without a date', { ...plainBackup(), exportedAt: 'lately' }, 'no valid date'],
    [
      'incomplete',
      plainBackup({ bills: undefined, notes: {}, settings: null }),
      'missing: Bills, Notes, Settings.',
    ],
    ['without files', { ...plainBackup(), documents: undefined }, 'missing: Document files.'],
    [
      'a duplicate record',
      plainBackup({ expenses: [expense, { ...expense, date: '2020-01-01' }] }),
      'duplicate id (Expenses, “twice”)',
    ],
    ['a duplicate file', plainBackup({}, [aFile(), aFile()]), 'duplicate id (Document files, “d”)'],
    [
      'an invalid amount',
      plainBackup({ expenses: [expense, anExpense({ amountMinor: -5 })] }),
      'invalid record (Expenses, number 2, “amountMinor”). It cannot be less than 1.',
    ],
    [
      'a fraction of a cent',
      plainBackup({ expenses: [anExpense({ amountMinor: 1.5 })] }),
      '“amountMinor”). It needs a whole number.',
    ],
    [
      'a blank title',
      plainBackup({ reminders: [aReminder({ title: ' ' })] }),
      '“title”). It is empty.',
    ],
    [
      'a missing field',
      plainBackup({ expenses: [anExpense({ note: undefined })] }),
      '“note”). It is missing.',
    ],
    ['a null record', plainBackup({ notes: [null] }), '(Notes, number 1). It cannot be null.'],
    ...['QU!D', 'QUJDR', 'QQ==QUJD', 'QU\\D', 'QU  ', '===='].map((base64) => [
      `the base64 ${base64}`,
      withBase64(base64),
      'Damaged: Scan.pdf',
    ]),
  ])('%s', async (_, content, message) => {
    const phone = await launchPhone();
    await addFile(phone, 'Mine.pdf', someBytes(9));
    const state = () => [currentRecords(), [...phone.storage.values], [...phone.files.contents]];
    const before = state();
    await expect(restoreFile(phone, content)).rejects.toThrow(message);
    expect(state()).toEqual(before);
  });

  test('a document over 25 MB, where one of exactly 25 MB restores', async () => {
    const phone = await launchPhone();
    const ofSize = (size) => withBase64(Buffer.alloc(size).toString('base64'));
    await expect(restoreFile(phone, ofSize(MAX_DOCUMENT_BYTES + 1))).rejects.toThrow(
      'is over 25 MB',
    );
    expect(await restoreFile(phone, ofSize(MAX_DOCUMENT_BYTES))).toBe(true);
  });

  test('too little space, which also stops a backup', async () => {
    const phone = await launchPhone();
    phone.files.capacity = 100;
    await expect(restoreFile(phone, withBase64('AAAA'))).rejects.toThrow('No space');
    await expect(makeBackup(atOnce)).rejects.toThrow('No space');
    expect(pathsUnder(phone, '')).toEqual([]);
  });
});

test('a backup’s ids and paths never become paths on the phone', async () => {
  const phone = await launchPhone();
  const { base64, ...described } = aFile({
    sizeBytes: 1,
    addedAt: '2027-01-01',
    localUri: 'snapshots/1.json',
  });
  const ids = ['../up', 'no file'];
  await restoreFile(
    phone,
    plainBackup({ documents: ids.map((id) => ({ ...described, id })) }, [
      aFile({ id: '../up' }),
      aFile({ id: 'no record' }),
    ]),
  );
  for (const { localUri } of currentRecords().documents.all())
    expect(localUri).toMatch(/^files\/id-\d+$/);
  expect(everything(phone).documents).toMatchObject({
    '../up': { localUri: base64, sizeBytes: 3 },
    'no file': { localUri: null },
    'no record': { localUri: base64, name: 'Scan.pdf' },
  });
});

test.each([
  ['alone', (filling) => filling],
  [
    'as its notes',
    (filling) => JSON.stringify(plainBackup()).replace('"notes":[', `"notes":[${filling}{}`),
  ],
])('30 MB of “{},” %s is refused before much of it is parsed', async (_, around) => {
  const phone = await launchPhone();
  offerFile(phone, around('{},'.repeat(10_000_000)));
  const parse = jest.spyOn(JSON, 'parse');
  const error = await pickBackup(atOnce).catch((refusal) => refusal);
  const parsed = parse.mock.calls.reduce((sum, [text]) => sum + text.length, 0);
  parse.mockRestore();
  expect(error.message).toBe('This file is not a Daykeep backup.');
  expect(parsed).toBeLessThan(100_000);
});

test('the same brackets in what a user wrote restore', async () => {
  const phone = await launchPhone();
  await spend({ note: '"{},'.repeat(200_000) });
  expect(await restoreFile(phone, await backupText(phone))).toBe(true);
});

test('an invalid stored row is named, and spoils neither a backup nor a snapshot', async () => {
  const [good, bad] = [anExpense(), anExpense({ amountMinor: -1 })];
  const phone = await launchPhone({ records: recordsWith({ expenses: [good, bad] }) });
  const backup = await makeBackup(atOnce);
  const snapshot = await stageSnapshot((await listSnapshots())[0], atOnce);
  const file = JSON.parse(await phone.files.readText(backup.path));
  for (const { invalid } of [backup, snapshot, file])
    expect(invalid).toEqual([{ name: 'expenses', row: bad }]);
  await restoreFile(phone, file);
  for (const { expenses } of [currentRecords(), snapshot.records])
    expect(expenses.all()).toEqual([good]);
});

test('a backup that the disk spoils as it is written is not called made', async () => {
  const phone = await launchPhone();
  await spend({ note: 'Lunch' });
  const openWriter = phone.files.openWriter.bind(phone.files);
  phone.files.openWriter = async (path) => {
    const { write, close } = await openWriter(path);
    return {
      close,
      write: (bytes) => write(Buffer.from(`${Buffer.from(bytes)}`.replace('Lunch', 'Munch'))),
    };
  };
  await expect(makeBackup(atOnce)).rejects.toThrow('No backup was made');
  expect(pathsUnder(phone, 'cache')).toEqual([]);
});

test('restoring rebuilds the alerts', async () => {
  const phone = await launchPhone({ records: recordsWith({ reminders: [aReminder()] }) });
  await restoreFile(
    phone,
    plainBackup({ reminders: [aReminder({ title: 'Call', recurrence: null })] }),
  );
  expect(await phone.pendingAlerts()).toEqual(['2027-01-08T17:00 Call']);
});

test.each([true, undefined])('the phone keeps its own lock setting, %s', async (appLock) => {
  const phone = await launchPhone();
  await changeDevice({ appLock });
  await changeSettings({ hideAlertTitles: appLock });
  const settings = {
    ...plainBackup().data.settings,
    appLock: !appLock,
    hideAlertTitles: !appLock,
    lastZone: 'Asia/Tokyo',
    unbackedSince: '2020-01-01',
  };
  await restoreFile(phone, plainBackup({ settings }));
  const { settings: restored, device } = currentRecords();
  expect(restored).toMatchObject({ hideAlertTitles: true, currencySymbol: '€' });
  expect({ ...device, clock: undefined }).toEqual({
    appLock,
    lastBackupAt: '2027-01-05T09:00:00.000Z',
  });
});

test('a backup carries nothing that belongs to the phone', async () => {
  const phone = await launchPhone();
  await changeDevice({ appLock: true, lastZone: 'Asia/Tokyo' });
  await spend();
  expect(await backupText(phone)).not.toMatch(/appLock|lastZone|unbackedSince|"device"/);
});

test('a backup counts only once the user says that it is saved, and only for what it holds', async () => {
  const phone = await launchPhone();
  await spend();
  const backup = await makeBackup(atOnce);
  await shareBackup(backup);
  expect(phone.exchange.shared).toMatchObject([{ name: 'daykeep-backup-2027-01-08.json' }]);
  expect(currentRecords().device.lastBackupAt).toBeUndefined();
  await confirmBackupSaved(backup);
  expect(currentRecords().device).toMatchObject({
    lastBackupAt: backup.exportedAt,
    unbackedSince: undefined,
  });
  await spend();
  await confirmBackupSaved(backup);
  expect(currentRecords().device.unbackedSince).toBe('2027-01-08');
});

test.each([
  [{}, '2030-01-01', false],
  [{ unbackedSince: '2027-01-01' }, '2027-01-31', false],
  [{ unbackedSince: '2027-01-01' }, '2027-02-01', true],
  [{ unbackedSince: '2027-01-01', backupNudgeDismissedOn: '2027-03-01' }, '2027-03-31', false],
  [{ unbackedSince: '2027-01-01', backupNudgeDismissedOn: '2027-03-01' }, '2027-04-01', true],
])('with %j, a backup is overdue on %s: %s', (settings, today, overdue) => {
  expect(isBackupOverdue(settings, today)).toBe(overdue);
});

test('a document that cannot be read is named, and leaves no half-written backup', async () => {
  const phone = await launchPhone();
  await addFile(phone, 'Visa.pdf', someBytes(9));
  const fail = () => Promise.reject(new Error('I/O error'));
  jest
    .spyOn(phone.files, 'openReader')
    .mockImplementationOnce(fail)
    .mockResolvedValueOnce({ read: fail, close: async () => undefined });
  await expect(backupText(phone)).rejects.toThrow('“Visa.pdf” could not be read');
  await expect(backupText(phone)).rejects.toThrow('“Visa.pdf” could not be read');
  expect(pathsUnder(phone, 'cache/outgoing')).toEqual([]);
});
