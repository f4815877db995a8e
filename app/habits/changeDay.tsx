import { chooseOption } from '@/components/ui/sheets/chooseOption';
import type { OccurrenceState } from '@/rules/agenda/schema';
import { type DayState, recordedAs } from '@/rules/habits/dayStates';
import type { Day } from '@/rules/time/days';
import { markHabitDay } from '@/stores/habits/actions';
import { DaySign } from './DaySign';

const OPTIONS = [
  { value: 'done', label: 'Done', picture: <DaySign shade="done" /> },
  {
    value: 'skipped',
    label: 'Skipped',
    detail: 'Ill or away: the streak carries on',
    picture: <DaySign shade="skipped" />,
  },
  { value: 'open', label: 'Not done', picture: <DaySign shade="future" /> },
] as const;

/** Asks what happened on a day, and saves the answer. */
export async function changeDay(
  title: string,
  habitId: string,
  day: Day,
  state: DayState,
): Promise<void> {
  const chosen = await chooseOption<OccurrenceState>(title, OPTIONS, recordedAs(state));
  if (chosen) await markHabitDay(habitId, day, chosen);
}
