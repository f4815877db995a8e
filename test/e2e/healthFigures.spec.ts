import { readFile } from 'node:fs/promises';
import { withMedicines } from '@/dev/sample/medicines';
import { at, recordsWith } from '../support/builders';
import { aLabSummary, aPressure, aReading, nightsAndNaps } from '../support/healthBuilders';
import { expect, test } from './fixtures';

const sugar = (value, context, time) => aReading('sugar', value, 'mg/dL', { context, at: time });
const ldl = (date, value, unit) =>
  aLabSummary({ date, summary: '', results: [{ name: 'LDL', value, unit }] });

const rows = {
  vitals: [
    aPressure(126, 83, { at: '2026-12-20T08:00', pulse: 62 }),
    aPressure(131, 84, { at: '2027-01-01T19:10', pulse: 70 }),
    aPressure(124, 79),
    sugar(100, 'fasting', '2027-01-04T07:00'),
    sugar(180, 'after meal', '2027-01-05T13:00'),
    sugar(108, 'fasting', '2027-01-06T07:00'),
    sugar(196, 'after meal', '2027-01-07T13:00'),
    aReading('weight', 80, 'kg'),
    ...nightsAndNaps(),
  ],
  labSummaries: [
    ldl('2025-03-01', 130, 'mg/dL'),
    ldl('2025-09-01', 121, 'mg/dL'),
    ldl('2026-06-01', 2.9, 'mmol/L'),
  ],
};

for (const textScale of [1, 2]) {
  test.describe(`at ${textScale * 100}% text`, { tag: textScale > 1 ? '@tour' : [] }, () => {
    async function open(app, records = recordsWith(rows)) {
      await app.open({ records, textScale });
      await app.more('Health');
    }

    test('the latest reading leads, and averages keep unlike readings apart', async ({ app }) => {
      await open(app);
      await expect(app.control('heading', '124 / 79')).toBeInViewport();
      for (const tile of ['Average: 127 / 82', 'Mornings: 125 / 81', 'Evenings: 131 / 84'])
        await expect(app.control('group', tile)).toBeVisible();
      await app.segment('Sugar');
      await expect(app.control('group', 'Fasting, average: 104 mg/dL')).toBeVisible();
      await expect(app.control('group', 'After meal, average: 188 mg/dL')).toBeVisible();
      await app.segment('Sleep');
      await expect(app.control('group', 'Average a day: 8 h')).toBeVisible();
    });

    test('switching a vital or a unit never mislabels a figure', async ({ app }) => {
      const box = (label) => app.control('textbox', label);
      await open(app);
      await app.tap('New reading');
      await app.segment('Sugar');
      await app.fill('Blood sugar', '110');
      await app.tap('Fasting');
      await app.segment('Weight');
      await expect(box('Weight')).toHaveValue('');
      await expect(box('Context')).toHaveValue('');
      await app.fill('Weight', '170');
      await app.segment('lb');
      await app.tap('Save');
      await expect(app.control('group', 'Average: 173.2 lb')).toBeVisible();
      await app.tap(/^170 lb/);
      await app.tap('Delete');
      await expect(app.control('group', 'Average: 80 kg')).toBeVisible();
      await app.segment('lb');
      await expect(app.control('group', 'Average: 176.4 lb')).toBeVisible();

      await app.tap(/^80 kg/);
      await expect(box('Weight')).toHaveValue('80');
      await app.segment('lb');
      await expect(box('Weight')).toHaveValue('176.4');
    });

    test('lab results offer earlier names and get a chart for each unit', async ({ app }) => {
      await open(app);
      await app.segment(/^Lab/);
      await app.tap('New lab summary');
      await app.fill('Title', 'Lipids');
      await app.pick('Date', '2027-12-01');
      await app.tap('Add a result');
      await app.tap('LDL');
      await app.tap('Save');
      await expect(app.text('Choose today or an earlier day.')).toBeVisible();
      await expect(app.text('Enter its value, or remove this result.')).toBeVisible();
      await app.pick('Date', '2027-01-07');
      await app.fill('Value 1', '2,6');
      await app.tap('Save');
      await app.tap('LDL, Yesterday, 2.6 mmol/L');
      await expect(app.control('img', /^LDL chart. In mmol\/L, 2 results/)).toBeVisible();
      await expect(app.control('img', /^LDL chart. In mg\/dL, 2 results/)).toBeVisible();
    });

    test('the report opens with medicines, remembers its choices and ends today', async ({
      app,
      page,
    }) => {
      await open(app, withMedicines(recordsWith(rows), at()));
      await app.tap('Report');
      await app.control('switch', 'Weight').click();
      await app.fill('Your name', 'A. Patient');
      await app.tap('Back');
      await app.tap('Report');
      await expect(app.control('textbox', 'Your name')).toHaveValue('A. Patient');
      await app.advanceTo('2027-01-09T00:05');
      const [download] = await Promise.all([page.waitForEvent('download'), app.tap(/^Share/)]);
      expect(download.suggestedFilename()).toBe('Health report 2026-12-11 to 2027-01-09.html');
      const html = await readFile(await download.path(), 'utf8');
      expect(html).toMatch(
        /A. Patient.*Current medicines.*Blue capsules.*Averages.*Latest results/s,
      );
      expect(html).not.toContain('Weight');
    });
  });
}

test('Quick Entry keeps a figure with its own vital too', async ({ app }) => {
  await app.open();
  await app.tap('Quick Entry');
  await app.fill('Title', 'sugar 110 fasting');
  await app.segment('Weight');
  await expect(app.control('textbox', 'Weight')).toHaveValue('');
  await expect(app.control('textbox', 'Context')).toHaveValue('');
  await app.segment('Sugar');
  await expect(app.control('textbox', 'Blood sugar')).toHaveValue('110');
});
