import { readFileSync } from 'node:fs';
import { LARGE_TEXT_SCALE } from '@/constants/sizes';
import { MAX_DOCUMENT_BYTES } from '@/rules/documents/schema';
import { expect } from './fixtures';
import { demandingRecords, long } from './tourRecords';

/** Its columns are unknown, its dates ambiguous and its last line wrong. */
const STATEMENT = `Päivä;Hinta;Mikä\n03/01/2027;10000000;${long('Kitchen')}\n04/01/2027;ei;Kahvi`;

/** A list draws only the rows near the view, so a small screen has to be scrolled to find one. */
async function reach(page, control) {
  await expect(async () => {
    await settle(page);
    if (await control.isVisible()) return;
    await page.evaluate(() => {
      for (const list of document.querySelectorAll('#root div:not([aria-hidden="true"] *)')) {
        const end = list.scrollHeight - list.clientHeight;
        if (end > 0 && getComputedStyle(list).overflowY === 'auto')
          list.scrollTop = list.scrollTop < end - 1 ? list.scrollTop + 500 : 0;
      }
    });
    await control.waitFor({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  return control;
}

const press =
  (role) =>
  (...names) =>
  async ({ app, page }) => {
    for (const name of names) await (await reach(page, app.control(role, name).first())).click();
  };
const [tap, tab, segment, toggle] = ['button', 'tab', 'radio', 'switch'].map(press);
const more =
  (entry) =>
  ({ app }) =>
    app.more(entry);
const fill =
  (label, text) =>
  ({ app }) =>
    app.fill(label, text);
const see =
  (text) =>
  ({ app }) =>
    app.text(text).first().waitFor();

const launch =
  (options = {}) =>
  ({ app, textScale }) =>
    app.open({ records: demandingRecords(), textScale, ...options });

const chooseFile =
  (button, name, content) =>
  ({ app }) =>
    app.chooseFile(button, name, content);

/** Large text folds Money's links into a menu. */
const moneyLink = (name) => (phone) =>
  tap(...(phone.textScale >= LARGE_TEXT_SCALE ? ['Menu'] : []), name)(phone);

/** A toast stays for as long as a finger is on it. */
const holdToast =
  (text) =>
  async ({ app, page }) => {
    await app.text(text).waitFor();
    await settle(page);
    await app.text(text).hover();
    await page.mouse.down();
  };

async function waitOutToast({ page }) {
  await page.getByRole('status').waitFor();
  await page.clock.fastForward(10_000);
  await page.getByRole('status').waitFor({ state: 'hidden' });
}

async function loseStorage({ app, page }) {
  await page.evaluate(() => void indexedDB.deleteDatabase('daykeep-records'));
  await app.reload();
}

/**
 * Every screen and every kind of sheet, in legs that each start with a launch. A stop is named after
 * its route, and lists the steps that lead to it from the stop before.
 */
export const TOUR = {
  'Today and Quick Entry': {
    Today: [launch()],
    'Today, undated tasks': [
      tap(/^No date/),
      ({ app }) => expect(app.button(/^Chore/)).toBeInViewport({ ratio: 0.5 }),
    ],
    Search: [tap('Search everything')],
    'Search, results': [fill('Search everything', 'neighbours'), see(/^\d+ results/)],
    'Search, nothing found': [fill('Search everything', 'xylophone'), see('Nothing found')],
    QuickEntry: [tap('Back', 'Quick Entry')],
    'QuickEntry, error': [tap('Save')],
    'QuickEntry, typed': [fill('Title', 'Yoga every tue 6-7pm')],
    'QuickEntry, date sheet': [tap(/^Date: /)],
    'QuickEntry, options sheet': [tap('Cancel', /^Repeat: /)],
    'QuickEntry, repeat sheet': [segment('Custom…')],
    'QuickEntry, offer': [tap('Cancel'), fill('Title', '12.50 lunch')],
    'QuickEntry, question sheet': [tap('Cancel')],
  },
  Planner: {
    'Planner, day': [launch(), tab('Planner')],
    DayList: [tap(/^All day, /)],
    ItemEditor: [tap('Back', /^\d more, /, /^Meeting/)],
    'ItemEditor, zone sheet': [tap(/^Time zone: /)],
    'ItemEditor, scope sheet': [tap('Cancel', 'Delete')],
    'Planner, week': [tap('Cancel', 'Cancel', 'Back'), segment('Week')],
    'Planner, month': [segment('Month')],
  },
  Habits: {
    Habits: [launch(), tab('Habits')],
    HabitOrder: [tap('Reorder')],
    HabitArchive: [tap('Back', 'Archived habits')],
    'HabitDetail, long name': [tap('Back', /^Walk/)],
    'HabitDetail, delete sheet': [tap('Delete')],
    HabitEditor: [tap('Cancel', 'Edit', /^Schedule: /), segment('Chosen weekdays')],
    HabitDetail: [tap('Cancel', 'Discard', 'Back', /^Stretch, /)],
    'HabitDetail, day sheet': [tap(/^Tuesday 5 January/)],
  },
  Money: {
    Money: [launch(), tab('Money')],
    'Money, month sheet': [tap(/^Month: /)],
    SpendingTrend: [tap('Cancel'), moneyLink('Trend')],
    Categories: [tap('Back'), moneyLink('Categories and limits')],
    CategoryForm: [tap(/^Works/)],
    Bills: [tap('Cancel', 'Back'), moneyLink('Bills')],
    BillDetail: [tap(/^Loan/)],
    'BillDetail, payment sheet': [tap('Mark paid')],
    BillForm: [tap('Cancel', 'Edit')],
    ExpenseForm: [tap('Cancel', 'Back', 'Back', /^Roof/)],
    'Money, toast with Undo': [tap('Delete'), holdToast('Expense deleted')],
  },
  'Reminders and Health': {
    More: [launch({ notifications: false }), tab('More')],
    Reminders: [more('Reminders')],
    ReminderEditor: [tap(/^Dose/)],
    'ReminderEditor, sound sheet': [tap(/^Sound: /)],
    ReminderHistory: [tap('Cancel', 'History')],
    'ReminderEditor, delete sheet': [
      tap('Back', 'Cancel', /^Morning/, 'Delete'),
      see('Delete its history too?'),
    ],
    'ReminderEditor, new title sheet': [
      tap('Cancel'),
      fill('Title', 'Half a tablet'),
      tap('Save'),
      see('Use the new title'),
    ],
    Health: [tap('Cancel', 'Cancel', 'Discard', 'Back'), more('Health')],
    'Health, sleep': [segment('Sleep')],
    VitalForm: [tap('New reading'), segment('Sugar'), tap('Save')],
    'Health, lab summaries': [tap('Cancel', 'Discard'), segment(/^Lab/)],
    LabForm: [tap(/^Test/)],
    'LabForm, document sheet': [tap(/^Document: /)],
    HealthReport: [tap('Cancel', 'Cancel', 'Report')],
    'HealthReport, reminders sheet': [tap(/^Reminders: /)],
  },
  'Notes and Documents': {
    Notes: [launch(), more('Notes')],
    'Notes, actions sheet': [tap('New note or list')],
    NoteEditor: [tap('Cancel', /^Letter/)],
    'NoteEditor, checklist': [tap('Back', /^List/)],
    Documents: [
      tap('Back', 'Back'),
      more('Documents'),
      chooseFile('Add document', `${long('Deed', 80)}.txt`, long('Contract')),
      waitOutToast,
      chooseFile('Add document', 'Badge.png', readFileSync('assets/images/icon.png')),
      waitOutToast,
    ],
    'DocumentView, picture': [tap(/^Badge/)],
    'DocumentView, text': [tap('Back', /^Deed/), see(/^Contract/)],
    DocumentRename: [tap('Rename')],
    'DocumentView, unavailable': [tap('Cancel', 'Back', /^Lease/), see('File unavailable')],
    'Documents, error toast': [
      tap('Back'),
      chooseFile('Add document', 'Film.mp4', Buffer.alloc(MAX_DOCUMENT_BYTES + 1)),
      holdToast(/^That file is over/),
    ],
  },
  Settings: {
    Settings: [launch(), more('Settings')],
    'Settings, currency sheet': [tap(/^Currency symbol: /)],
    Appearance: [tap('Cancel', /^Appearance/)],
    Alerts: [tap('Back', /^Alerts/)],
    About: [tap('Back', /^About/)],
    Licences: [tap(/^Licences/)],
    'Licences, text sheet': [tap(/oxanium/)],
    Lock: [
      tap('Close', 'Back', 'Back'),
      toggle('App lock'),
      tap('Recognise me'),
      ({ app }) => expect(app.control('switch', 'App lock')).toBeChecked(),
      ({ app }) => app.reload(),
      tap('Refuse'),
    ],
  },
  'Backup and transfer': {
    Transfer: [launch(), more('Settings'), tap(/^Import and export/)],
    'Transfer, columns': [
      chooseFile('Import a file', `${long('Statement', 60)}.csv`, STATEMENT),
      see('Columns'),
    ],
    'Transfer, question': [
      tap(/^Hinta/),
      segment('Amount'),
      tap(/^Mikä/),
      segment('Note'),
      tap('Continue'),
      see('Day first'),
    ],
    'Transfer, preview': [tap('Day first'), see('Import this file?')],
    'Transfer, imported': [tap('Import'), see('Imported')],
    Erase: [tap('Back', /^Erase everything/)],
    Backup: [tap('Back', 'Back up')],
    'Backup, made': [tap('Back up'), see('Did you save the file?')],
    Restore: [tap('Back', /^Restore/), see('Newest')],
    'Restore, error': [chooseFile('Choose a file', 'backup.json', '{'), see('Nothing was changed')],
    'Restore, preview': [tap(/Newest$/), see('Restore records')],
    Recovery: [loseStorage],
  },
  'A new install': {
    'Today, empty': [launch({ records: undefined })],
    'Planner, empty': [tab('Planner')],
    'Habits, empty': [tab('Habits')],
    'Money, empty': [tab('Money')],
    'Reminders, empty': [more('Reminders')],
    'Health, empty': [tap('Back'), more('Health')],
    'Bills, empty': [tap('Back'), more('Bills')],
    'Notes, empty': [tap('Back'), more('Notes')],
    'Documents, empty': [tap('Back'), more('Documents')],
  },
};

/** Waits until nothing has moved or changed for two frames. */
export function settle(page) {
  return page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stillFrames++ < 2) {
      // Unlike the page's clock, which the tests replace, this follows the frames really drawn.
      await document.body.animate(null, 1).finished;
      // Measurements reach the app through timers.
      await new Promise((resolve) => setTimeout(resolve));
      if (document.getAnimations().length > 0) stillFrames = 0;
    }
    observer.disconnect();
  });
}

/** Walks one leg, and calls `visit` with the name of each stop. */
export async function walk(leg, { app, page, textScale = 1 }, visit) {
  for (const [stop, steps] of Object.entries(TOUR[leg])) {
    for (const step of steps) {
      await step({ app, page, textScale });
    }
    await settle(page);
    await visit(stop);
  }
}
