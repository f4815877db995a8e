import { type DecimalMark, formatNumber } from '@/rules/decimals';
import { countOf } from '@/rules/words';

const UNITS = ['KB', 'MB', 'GB'];

/** "512 bytes", "2.4 MB", "14 MB". A kilobyte is 1,024 bytes. */
export function formatBytes(bytes: number, mark: DecimalMark): string {
  if (bytes < 1024) return countOf(bytes, 'byte');
  let value = bytes / 1024;
  let unit = 0;
  while (Math.round(value) >= 1024 && unit < UNITS.length - 1) {
    value /= 1024;
    unit++;
  }
  return `${formatNumber(value, mark, value < 10 ? 1 : 0)} ${UNITS[unit]}`;
}
