import { indexRecords, searchRecords } from '@/rules/search/search';
import { finish } from '@/rules/steps';
import { aBill, aHabit, anExpense, anItem, aReminder, recordsWith } from './builders';
import { aLabSummary } from './healthBuilders';
import { aChecklist, aDocument } from './notesAndDocuments';

export const search = (records, query, today = '2027-01-08') =>
  searchRecords(finish(indexRecords(records, today)), query);

/** One record of each kind that Search covers, each with "zinc" somewhere in it. */
export const oneOfEachKind = () =>
  recordsWith({
    plannerItems: [anItem({ title: 'Chemist', notes: 'Ask about zinc' })],
    reminders: [aReminder({ title: 'Zinc tablet' })],
    habits: [aHabit({ name: 'Zinc cream' })],
    bills: [aBill({ name: 'Zinc Gym' })],
    expenses: [anExpense({ note: 'Zinc screws' })],
    labSummaries: [aLabSummary({ title: 'Minerals', date: '2027-01-04', summary: 'Zinc 14' })],
    notes: [aChecklist(['Zinc bucket'], { title: 'Hardware' })],
    documents: [aDocument({ name: 'zinc_roof.pdf' })],
  });
