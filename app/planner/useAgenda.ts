import { useMemo } from 'react';
import { agendaBetween } from '@/rules/agenda/agenda';
import type { AgendaEntry } from '@/rules/agenda/entry';
import type { Day, Period } from '@/rules/time/days';
import { useDayMoment } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';

export type Agenda = ReadonlyMap<Day, AgendaEntry[]>;

export function useAgenda({ from, to }: Period): Agenda {
  const records = useAllRecords();
  const moment = useDayMoment();
  return useMemo(() => agendaBetween(records, from, to, moment), [records, from, to, moment]);
}
