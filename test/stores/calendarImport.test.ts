import { deleteScopes, openOccurrence } from '@/rules/planner/scope';
import { holdsImported } from '@/rules/transfer/changes';
import { setOccurrenceState } from '@/stores/agenda';
import { deleteForGood, putBack } from '@/stores/deleted';
import { deleteItem, editItem } from '@/stores/planner';
import { currentRecords } from '@/stores/records';
import {
  confirmImport,
  pickImport,
  reviewImport,
  undoImport,
  useImports,
} from '@/stores/transfer/importing';
import { atOnce, offerFile } from '../support/backups';
import { alarm, calendar, event, todo } from '../support/calendarFiles';
import { reasons, shown } from '../support/calendarTransfer';
import { launchPhone } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await launchPhone({ zone: 'America/Los_Angeles' });
});

async function bringIn(...parts) {
  offerFile(phone, calendar(...parts), 'calendar.ics');
  const pending = await pickImport(atOnce);
  await confirmImport(pending, pending.review.plan, atOnce);
  return pending.review.plan;
}
const undo = () => undoImport(useImports.getState().last);
const entries = () =>
  shown(currentRecords(), '2027-01-01', '2027-02-28', phone.region.zone).sort((a, b) =>
    a.start.localeCompare(b.start),
  );
const rows = () =>
  entries().map(({ start, title, state }) => `${start.slice(5)} ${title} ${state}`);
function open(index) {
  const { id, slot } = entries()[index].occurrence;
  return { id, ...openOccurrence(currentRecords(), currentRecords().plannerItems.get(id), slot) };
}

test('a to-do that starts on the 11th and is due on the 15th is due then, its alarm too', async () => {
  await bringIn(
    todo(
      'DTSTART;VALUE=DATE:20270111',
      'DUE;VALUE=DATE:20270115',
      alarm('TRIGGER;RELATED=END:PT0S'),
    ),
  );
  expect(rows()).toEqual(['01-15T00:00 Choir open']);
  expect(await phone.pendingAlerts()).toEqual(['2027-01-15T09:00 Choir']);
});

test('a repeating to-do lasts through the day on which it is due', async () => {
  await bringIn(
    todo('DTSTART;VALUE=DATE:20270111', 'DUE;VALUE=DATE:20270115', 'RRULE:FREQ=WEEKLY'),
  );
  expect(entries()[0].end).toBe('2027-01-15T23:59');
});

test.each([
  ['-//Fossify//NONSGML Event Calendar//EN', ['01-12T19:00', '01-19T19:00']],
  ['-//Example//EN', ['01-12T19:00', '01-18T19:00']],
])('the weekdays of a UTC repeat written by %s', async (writer, starts) => {
  await bringIn(
    `PRODID:${writer}`,
    event('DTSTART:20270113T030000Z', 'RRULE:FREQ=WEEKLY;BYDAY=TU'),
  );
  expect(rows().slice(0, 2)).toEqual(starts.map((start) => `${start} Choir open`));
});

describe('a newer export, in which a repeat was split and an event moved,', () => {
  const choir = (rule, sequence) =>
    event(
      'UID:choir',
      `SEQUENCE:${sequence}`,
      'DTSTART:20270104T190000',
      `RRULE:FREQ=WEEKLY;${rule}`,
    );
  const vet = (day, sequence) =>
    event('UID:vet', `SEQUENCE:${sequence}`, 'SUMMARY:Vet', `DTSTART:202701${day}T100000`);
  const OLDER = [choir('COUNT=3', 0), vet('20', 0)];
  const NEWER = [
    choir('COUNT=1', 1),
    event('UID:choir_R', 'DTSTART:20270111T200000', 'RRULE:FREQ=WEEKLY;COUNT=2'),
    vet('21', 1),
  ];

  test('updates both, keeps the ticks, and can be undone', async () => {
    await bringIn(...OLDER);
    for (const { occurrence } of entries().slice(0, 2))
      await setOccurrenceState(occurrence, 'done');
    const before = rows();
    expect(reasons((await bringIn(...NEWER)).adjusted)).toMatch(/replaces/);
    expect(rows()).toEqual([
      '01-04T19:00 Choir done',
      '01-11T20:00 Choir done',
      '01-18T20:00 Choir open',
      '01-21T10:00 Vet open',
    ]);
    await undo();
    expect(rows()).toEqual(before);
  });

  test('leaves alone what was edited here', async () => {
    await bringIn(...OLDER);
    await phone.advanceTo('2027-01-08T14:00');
    const { id, slot, draft } = open(3);
    await editItem({ id, slot, scope: 'all' }, { ...draft, title: 'Vet, with the cat' });
    expect(reasons((await bringIn(...NEWER)).leftOut)).toMatch(/changed it here/);
    expect(rows().at(-1)).toBe('01-20T10:00 Vet, with the cat open');
  });

  test('is not taken back by the older one', async () => {
    await bringIn(...NEWER);
    const before = rows();
    expect(reasons((await bringIn(...OLDER)).leftOut)).toMatch(/newer version/);
    expect(rows()).toEqual(before);
  });
});

describe('what was deleted here', () => {
  const FILE = [
    event('SUMMARY:Vet', 'DTSTART:20270110T100000'),
    event('UID:choir', 'DTSTART:20270111T190000', 'RRULE:FREQ=WEEKLY;COUNT=3'),
    event('UID:choir', 'RECURRENCE-ID:20270118T190000', 'DTSTART:20270119T190000'),
    event(
      'SUMMARY:Pay',
      'DTSTART:20270129T090000',
      'RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3',
    ),
  ];
  async function remove(index, scope) {
    const { id, slot } = open(index);
    await deleteItem({ id, slot, scope });
  }
  let whole;
  beforeEach(async () => {
    await bringIn(...FILE);
    whole = rows();
    await phone.advanceTo('2027-01-08T14:00');
  });

  test.each([
    ['a single event', 0, 'all'],
    ['a repeat', 1, 'all'],
    ['one date of a repeat', 1, 'one'],
    ['a moved date', 2, 'one'],
    ['one of a list of dates', 4, 'one'],
    ['the rest of a list of dates', 5, 'following'],
  ])('stays deleted for good, until the import is undone: %s', async (_, index, scope) => {
    const first = useImports.getState().last;
    await remove(index, scope);
    const left = rows();
    expect(left.length).toBeLessThan(whole.length);
    await deleteForGood(currentRecords().deletions.all());
    expect(reasons((await bringIn(...FILE)).leftOut)).toMatch(/you have (deleted|changed) it/);
    expect(rows()).toEqual(left);
    await undoImport(first);
    await bringIn(...FILE);
    expect(rows()).toEqual(whole);
  });

  test.each([
    ['put back', () => putBack(currentRecords().deletions.all()[0])],
    [
      'asked for',
      async () => {
        offerFile(phone, calendar(...FILE), 'calendar.ics');
        const pending = await reviewImport(
          await pickImport(atOnce),
          { answers: { deleted: 'in' } },
          atOnce,
        );
        await confirmImport(pending, pending.review.plan, atOnce);
      },
    ],
  ])('follows newer files again once it is %s', async (_, bringBack) => {
    await remove(0, 'all');
    await bringBack();
    expect(rows()).toEqual(whole);
    await bringIn(FILE[0].replace('T10', 'T11'));
    expect(rows()[0]).toBe('01-10T11:00 Vet open');
  });
});

test('undoing an import removes the parts that a repeat has since been split into', async () => {
  await bringIn(event('DTSTART:20270104T190000', 'RRULE:FREQ=WEEKLY'));
  const { id, slot, draft } = open(2);
  await editItem({ id, slot, scope: 'following' }, { ...draft, title: 'Band' });
  expect(holdsImported(currentRecords(), useImports.getState().last.rows)).toBe(true);
  await undo();
  expect(currentRecords().plannerItems.size).toBe(0);
});

test('the dates of "the last weekday of the month" can be deleted as one', async () => {
  await bringIn(
    event('DTSTART:20270129T090000', 'RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1'),
  );
  const opened = open(1);
  expect(deleteScopes(opened)).toContain('all');
  await deleteItem({ id: opened.id, slot: opened.slot, scope: 'all' }, 'Deleted');
  expect(currentRecords().plannerItems.size).toBe(0);
});

test.each([
  ['DTSTART;VALUE=DATE:99991231', 'DTEND;VALUE=DATE:99991231'],
  ['DTSTART:99991231T230000Z'],
  ['DTSTART;TZID=Europe/Berlin:99990101T100000', 'RRULE:FREQ=DAILY'],
  ['DTSTART:99990101T100000', 'RRULE:FREQ=MONTHLY;BYDAY=MO,TU;BYSETPOS=-1'],
])('an event at %s is left out, and the others come in', async (...lines) => {
  const plan = await bringIn(event(...lines), event('DTSTART:20270120T100000'));
  expect(reasons(plan.leftOut)).toMatch(/9999/);
  expect(rows()).toEqual(['01-20T10:00 Choir open']);
});
