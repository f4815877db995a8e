import fc from 'fast-check';
import * as v from 'valibot';
import config from '@/app.json';
import { Refusal } from '@/rules/refusal';
import { eraseEverything } from '@/stores/backup/erase';
import { describeSafely } from '@/stores/errors/diagnose';
import { readErrorLog } from '@/stores/errors/errorLog';
import { explainError, logError, shareErrorLog } from '@/stores/errors/report';
import { changeSettings, commit } from '@/stores/records';
import { backupText, restoreFile } from '../support/backups';
import { aReminder, recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

const LOG = 'documents/errors/log.txt';
const logText = async () => (await readErrorLog()).join('\n\n');
const coded = (code, message = 'Failed') => Object.assign(new Error(message), { code });

function thrownBy(task) {
  try {
    task();
  } catch (error) {
    return error;
  }
}

describe('what the user is told', () => {
  test.each([
    ['Android storage', [new Error('database or disk is full (code 13 SQLITE_FULL)')]],
    [
      'iOS storage',
      [new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "…"')],
    ],
    [
      'an Android file',
      coded(
        'ERR_UNABLE_TO_WRITE_HANDLE',
        "Unable to write to a file handle: 'No space left on device'",
      ),
    ],
    [
      'an iOS file',
      coded('ERR_UNEXPECTED', 'The file couldn’t be saved because there isn’t enough space.'),
    ],
    [
      'an iOS copy',
      coded(
        'ERR_UNEXPECTED',
        'You can’t save the file “a” because the volume “User” is out of space.',
      ),
    ],
  ])('to free space, when %s is full', async (_, error) => {
    await launchPhone();
    expect(explainError('saving', error, 'Not done.')).toBe(
      'Not done. Storage is full. Free some space and try again.',
    );
  });

  test('to try again, when a write fails for no known reason', async () => {
    const phone = await launchPhone();
    phone.storage.multiSet = () =>
      Promise.reject([new Error('disk I/O error (code 778 SQLITE_IOERR_WRITE)')]);
    expect(await changeSettings({ clock24: true })).toBe(false);
    expect(phone.lastNotice().text).toBe(
      'Could not save, so nothing was changed. Try again, and restart the phone if it goes on.',
    );
    expect(await logText()).toContain(
      `${new Date(Date.now()).toISOString()}\nDaykeep ${config.expo.version}, saving\nError code 778 SQLITE\n  at `,
    );
  });

  test.each([TypeError, Error])('that a rule’s %p is a fault in Daykeep', async (Kind) => {
    const phone = await launchPhone();
    await commit(function brokenRule() {
      throw new Kind('No space left on device');
    });
    expect(phone.lastNotice().text).toMatch(/changed\. This is a fault in Daykeep/);
    expect(await logText()).toContain(`Caused by ${Kind.name}\n  at brokenRule `);
  });

  test('a refusal’s own words, which are logged only if an error lies behind them', async () => {
    const phone = await launchPhone();
    expect(explainError('saving', new Refusal('Too late.'), 'Not done.')).toBe('Too late.');
    expect(await readErrorLog()).toEqual([]);
    const refusal = await restoreFile(phone, '{"a": oops}').catch((error) => error);
    expect(explainError('restoring', refusal, 'Not done.')).toBe(refusal.message);
    expect(await logText()).toMatch(/restoring\nRefusal\n[^]*Caused by SyntaxError/);
  });
});

describe('the log holds no text or file name', () => {
  const framed =
    'Bad title\n    at Sertraline (Sertraline.pdf:4711:4711)\n\n    at Sertraline:4711:1';
  const circular = new Error('Sertraline');
  circular.cause = circular;

  test.each([
    ['JSON', thrownBy(() => JSON.parse('{"title": Sertraline}'))],
    ['a schema', thrownBy(() => v.parse(v.number(), 'Sertraline'))],
    ['a path', new Error('/cache/Sertraline 4711.pdf: open failed: ENOENT (No such file)')],
    ['a message that looks like frames', new Error(framed)],
    [
      'a message that was changed afterwards',
      Object.assign(new Error('Other'), { stack: `Error: ${framed}` }),
    ],
    ['words that look like codes', new Error('ERR_SERTRALINE SQLITE_SERTRALINE (code 4711)')],
    ['a name and a code', Object.assign(coded('SERTRALINE'), { name: 'Sertraline' })],
    ['a refusal and its cause', new Refusal('“Sertraline”', { cause: [new Error(framed)] })],
    ['a circle of causes', circular],
    ['a string', framed],
    ['a record', { name: 'SertralineError', message: 'Sertraline', stack: framed }],
  ])('from %s', async (_, error) => {
    const phone = await launchPhone();
    logError('saving', error);
    await shareErrorLog();
    for (const bytes of [phone.exchange.shared[0].bytes, phone.files.bytesAt(LOG)]) {
      expect(Buffer.from(bytes).toString()).toContain('saving');
      expect(Buffer.from(bytes).toString()).not.toMatch(/sertraline|4711|\//i);
    }
  });

  test('whatever the message, the entry is the same', () => {
    const piece = fc.oneof(fc.string(), fc.constantFrom('\n', ': ', 'Error', '\n    at a (b:1:2)'));
    fc.assert(
      fc.property(fc.array(piece), (pieces) => {
        const [plain, hostile] = ['Plain', pieces.join('')].map((text) =>
          describeSafely(new Error(text)),
        );
        expect(hostile).toBe(plain);
      }),
      { seed: 1 },
    );
  });

  test('a Hermes stack keeps its names and positions', () => {
    const stack =
      'Error: Failed\n    at write (native)\n    at flush (address at /var/A1/Daykeep.app/main.jsbundle:1:52011)';
    expect(describeSafely(Object.assign(coded('ERR_UNEXPECTED'), { stack }))).toBe(
      'Error ERR_UNEXPECTED\n  at flush 1:52011',
    );
  });
});

test('the log keeps the last 50 different errors, and outlasts a restart', async () => {
  const phone = await launchPhone();
  for (let i = 1; i <= 60; i++) {
    logError('saving', coded(`ERR_${'A'.repeat(i)}`));
    await readErrorLog();
  }
  for (let i = 0; i < 100; i++) logError('setting alerts', coded('ERR_AGAIN'));
  await readErrorLog();
  await phone.launch();
  const entries = await readErrorLog();
  expect(entries).toHaveLength(50);
  expect(entries[0]).toContain(`ERR_${'A'.repeat(12)}\n`);
  expect(entries[49]).toContain('ERR_AGAIN');
});

test('a full disk loses neither the old entries nor the new', async () => {
  const phone = await launchPhone();
  for (const [activity, capacity] of [
    ['loading', Infinity],
    ['saving', 0],
    ['printing', Infinity],
  ]) {
    phone.files.capacity = capacity;
    logError(activity, new Error('Failed'));
    expect(await logText()).toContain(activity);
  }
  expect(await phone.files.readText(LOG)).toMatch(/loading[^]*saving[^]*printing/);
});

test('the log is in no backup, and erasing everything removes it', async () => {
  const phone = await launchPhone({ records: recordsWith({ reminders: [aReminder()] }) });
  logError('saving', coded('ERR_KEPT'));
  expect(await logText()).toContain('ERR_KEPT');
  expect(await backupText(phone)).not.toContain('ERR_KEPT');
  logError('printing', coded('ERR_ON_ITS_WAY'));
  await eraseEverything();
  expect(await readErrorLog()).toEqual([]);
  expect([...phone.files.contents.keys()]).toEqual([]);
});
