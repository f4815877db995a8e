import { anItem, aReminder, recordsWith } from '../support/builders';
import { alarm, calendar, event, todo } from '../support/calendarFiles';
import { imported, zipOf } from '../support/transfer';
import { expect, test } from './fixtures';
import { exportFile, leaveTransferFor, openTransfer, pickFile } from './transferFlow';

const eastern = (name, time) => `${name};TZID=Eastern Standard Time:202701${time}00`;

const WORK = calendar(
  event(
    'UID:call',
    'SUMMARY:Call',
    eastern('DTSTART', '07T0900'),
    'DURATION:PT1H',
    'RRULE:FREQ=DAILY;COUNT=3',
    alarm('TRIGGER:-PT10M'),
  ),
  event(
    'UID:call',
    'SUMMARY:Call',
    eastern('RECURRENCE-ID', '09T0900'),
    eastern('DTSTART', '09T0500'),
    'DURATION:PT1H',
  ),
  event('SUMMARY:Offsite', 'DTSTART;VALUE=DATE:20270108', 'STATUS:CANCELLED'),
  event('SUMMARY:Payroll', 'DTSTART;VALUE=DATE:20270115', 'RRULE:FREQ=MONTHLY;BYMONTHDAY=1,15'),
);

test('a calendar is previewed, imported once, shown in local time, and rings', async ({
  app,
  page,
}) => {
  await app.open();
  await openTransfer(app);
  await pickFile(app, page, 'work.ics', WORK);
  await expect(app.control('group', 'Planner items: 4')).toBeVisible();
  await expect(app.text('It is cancelled.')).toBeVisible();
  await expect(app.text(/comes in as 2 items with the same dates/)).toBeVisible();
  await app.tap('Import');
  await pickFile(app, page, 'work.ics', WORK);
  await expect(app.control('group', 'Already here: 2')).toBeVisible();
  await app.tap('Close');

  await leaveTransferFor(app, 'Planner');
  await expect(app.button(/^Call, 15:00–16:00/)).toBeVisible();
  await app.tap('Next day');
  await expect(app.button(/^Call/)).toHaveAccessibleName(/11:00–12:00/);
  await app.advanceTo('2027-01-08T14:50');
  await expect(app.alert('Call')).toBeVisible();
});

test('Google’s ZIP of calendars comes in together, and can be undone', async ({ app, page }) => {
  const home = calendar(todo('SUMMARY:Réparer le vélo', 'DUE;VALUE=DATE:20270108'));
  const [{ id }] = imported(home).rows.plannerItems;
  await app.open({ records: recordsWith({ deletedImports: [{ id, importId: id }] }) });
  await openTransfer(app);
  await pickFile(app, page, 'me.ical.zip', zipOf({ 'Work.ics': WORK, 'Home.ics': home }));
  await expect(app.control('group', 'Planner items: 4')).toBeVisible();
  await app.tap('Include what you deleted');
  await expect(app.control('group', 'Planner items: 5')).toBeVisible();
  await app.tap('Import');
  await leaveTransferFor(app, 'Today');
  await expect(app.text('Réparer le vélo')).toBeVisible();

  await openTransfer(app);
  await app.tap('Undo the import');
  await app.tap('Remove');
  await leaveTransferFor(app, 'Planner');
  await expect(app.text('Nothing planned')).toBeVisible();
});

test('the planner leaves without the reminders, which have a file of their own', async ({
  app,
  page,
}) => {
  const plannerItems = [anItem({ type: 'appointment', title: 'Dentist' })];
  await app.open({ records: recordsWith({ plannerItems, reminders: [aReminder()] }) });
  await openTransfer(app);
  const titlesIn = async (row) => (await exportFile(app, page, row)).match(/(?<=SUMMARY:).+/g);
  expect(await titlesIn('Planner')).toEqual(['Dentist']);
  expect(await titlesIn('Reminders')).toEqual(['Tablets']);
});
