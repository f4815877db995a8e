import { long } from '../records';
import { chooseFile, launch, more, see, segment, tap } from '../steps';

/** Its columns are unknown, its dates ambiguous and its last line wrong. */
const STATEMENT = `Päivä;Hinta;Mikä\n03/01/2027;10000000;${long('Kitchen')}\n04/01/2027;ei;Kahvi`;

async function loseStorage({ app, page }) {
  await page.evaluate(() => void indexedDB.deleteDatabase('daykeep-records'));
  await app.reload();
}

export const legs = {
  'Import and export': {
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
  },
  'Backup and recovery': {
    Erase: [launch(), more('Settings'), tap(/^Erase everything/)],
    Backup: [tap('Back', 'Back up')],
    'Backup, made': [tap('Back up'), see('Did you save the file?')],
    Restore: [tap('Back', /^Restore/), see('Newest')],
    'Restore, error': [chooseFile('Choose a file', 'backup.json', '{'), see('Nothing was changed')],
    'Restore, preview': [tap(/Newest$/), see('Restore records')],
    Recovery: [loseStorage],
    'Recovery, repair': [tap('Repair'), see('Repair records')],
  },
};
