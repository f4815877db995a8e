import type { AgendaEntry } from '@/rules/agenda/entry';
import type { Records } from '@/rules/records/records';
import { addDays } from '@/rules/time/days';
import type { Moment } from '@/rules/time/moment';
import { billSource } from './source';

/** The bills that Today shows. */
export function billsDueSoon(records: Records, now: Moment): AgendaEntry[] {
  return billSource.entriesBetween(records, now.today, addDays(now.today, 7), now);
}
