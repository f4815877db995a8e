import { aReminder, recordsWith } from '../support/builders';
import { aMedicine, aStock } from '../support/medicines';
import { expect, test } from './fixtures';

async function openMedicines(app) {
  await app.more('Health');
  await app.segment('Medicines');
}

for (const textScale of [1, 2]) {
  const open = (app, clock, reminders = [], rows = {}) =>
    app.open({
      now: `2027-01-08T${clock}`,
      textScale,
      records: recordsWith({ reminders, ...rows }),
    });

  test.describe(`at ${textScale * 100}% text`, { tag: textScale > 1 ? '@tour' : [] }, () => {
    test('a medicine set up at 08:30 records that morning, runs low and is refilled', async ({
      app,
    }) => {
      await open(app, '08:30');
      await openMedicines(app);
      await app.tap('Add a medicine');
      await app.fill('Title', 'Heart tablets');
      await app.fill('Dose', 'half');
      await app.tap('Save');
      await expect(app.text('Enter a number, such as 2 or 0.5.')).toBeVisible();
      await app.fill('Dose', '1,5');
      await app.fill('In stock', '9');
      await app.tap('Save');
      await app.tap('I took it at 08:00');
      await expect(app.button('Heart tablets, 1½ tablets · 08:00')).toBeVisible();
      await expect(app.text('1 of 1 taken')).toBeVisible();

      await app.tap('Back');
      await app.tab('Today');
      await expect(app.text('9 left · 6 days')).toBeVisible();
      await app.check('Heart tablets').click();
      await expect(app.text('10½ left · 7 days')).toBeVisible();
      await app.tap('Refill Heart tablets');
      await app.fill('Added', '30');
      await expect(app.text('That makes 40½ tablets.')).toBeVisible();
      await app.tap('Save');
      await expect(app.button('Refill Heart tablets')).toBeHidden();
    });

    test('doses of one minute share an alert and a tap, and one can be put off alone', async ({
      app,
    }) => {
      await open(
        app,
        '07:55',
        ['Amber', 'Blue', 'Coral'].map((title) => aMedicine({ title, times: undefined })),
      );
      await app.tab('More');
      await app.advanceTo('2027-01-08T08:01');
      await app.alert('3 medicines, Fri 8 Jan at 08:00').getByRole('button').first().click();
      await app.tap('Amber, 1 tablet');
      await app.tap('Snooze Today 08:00');
      await app.tap('Back');
      await expect(app.text('08:00 · snoozed until 08:11 · 1 tablet')).toBeVisible();
      await app.advanceTo('2027-01-08T08:13');
      await app.alert('Amber').getByRole('button', { name: 'Done' }).click();
      await app.tap('Take the rest, 08:00');
      await expect(app.text('Took 2 medicines')).toBeVisible();
      await expect(app.check('Coral')).toBeChecked();
    });

    test('an as-needed dose takes one tap, and its time can be corrected', async ({ app }) => {
      await open(app, '09:10', [
        aMedicine({ title: 'Pain relief', asNeeded: true, stock: aStock(20) }),
      ]);
      await openMedicines(app);
      await app.button('Took one: Pain relief').dblclick();
      await expect(app.text('19 left')).toBeVisible();
      await app.tap('Pain relief, Last taken 09:10 1 tablet in the past 24 hours');
      await app.tap(/^Today 09:10/);
      await app.pick('Taken at', '10:00');
      await app.tap('Save');
      await expect(app.text('Choose a time that has passed.')).toBeVisible();
      await app.pick('Taken at', '06:45');
      await app.tap('Save');
      await expect(app.text(/^Last taken 06:45/)).toBeVisible();
      await app.reload();
      await expect(app.text('1 tablet · done 06:45')).toBeVisible();
    });

    test('a reminder becomes a taper and then a cycle, and keeps its history', async ({ app }) => {
      const reminder = aReminder({ title: 'Course', at: '2027-01-07T17:00' });
      const taken = {
        ownerId: reminder.id,
        slot: reminder.at,
        state: 'done',
        at: '2027-01-07T17:05',
      };
      await open(app, '09:00', [reminder], { occurrenceMarks: [taken] });
      await app.tap(/^Course, 17:00/);
      await app.tap('Edit');
      await app.control('switch', 'Medicine').click();
      await app.choose('Taken', /^As a taper/);
      await app.tap('Add a step');
      for (const step of [1, 2, 3]) {
        await app.fill(`Step ${step} dose`, `${4 - step}`);
        await app.fill(`Step ${step} days`, '5');
      }
      await expect(app.text('Ends: Fri 22 Jan 17:00')).toBeVisible();
      await app.tap('Save');
      await expect(app.text('3 tablets for 5 days, then 2, then 1')).toBeVisible();

      await app.tap('Edit');
      await app.choose('Taken', /^In cycles/);
      await app.tap('Save');
      await expect(app.text('21 days on, 7 off · 17:00')).toBeVisible();
      await expect(app.text('Done at 17:05')).toBeVisible();
    });

    test('a reminder takes its reading from its row and from its alert', async ({ app, page }) => {
      await open(app, '07:30');
      await app.more('Reminders');
      await app.tap('New reminder');
      await app.choose('Asks for', 'Blood pressure');
      await app.choose('Repeat', 'Daily');
      await app.tap('Save');
      await app.tap('Back');
      await app.tab('Today');
      async function enter(digits) {
        await expect(app.control('textbox', 'Systolic')).toBeFocused();
        await page.keyboard.type(digits);
        await expect(app.control('textbox', 'Pulse')).toBeFocused();
        await app.tap('Save');
        await expect(app.check('Blood pressure')).toBeChecked();
      }
      await app.tap(/^Blood pressure, 08:00/);
      await enter('12479');
      await expect(app.text('124 / 79')).toBeVisible();

      await app.advanceTo('2027-01-09T08:01');
      await app.alert('Blood pressure').getByRole('button').first().click();
      await enter('9860');
      await expect(app.text('98 / 60')).toBeVisible();
    });
  });
}

test('past midnight, only tonight’s dose can be snoozed, and it is taken tonight', async ({
  app,
}) => {
  const reminders = [aMedicine({ title: 'Iron', at: '2027-01-08T01:00', times: undefined })];
  await app.open({
    now: '2027-01-09T01:30',
    records: recordsWith({ reminders, settings: { dayEndsAt: '05:00' } }),
  });
  await app.tap(/^Iron, 01:00/);
  await expect(app.button(/^Snooze/)).toHaveAccessibleName('Snooze Tonight 01:00');
  await app.check('Tonight 01:00').click();
  await app.tap(/^Tonight 01:00, Took/);
  await expect(app.button('Day: Tonight')).toBeVisible();
});

test('last night’s missed dose is overdue, and is ticked or skipped apart from today’s', async ({
  app,
}) => {
  const medicine = aMedicine({
    title: 'Metformin',
    at: '2027-01-07T08:00',
    times: ['08:00', '22:00'],
  });
  await app.open({ now: '2027-01-08T08:30', records: recordsWith({ reminders: [medicine] }) });
  await expect(app.text('Overdue')).toBeVisible();
  await expect(app.text('22:00 · 1 tablet · not recorded')).toBeVisible();
  await app.check('Yesterday: Metformin').click();
  await expect(app.text('Recorded Metformin, due on 7 Jan at 22:00')).toBeVisible();
  await expect(app.check('Yesterday: Metformin')).toBeChecked();
  await expect(app.check('Metformin').first()).not.toBeChecked();
  await app.tap('Undo');
  await app.tap('Skip Metformin');
  await expect(app.text('22:00 · 1 tablet · skipped')).toBeVisible();
});
