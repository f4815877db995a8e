import { agendaBetween } from '@/rules/agenda/agenda';
import { checkChange } from '@/rules/records/records';
import { finish } from '@/rules/steps';
import { exportPlanner, exportReminders } from '@/rules/transfer/ics/export';
import { planCalendarImport } from '@/rules/transfer/ics/import';
import { Interview } from '@/rules/transfer/questions';
import { at, contextAt, NOW, recordsWith, ZONE } from './builders';
import { calendar } from './calendarFiles';

/** The plan for these files, with its rows as the records of a new install. */
export function importFiles(texts, into = recordsWith(), context = contextAt()) {
  const plan = finish(planCalendarImport(texts, into, context, new Interview({})));
  const records = recordsWith(plan.rows);
  checkChange(recordsWith(), records);
  return { ...plan, records, items: plan.rows.plannerItems };
}

export const importing = (...parts) => importFiles([calendar(...parts)]);

export const exported = (records, write = exportPlanner) => finish(write(records, at()));

export const bothExports = (records) => [exported(records), exported(records, exportReminders)];

export const reasons = (remarks) => remarks.map(({ reason }) => reason).join('\n');

/** Each occurrence that begins in the range, as the Planner shows it on a phone in `zone`. */
export const shown = (records, from, to, zone = ZONE) =>
  [...agendaBetween(records, from, to, at(NOW, zone)).values()]
    .flat()
    .filter(({ start, day }) => start.startsWith(day));

export const starts = ({ records }, zone = ZONE, to = '2030-12-31') =>
  shown(records, '2020-01-01', to, zone)
    .map(({ allDay, day, start }) => (allDay ? day : start))
    .sort();
