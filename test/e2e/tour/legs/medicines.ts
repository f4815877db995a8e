import { withMedicines } from '@/dev/sample/medicines';
import { at, recordsWith } from '../../../support/builders';
import { fill, launch, more, see, segment, tap } from '../steps';

const now = '2027-01-08T08:10';

export const legs = {
  Medicines: {
    'Today, doses': [launch({ now, records: withMedicines(recordsWith(), at(now)) })],
    'Health, medicines': [more('Health'), segment('Medicines')],
    'Health, refill sheet': [tap('Refill Blue capsules', 'Save')],
    'ReminderHistory, medicine': [tap('Cancel', /^Blue capsules/)],
    'ReminderHistory, correction sheet': [tap(/^Yesterday 08:00/)],
    'ReminderEditor, taper': [tap('Cancel', 'Back', /^Short course/, 'Edit')],
    'ReminderEditor, first dose sheet': [
      tap('Cancel', 'Back', 'New medicine'),
      fill('Title', 'Drops'),
      tap('Save'),
      see('Have you taken it today?'),
    ],
  },
};
