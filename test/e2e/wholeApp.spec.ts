import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures';
import { exportFile, pickFile } from './transferFlow';

test('acceptance check 1: empty start', async ({ app, page }) => {
  await app.open();
  await expect(app.text('Nothing planned today')).toBeVisible();
  await expect(app.button('Add')).toBeVisible();
  await expect(page.getByRole('textbox').or(page.getByRole('dialog'))).toHaveCount(0);
  await expect(app.text(/sign.?in|log.?in|account/i)).toHaveCount(0);

  for (const [tab, ...texts] of [
    ['Planner', 'Nothing planned'],
    ['Habits', 'No habits yet'],
    ['Money', 'No expenses yet'],
    [
      'More',
      ...['reminders', 'readings', 'bills', 'notes', 'documents'].map((kind) => `No ${kind} yet`),
    ],
  ]) {
    await app.tab(tab);
    for (const text of texts) await expect(app.text(text)).toBeVisible();
  }
});

// The `app` fixture fails a test on any error, and on any request that is not for the app's files.
test('acceptance check 12: offline', async ({ app, page, context, baseURL }) => {
  test.slow();
  async function save(button, fields) {
    await app.tap(button);
    for (const [label, text] of Object.entries(fields)) await app.fill(label, text);
    await app.tap('Save');
  }
  async function goOnTo(entry) {
    await app.tap('Back');
    await app.more(entry);
  }

  await app.open();
  await context.setOffline(true);
  // A phone has the sounds on its disk.
  await page.route(`${baseURL}/assets/**`, (route) =>
    route.fulfill({ path: `dev/dist${decodeURI(new URL(route.request().url()).pathname)}` }),
  );
  const failed = [];
  page.on('requestfailed', (request) => failed.push(request.url()));
  const errorsShown = await page.evaluateHandle(() => {
    const texts = [];
    new MutationObserver(() => {
      for (const alert of document.querySelectorAll('[role="alert"]'))
        if (!texts.includes(alert.textContent)) texts.push(alert.textContent);
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['role'] });
    return texts;
  });
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await save('Quick Entry', { Title: 'Yoga today 6-7pm' });
  await app.tab('Planner');
  for (const view of ['Week', 'Month', 'Day']) {
    await app.segment(view);
    await expect(app.button(/^Yoga, 18:00–19:00/)).toBeVisible();
  }

  await app.tab('Habits');
  await save('New habit', { Name: 'Stretch' });
  await app.check('Stretch').click();
  await app.tap(/^Stretch, /);
  await expect(app.control('group', 'Current streak: 1 day')).toBeVisible();
  await app.tap('Back');

  await app.tab('Money');
  await app.tap('New expense');
  await app.fill('Amount', '12.50');
  await app.segment('Food');
  await app.tap('Save');
  await expect(app.control('img', 'Spending by category: Food 100%')).toBeVisible();

  await app.more('Reminders');
  await save('New reminder', { Title: 'Tablets' });
  await expect(app.button(/^Tablets, /)).toBeVisible();
  await app.advanceTo('2027-01-08T14:00');
  await app.alert('Tablets').getByRole('button', { name: 'Done' }).click();

  await goOnTo('Bills');
  await save('New bill', { Name: 'Rent', Amount: '900' });
  await app.tap('Mark paid: Rent');
  await app.tap('Mark paid');
  await expect(app.button(/^Rent, .*8 Feb/)).toBeVisible();

  await goOnTo('Health');
  await save('New reading', { Systolic: '124', Diastolic: '79' });
  await expect(app.control('img', /^Blood pressure chart/)).toBeVisible();
  await app.segment('Lab Summaries');
  await save('New lab summary', { Title: 'Iron', Summary: 'Ferritin 88' });
  await app.tap('Report');
  const [report] = await Promise.all([page.waitForEvent('download'), app.tap('Share PDF')]);
  expect(readFileSync(await report.path(), 'utf8')).toContain('Ferritin 88');
  await app.tap('Back');

  await goOnTo('Notes');
  await app.tap('New note or list');
  await app.tap('Note');
  await app.fill('Note', 'Ring the plumber');
  await app.tap('Done');

  await goOnTo('Documents');
  await app.chooseFile('Add document', 'gate.txt', 'Code 4711');
  await app.tap('Save');
  await app.tap(/^gate/);
  await expect(app.text('Code 4711')).toBeVisible();
  await app.tap('Back');

  await goOnTo('Settings');
  await app.choose('Default sound', 'Harp');
  await app.tap('Done');
  await app.tap(/^Import and export/);
  await pickFile(app, page, 'bank.csv', 'Date,Amount,Note\n2027-01-04,7.50,Ferry');
  await app.tap('Import');
  expect(await exportFile(app, page, 'Expenses')).toContain('Ferry');
  await app.tap('Back');
  await app.tap(/^Backup/);
  const [backup] = await Promise.all([page.waitForEvent('download'), app.tap('Back up')]);
  await app.tap('I saved it');
  // Restore rightly warns before it replaces anything.
  expect(await errorsShown.jsonValue()).toEqual([]);
  await app.tap(/^Restore/);
  await app.chooseFile('Choose a file', 'backup.json', readFileSync(await backup.path()));
  await app.tap('Replace all');

  await expect(app.check('Tablets')).toBeChecked();
  await app.tap('Search everything');
  await app.fill('Search everything', 'plumber');
  await expect(app.button(/^Ring the plumber/)).toBeVisible();
  expect(failed).toEqual([]);
});
