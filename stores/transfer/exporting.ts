import type { Records } from '@/rules/records/records';
import type { Steps } from '@/rules/steps';
import { exportExpenses, exportHabitChecks, exportVitals } from '@/rules/transfer/csv/exports';
import { exportPlanner, exportReminders } from '@/rules/transfer/ics/export';
import { currentMoment, currentRegion } from '@/stores/clock';
import { outgoingPath, writeWholeFile } from '@/stores/files/wholeFiles';
import { type Pace, runSteps } from '@/stores/pace';
import { ports } from '@/stores/ports';
import { currentRecords } from '@/stores/records';

interface Exporter {
  extension: string;
  mimeType: string;
  write(records: Records): Steps<string>;
}

function asCsv(write: typeof exportExpenses): Exporter {
  return {
    extension: 'csv',
    mimeType: 'text/csv',
    write: (records) => write(records, currentRegion().decimalMark),
  };
}

function asCalendar(write: typeof exportPlanner): Exporter {
  return {
    extension: 'ics',
    mimeType: 'text/calendar',
    write: (records) => write(records, currentMoment()),
  };
}

const EXPORTERS = {
  calendar: asCalendar(exportPlanner),
  reminders: asCalendar(exportReminders),
  expenses: asCsv(exportExpenses),
  vitals: asCsv(exportVitals),
  habits: asCsv(exportHabitChecks),
} satisfies Record<string, Exporter>;

export type ExportKind = keyof typeof EXPORTERS;

export async function shareExport(kind: ExportKind, pace: Pace): Promise<void> {
  const { extension, mimeType, write } = EXPORTERS[kind];
  const text = await runSteps(write(currentRecords()), pace);
  const path = outgoingPath(`daykeep-${kind}-${currentMoment().calendarDay}.${extension}`);
  await writeWholeFile(path, new TextEncoder().encode(text));
  await ports().exchange.share(path, mimeType);
}
