import type { ReminderOccurrence } from '@/rules/agenda/schema';
import * as changes from '@/rules/health/changes';
import type { VitalFields } from '@/rules/health/draft';
import type { LabFields } from '@/rules/health/labDraft';
import { FIRST_OPTIONS, type ReportChoice } from '@/rules/health/report/contents';
import { type Report, writeReport } from '@/rules/health/report/report';
import type { ReportConventions } from '@/rules/health/report/style';
import type { ReportOptions } from '@/rules/health/schema';
import { type Unit, VITAL_NAMES, type VitalType } from '@/rules/health/units';
import { settleView, viewShowing } from '@/rules/health/view';
import { withSettings } from '@/rules/records/records';
import * as readings from '@/rules/reminders/readings';
import { isSameData } from '@/rules/sameData';
import { type Attached, commitAttaching } from './attachments';
import { currentMoment } from './clock';
import { deleteRecord } from './deleted';
import { notifyError } from './errors/report';
import { outgoingPath } from './files/wholeFiles';
import { createPace, runSteps } from './pace';
import { ports } from './ports';
import { commit, currentRecords, readRecords } from './records';
import { showVitals, useChosenVitals } from './viewState/health';
import { yieldToUi } from './yieldToUi';

/** Also turns the Vitals tab to the reading, so that a save never seems to have done nothing. */
export async function saveVital(
  fields: VitalFields,
  id?: string,
  asked?: ReminderOccurrence,
): Promise<boolean> {
  const { calendarDay: today } = currentMoment();
  const view = await readRecords((records) =>
    settleView(records, useChosenVitals.getState(), today),
  );
  const saved = await commit((records, { newId }) =>
    id
      ? changes.editVital(records, { ...fields, id })
      : changes.addVital(records, { ...fields, id: newId() }, asked),
  );
  if (saved) showVitals(viewShowing(view, fields, today));
  return saved;
}

export function deleteVital(id: string): Promise<boolean> {
  return deleteRecord(
    'vitals',
    id,
    ({ type }) => `${VITAL_NAMES[type]} reading`,
    (records) => readings.deleteVital(records, id),
  );
}

export function chooseChartUnit(type: VitalType, unit: Unit): Promise<boolean> {
  return commit((records) =>
    withSettings(records, { chartUnits: { ...records.settings.chartUnits, [type]: unit } }),
  );
}

export function saveLabSummary(
  draft: LabFields,
  id?: string,
  attached?: Attached,
): Promise<boolean> {
  return commitAttaching({ kind: 'labSummaries', id }, attached, (records, { newId }) =>
    changes.saveLabSummary(records, { ...draft, id: id ?? newId() }),
  );
}

export function deleteLabSummary(id: string): Promise<boolean> {
  return deleteRecord('labSummaries', id, ({ title }) => title);
}

export function rememberReport(report: ReportOptions): void {
  void commit((records) =>
    isSameData(report, records.settings.report ?? FIRST_OPTIONS)
      ? records
      : withSettings(records, { report }),
  );
}

async function prepareReport(
  choice: ReportChoice,
  conventions: ReportConventions,
): Promise<Report> {
  await yieldToUi();
  return runSteps(
    writeReport(currentRecords(), choice, conventions, currentMoment()),
    createPace(),
  );
}

export async function printReport(
  choice: ReportChoice,
  conventions: ReportConventions,
): Promise<void> {
  try {
    await ports().printer.print((await prepareReport(choice, conventions)).html);
  } catch (error) {
    notifyError(
      'printing',
      error,
      'Could not print the report.',
      'Try again, or share it instead.',
    );
  }
}

export async function shareReport(
  choice: ReportChoice,
  conventions: ReportConventions,
): Promise<void> {
  const { printer, exchange } = ports();
  try {
    const { name, html } = await prepareReport(choice, conventions);
    const path = outgoingPath(`${name}.${printer.fileType.extension}`);
    await printer.printToFile(html, path);
    await exchange.share(path, printer.fileType.mimeType);
  } catch (error) {
    notifyError('sharing', error, 'Could not share the report.');
  }
}
