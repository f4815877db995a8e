import type { Format } from '@/components/common/format';
import type { StoredDocument } from '@/rules/documents/schema';
import { formatBytes } from '@/rules/documents/size';
import { dayOfTimestamp } from '@/rules/time/moment';
import { joinDetails } from '@/rules/words';
import { currentMoment } from '@/stores/clock';

/** "2.4 MB · 5 Jan". */
export function describeDocument({ sizeBytes, addedAt }: StoredDocument, format: Format): string {
  const added = dayOfTimestamp(addedAt, currentMoment());
  return joinDetails(formatBytes(sizeBytes, format.decimalMark), format.nearDay(added, 'short'));
}
