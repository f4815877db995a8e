import { linkBetween } from '@/rules/attachments/links';
import { localUriOf, type StoredDocument } from '@/rules/documents/schema';
import type { Records } from '@/rules/records/records';
import { addDays } from '@/rules/time/days';
import { type Moment, timestampOf } from '@/rules/time/moment';
import { formatDay } from '@/rules/time/wording';
import { joinDetails } from '@/rules/words';
import { documentPath } from '@/stores/documents';
import { putBlob } from '../standIns/files';

/** Draws a page with a heading, and stores it as a document's file. */
async function storePage(name: string, height: number, now: Moment): Promise<StoredDocument> {
  const canvas = new OffscreenCanvas(600, height);
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = '#F7F3E8';
  pen.fillRect(0, 0, canvas.width, height);
  pen.fillStyle = '#333';
  pen.font = 'bold 48px monospace';
  pen.fillText(name.toUpperCase(), 50, 100, 500);
  pen.fillStyle = '#BBB';
  for (let y = 160; y < height - 50; y += 50) pen.fillRect(50, y, 500 - ((y * 7) % 220), 14);
  const blob = await canvas.convertToBlob();
  const id = crypto.randomUUID();
  const file = { mimeType: blob.type, sizeBytes: blob.size, localUri: localUriOf(id) };
  await putBlob(documentPath(file), blob);
  return { id, name, ...file, addedAt: timestampOf(now) };
}

/** Adds a passport that is about to expire, and a receipt for each of the latest expenses. */
export async function withDocuments(records: Records, now: Moment): Promise<Records> {
  const expiry = { on: addDays(now.today, 140), noticeDays: 184 };
  const passport = { ...(await storePage('Passport', 850, now)), expiry };
  const expenses = records.expenses.filter(({ billId }) => !billId).slice(-3);
  const receipts = await Promise.all(
    expenses.map(({ note, date }) =>
      storePage(joinDetails(note, formatDay(date, 'short', now.today)), 1600, now),
    ),
  );
  const links = expenses.map(({ id }, i) =>
    linkBetween({ kind: 'expenses', id }, { kind: 'documents', id: receipts[i]!.id }),
  );
  return {
    ...records,
    documents: records.documents.add([passport, ...receipts]),
    attachments: records.attachments.add(links),
  };
}
