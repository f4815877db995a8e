import { aBill, aHabit, anExpense, anItem, aReminder, recordsWith } from './builders';

const STAMP = '2027-01-05T10:00:00.000Z';

/** One record of each kind that Search covers, each with "zinc" somewhere in it. */
export const oneOfEachKind = () =>
  recordsWith({
    plannerItems: [anItem({ title: 'Chemist', notes: 'Ask about zinc' })],
    reminders: [aReminder({ title: 'Zinc tablet' })],
    habits: [aHabit({ name: 'Zinc cream' })],
    bills: [aBill({ name: 'Zinc Gym' })],
    expenses: [anExpense({ note: 'Zinc screws' })],
    labSummaries: [
      { id: 'lab', title: 'Minerals', date: '2027-01-04', summary: 'Zinc 14', documentId: null },
    ],
    notes: [
      {
        id: 'list',
        kind: 'checklist',
        title: 'Hardware',
        body: '',
        items: [{ id: 'item', text: 'Zinc bucket', checked: false }],
        pinned: false,
        updatedAt: STAMP,
      },
    ],
    documents: [
      {
        id: 'file',
        name: 'zinc_roof.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 9,
        localUri: 'documents/file.pdf',
        addedAt: STAMP,
      },
    ],
  });
