import { aReminder, recordsWith } from '../../../support/builders';
import { expect } from '../../fixtures';
import { long } from '../records';
import { fill, launch, see, segment, tap } from '../steps';

function afterFlightAndWrongDate() {
  const dose = aReminder({ title: long('Dose'), at: '2027-01-08T08:00' });
  const slot = '2027-01-20T08:00';
  return recordsWith({
    device: { lastZone: 'America/New_York' },
    reminders: [dose],
    occurrenceMarks: [{ ownerId: dose.id, slot, state: 'done', at: slot }],
  });
}

export const legs = {
  'Today’s banners': {
    'Today, time zone and date': [
      launch({ records: afterFlightAndWrongDate() }),
      see(/^Your time zone/),
    ],
    'Today, date sheet': [tap('The date is right')],
  },
  'Today and Quick Entry': {
    Today: [launch()],
    'Today, move sheet': [tap(/^Move Errand/)],
    'Today, undated tasks': [
      tap('Cancel', /^No date/),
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
    'QuickEntry, expense': [tap('Cancel'), fill('Title', '12.50 lunch')],
    'QuickEntry, reading': [fill('Title', 'bp 128/82 felt dizzy')],
    'QuickEntry, question sheet': [tap('Cancel')],
  },
};
