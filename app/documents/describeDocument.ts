import type { Format } from '@/components/common/format';
import type { Tone } from '@/components/common/Text';
import { documentKind, typeLabel } from '@/rules/documents/kind';
import { isWithinNotice } from '@/rules/documents/overview';
import type { Expiry, StoredDocument } from '@/rules/documents/schema';
import { formatBytes } from '@/rules/documents/size';
import { dayOfTimestamp } from '@/rules/time/moment';
import { joinDetails } from '@/rules/words';
import { currentMoment } from '@/stores/clock';
import type { AnyFile } from '@/stores/documents';

/** "2.4 MB · 5 Jan". */
export function describeDocument({ sizeBytes, addedAt }: StoredDocument, format: Format): string {
  const added = dayOfTimestamp(addedAt, currentMoment());
  return joinDetails(formatBytes(sizeBytes, format.decimalMark), format.nearDay(added, 'short'));
}

/** "Photo · 2.4 MB" or "PDF · 80 KB". */
export function describeType(file: AnyFile, format: Format): string {
  const type = documentKind(file) === 'image' ? 'Photo' : typeLabel(file);
  return joinDetails(type, formatBytes(file.sizeBytes, format.decimalMark));
}

/** "Expires 3 Mar 2031", in a tone that says whether it needs seeing to. */
export function describeExpiry(expiry: Expiry, format: Format): { text: string; tone: Tone } {
  const expired = expiry.on < format.today;
  const isDue = !expiry.doneAt && isWithinNotice(expiry, format.today);
  return {
    text: `${expired ? 'Expired' : 'Expires'} ${format.day(expiry.on, 'short')}`,
    tone: !isDue ? 'muted' : expired ? 'bad' : 'warning',
  };
}
