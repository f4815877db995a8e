import type { Option } from '@/components/ui/OptionRow';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import type { OccurrenceState } from '@/rules/agenda/schema';
import { type DayState, recordedAs } from '@/rules/habits/dayStates';
import { gapAround } from '@/rules/habits/gap';
import type { Day } from '@/rules/time/days';
import { formatDay } from '@/rules/time/wording';
import { currentMoment } from '@/stores/clock';
import { setHabitDay, skipGap } from '@/stores/habits';
import { currentRecords } from '@/stores/records';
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

function gapOptions(habitId: string, day: Day): Option<'gap'>[] {
  const { today } = currentMoment();
  const gap = gapAround(currentRecords(), habitId, day, today);
  if (gap.length < 2) return [];
  const detail = [gap[0]!, gap.at(-1)!].map((end) => formatDay(end, 'short', today)).join(' – ');
  const label = `Skip all ${gap.length} missed days`;
  return [{ value: 'gap', label, detail, picture: <DaySign shade="skipped" /> }];
}

/** Asks what happened on a day, and saves the answer. */
export async function changeDay(
  title: string,
  habitId: string,
  day: Day,
  state: DayState,
): Promise<void> {
  const options = [...OPTIONS, ...gapOptions(habitId, day)];
  const chosen = await chooseOption<OccurrenceState | 'gap'>(title, options, recordedAs(state));
  if (chosen === 'gap') await skipGap(habitId, day);
  else if (chosen) await setHabitDay(habitId, day, chosen);
}
