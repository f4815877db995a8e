import { readFile } from 'node:fs/promises';
import { aReminder, recordsWith } from '../support/builders';
import { aLabSummary, aPressure, aReading } from '../support/healthBuilders';
import { expect, test } from './fixtures';

const DISCLAIMER = 'For personal reference only. Not medical advice.';

test('acceptance check 9: vital validation', async ({ app }) => {
  await app.open();
  await app.more('Health, No readings yet');
  await expect(app.text(DISCLAIMER)).toBeInViewport();
  await app.tap('Add a reading');
  await app.fill('Systolic', '300');
  await app.fill('Diastolic', '90');
  await app.tap('Save');
  await expect(app.text('Systolic must be from 50 to 260 mmHg.')).toBeInViewport();
  await expect(app.text(DISCLAIMER)).toBeInViewport();

  await app.fill('Systolic', '130');
  await app.tap('Save');
  await expect(app.button(/^\d+ \/ \d+/)).toHaveText(['130 / 90Today 13:50']);
});

test('a reading keeps its unit, survives a reload, and can be edited and deleted', async ({
  app,
}) => {
  await app.open({
    records: recordsWith({ vitals: [aReading('sugar', 108, 'mg/dL'), aPressure()] }),
  });
  await app.more('Health');
  await app.tap('New reading');
  await app.segment('Sugar');
  await app.segment('mmol/L');
  await app.fill('Blood sugar', '5,6');
  await app.tap('Fasting');
  await app.tap('Save');
  await expect(app.control('group', 'Fasting: 5.6')).toBeVisible();
  await expect(app.control('group', 'Other: 6.0')).toBeVisible();
  await expect(app.text('108 mg/dL')).toBeVisible();

  await app.reload();
  await app.more('Health, Last reading today');
  await app.segment('Sugar');
  await app.tap('New reading');
  await expect(app.control('radio', 'mmol/L')).toBeChecked();
  await app.tap('Cancel');
  await app.tap('5.6 mmol/L, Today 13:50 · fasting');
  await app.pick('Date', '2026-11-02');
  await app.tap('Save');
  await expect(app.button('Period: 10 Oct – 8 Jan')).toBeVisible();
  await app.tap(/^5.6 mmol\/L, Mon 2 Nov 2026/);
  await app.tap('Delete');
  await expect(app.control('img', /1 reading\./)).toBeVisible();
  await app.tap('Undo');
  await expect(app.button(/^5.6 mmol\/L/)).toBeVisible();
});

test('the chart reads out a touched point and pages back in time', async ({ app, page }) => {
  const vitals = [
    aPressure(141, 91, { at: '2026-11-20T08:00' }),
    aPressure(132, 85, { at: '2026-12-12T08:00', pulse: 71 }),
    aPressure(124, 79, { pulse: 64 }),
  ];
  await app.open({ records: recordsWith({ vitals }) });
  await app.more('Health');
  const chart = app.control('img', /^Blood pressure chart/);
  await chart.click({ position: { x: 70, y: 80 }, delay: 800 });
  await expect(app.text('132 / 85 · 71 bpm')).toBeVisible();
  const { y } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(350, y + 80, { steps: 8 });
  await page.mouse.up();
  await expect(app.text('124 / 79 · 64 bpm')).toBeVisible();

  await app.tap('Earlier period');
  await expect(app.text('10 Nov – 9 Dec')).toBeVisible();
  await expect(app.button(/^141 \/ 91/)).toBeVisible();
  await expect(app.button('Earlier period')).toBeDisabled();
  await app.choose('Period', 'Week');
  await app.tap('Earlier period');
  await expect(app.text('No readings in this period')).toBeVisible();
});

test('a lab summary attaches a new or a stored document', async ({ app, page }) => {
  await app.open();
  await app.more('Health');
  await app.segment('Lab Summaries');
  await app.tap('Add a lab summary');
  await expect(app.text(DISCLAIMER)).toBeInViewport();
  await app.fill('Title', 'Blood panel');
  await app.fill('Summary', 'HbA1c 5.4%');
  await app.field('Attachments').click();
  await app.chooseFile('Choose files', 'results.txt', 'Ferritin 88');
  await expect(app.text('results.txt')).toBeVisible();
  await app.tap('Save');

  await app.tap('New lab summary');
  await app.fill('Title', 'Iron');
  await app.field('Attachments').click();
  await app.tap('Link a document');
  await app.tap('Blood panel · 8 Jan.txt');
  await app.tap('Save');
  await expect(app.button('Open Blood panel · 8 Jan.txt')).toHaveCount(2);

  await app.reload();
  await app.more('Health, 2 lab summaries');
  await app.segment('Lab Summaries');
  await app.tap(/^Iron/);
  await app.tap(/^Detach/);
  await app.tap('Save');
  await app.tap(/^Blood panel, Today · HbA1c/);
  await app.tap('Delete');
  await app.tap('Undo');
  await app.tap('Open Blood panel · 8 Jan.txt');
  await expect(app.text('Ferritin 88')).toBeVisible();
});

test('lab summaries are filtered by their words and their date', async ({ app }) => {
  const iron = aLabSummary({ title: 'Iron', summary: 'Ferritin 88', date: '2025-03-02' });
  const others = Array.from({ length: 6 }, () =>
    aLabSummary({ title: 'Scan', date: '2020-01-01' }),
  );
  await app.open({ records: recordsWith({ labSummaries: [aLabSummary(), iron, ...others] }) });
  await app.more('Health');
  await app.segment('Lab Summaries');
  await app.fill('Search lab summaries', 'ferritin 2025');
  await expect(app.button(/^(Iron|Blood panel)/)).toHaveText([/^Iron/]);
  await app.tap('Clear search');
  await expect(app.button(/^(Iron|Blood panel)/)).toHaveCount(2);
});

test('the report holds what was chosen', async ({ app, page, context }) => {
  await app.open({
    records: recordsWith({
      vitals: [aPressure(124, 79), aReading('weight', 72.5, 'kg')],
      labSummaries: [aLabSummary({ summary: 'LDL <b>under</b> 3 & falling' })],
      reminders: [aReminder({ at: '2027-01-07T08:00' })],
    }),
  });
  await app.more('Health');
  await app.tap('Report');
  await expect(app.text(DISCLAIMER)).toBeInViewport();
  await app.choose('Period', 'Between two dates');
  await app.pick('From', '2027-02-01');
  await expect(app.text('The last day cannot be before the first.')).toBeVisible();
  await expect(app.button('Share PDF')).toBeDisabled();
  await app.pick('From', '2027-01-01');
  await app.control('switch', 'Weight').click();
  await app.field('Reminders').click();
  await app.control('switch', 'Tablets').click();
  await app.tap('Done');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Share PDF')]);
  expect(download.suggestedFilename()).toBe('Health report 2027-01-01 to 2027-01-08.html');

  const report = await context.newPage();
  await report.setContent(await readFile(await download.path(), 'utf8'));
  await expect(report.getByRole('heading', { level: 2 })).toHaveText([
    'Averages',
    /^Blood pressure/,
    'Lab summaries',
    /^Tablets.*2 not recorded$/,
  ]);
  await expect(report.getByRole('img', { name: 'Blood pressure chart' })).toBeVisible();
  await expect(report.getByText('LDL <b>under</b> 3 & falling')).toBeVisible();
});
