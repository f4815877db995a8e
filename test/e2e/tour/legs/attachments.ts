import { readFileSync } from 'node:fs';
import { linkBetween } from '@/rules/attachments/links';
import { anExpense, anItem, recordsWith } from '../../../support/builders';
import { aChecklist, aDocument } from '../../../support/notesAndDocuments';
import { long } from '../records';
import { chooseFile, launch, more, see, tap } from '../steps';

const TRIP = { kind: 'plannerItems', id: 'trip' };

const records = recordsWith({
  plannerItems: [anItem({ id: 'trip', type: 'event', title: long('Trip', 60) })],
  expenses: [anExpense({ id: 'lunch' })],
  notes: [aChecklist(['Boots'], { id: 'bag', title: long('Bag', 60) })],
  documents: [
    aDocument({ name: long('Passport', 60), expiry: { on: '2027-03-01', noticeDays: 92 } }),
    aDocument({ id: 'receipt', name: 'Lunch · 8 Jan' }),
  ],
  attachments: [
    linkBetween(TRIP, { kind: 'notes', id: 'bag' }),
    linkBetween({ kind: 'expenses', id: 'lunch' }, { kind: 'documents', id: 'receipt' }),
  ],
});

export const legs = {
  Attachments: {
    'Today, an expiry and a paperclip': [launch({ records })],
    'ItemEditor, attachments': [
      tap(/^Trip/, '+ Attach'),
      chooseFile('Take a photo', 'ticket.png', readFileSync('assets/images/icon.png')),
      see('New photo'),
    ],
    'Documents, with receipts': [tap('Save'), more('Documents')],
    'DocumentView, attached': [tap(/^Trip/)],
  },
};
