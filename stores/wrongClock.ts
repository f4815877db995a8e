import { create } from 'zustand';
import * as wrongClock from '@/rules/records/wrongClock';
import { currentMoment } from './clock';
import { logError } from './errors/report';
import { commit, readRecords } from './records';

/** Whether this session has met records dated ahead of the clock, which is too slow to ask often. */
export const useIsDateSuspect = create(() => false);

/** Only a change of the clock, or records from another time, can put the date in doubt. */
export async function checkTheDate(): Promise<void> {
  const inDoubt = readRecords((records) => wrongClock.isDateInDoubt(records, currentMoment()));
  if (await inDoubt.catch((error) => logError('loading', error))) useIsDateSuspect.setState(true);
}

export function confirmDate(): Promise<boolean> {
  return commit((records, { now }) => wrongClock.confirmDate(records, now), 'Date confirmed');
}
