import { expect } from '../../fixtures';
import { fill, launch, see, segment, tap } from '../steps';

export const legs = {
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
};
