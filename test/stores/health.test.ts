import { lastUnit } from '@/rules/health/readings';
import { firstChoice } from '@/rules/health/report/contents';
import { deleteVital, printReport, saveLabSummary, saveVital, shareReport } from '@/stores/health';
import { currentRecords } from '@/stores/records';
import { recordsWith } from '../support/builders';
import { aLabSummary, aPressure, aReading } from '../support/healthBuilders';
import { launchPhone } from '../support/phone';

const CHOICE = firstChoice('2027-01-08');

const launchWith = (...vitals) => launchPhone({ records: recordsWith({ vitals }) });

test('the last unit is remembered, even from a back-dated reading and after a restart', async () => {
  const inKilos = aReading('weight', 72, 'kg');
  const phone = await launchWith(inKilos);
  await saveVital(aReading('weight', 160, 'lb', { at: '2026-03-01T08:00' }));
  await saveVital({ ...inKilos, value: 73 }, inKilos.id);
  await phone.launch();
  expect(lastUnit(currentRecords(), 'weight')).toBe('lb');
  expect(
    currentRecords()
      .vitals.all()
      .map(({ value, unit }) => `${value} ${unit}`),
  ).toEqual(['160 lb', '73 kg']);
});

test('a reading outside its range is never stored', async () => {
  const phone = await launchWith();
  expect(await saveVital(aPressure(300, 90))).toBe(false);
  expect(phone.lastNotice().text).toContain('50 to 260');
  expect(currentRecords().vitals.size).toBe(0);
});

test('a deleted reading comes back with Undo', async () => {
  const reading = aPressure();
  const phone = await launchWith(reading);
  await deleteVital(reading.id);
  expect(currentRecords().vitals.size).toBe(0);
  await phone.lastNotice().undo();
  expect(currentRecords().vitals.all()).toEqual([reading]);
});

test('a lab summary is saved without a document that has gone', async () => {
  await launchWith();
  await saveLabSummary(aLabSummary({ documentId: 'gone' }));
  expect(currentRecords().labSummaries.all()).toMatchObject([
    { title: 'Blood panel', documentId: null },
  ]);
});

test('the report is shared as a PDF named after its period', async () => {
  const phone = await launchWith(aPressure(124, 79));
  await shareReport(CHOICE, phone.region);
  expect(phone.exchange.shared).toMatchObject([
    { name: 'Health report 2026-12-10 to 2027-01-08.pdf', mimeType: 'application/pdf' },
  ]);
  await printReport(CHOICE, phone.region);
  expect(phone.printer.printed).toEqual([new TextDecoder().decode(phone.exchange.shared[0].bytes)]);
});

test('a report that cannot be made says so, and nothing is shared', async () => {
  const phone = await launchWith(aPressure());
  phone.printer.printToFile = phone.printer.print = () => Promise.reject(new Error('Disk full'));
  await shareReport(CHOICE, phone.region);
  expect(phone.lastNotice().text).toContain('Could not share the report');
  await printReport(CHOICE, phone.region);
  expect(phone.lastNotice().text).toContain('Could not print the report');
  expect(phone.exchange.shared).toEqual([]);
});
