import type { ReportChoice } from '@/rules/health/report/contents';
import { type Report, writeReport } from '@/rules/health/report/report';
import type { ReportConventions } from '@/rules/health/report/style';
import { breathe } from './breathe';
import { currentMoment } from './clock';
import { outgoingPath } from './files/wholeFiles';
import { notify } from './notices';
import { ports } from './ports';
import { currentRecords } from './records';

async function prepare(choice: ReportChoice, conventions: ReportConventions): Promise<Report> {
  await breathe();
  return writeReport(currentRecords(), choice, conventions, currentMoment());
}

export async function printReport(
  choice: ReportChoice,
  conventions: ReportConventions,
): Promise<void> {
  try {
    await ports().printer.print((await prepare(choice, conventions)).html);
  } catch {
    notify({ text: 'Could not print the report. Try again, or share it instead.', tone: 'bad' });
  }
}

export async function shareReport(
  choice: ReportChoice,
  conventions: ReportConventions,
): Promise<void> {
  const { printer, exchange } = ports();
  try {
    const { name, html } = await prepare(choice, conventions);
    const path = outgoingPath(`${name}.${printer.fileType.extension}`);
    await printer.printToFile(html, path);
    await exchange.share(path, printer.fileType.mimeType);
  } catch {
    notify({ text: 'Could not share the report. Free some space and try again.', tone: 'bad' });
  }
}
