import { useNavigation } from '@react-navigation/native';
import { type Format, useFormat } from '@/components/common/format';
import { Pencil } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import type { Option } from '@/components/ui/OptionRow';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { slotKey } from '@/rules/agenda/schema';
import { recordedAs } from '@/rules/habits/dayStates';
import { gapAround } from '@/rules/habits/gap';
import { type HabitKind, keepsItself, kindOf } from '@/rules/habits/kinds';
import type { HabitDay } from '@/rules/habits/overview';
import type { DayMark } from '@/rules/habits/recordDay';
import { setHabitDay, skipGap } from '@/stores/habits';
import { currentRecords } from '@/stores/records';
import { DaySign } from './DaySign';
import type { Shade } from './shades';

type Choice = DayMark | 'gap' | 'write';

function option(value: Choice, label: string, shade: Shade, detail?: string): Option<Choice> {
  return { value, label, detail, picture: <DaySign shade={shade} /> };
}

const SKIP = option('skipped', 'Skipped', 'skipped', 'Ill or away: the streak carries on');

const MARKS: Record<HabitKind, (day: HabitDay) => Option<Choice>[]> = {
  do: () => [option('done', 'Done', 'done'), SKIP, option('open', 'Not done', 'future')],
  count: (day) => [
    writeOption(day),
    SKIP,
    ...(day.state === 'skipped' ? [option('open', 'Not skipped', 'future')] : []),
  ],
  avoid: () => [option('done', 'Kept', 'done'), option('slipped', 'Slipped', 'missed'), SKIP],
};

function writeOption({ schedule: { goal }, note }: HabitDay): Option<Choice> {
  const label = goal ? 'Amount and note' : note ? 'Edit the note' : 'Add a note';
  return { value: 'write', label, detail: note, picture: <Icon glyph={Pencil} size={18} /> };
}

function gapOptions(id: string, { day, schedule }: HabitDay, format: Format): Option<Choice>[] {
  const gap = keepsItself(schedule) ? [] : gapAround(currentRecords(), id, day, format.today);
  if (gap.length < 2) return [];
  const detail = [gap[0]!, gap.at(-1)!].map((end) => format.day(end, 'short')).join(' – ');
  const what = schedule.goal && schedule.goal.per !== 'day' ? 'empty' : 'missed';
  return [option('gap', `Skip all ${gap.length} ${what} days`, 'skipped', detail)];
}

interface DayActions {
  /** Opens the form for a day's amount and note. */
  write(day: HabitDay): void;
  /** Asks what happened on a day, and saves the answer. */
  ask(day: HabitDay): Promise<void>;
}

/** `name` heads the question, where several habits are on the screen. */
export function useDayActions(id: string, name?: string): DayActions {
  const navigation = useNavigation();
  const format = useFormat();

  function write({ day }: HabitDay): void {
    navigation.navigate('HabitDay', { id: slotKey(day, id) });
  }

  async function ask(habitDay: HabitDay): Promise<void> {
    const { day, state, schedule, slipped } = habitDay;
    const title = [name, format.day(day, 'long')].filter(Boolean).join(', ');
    const options = [
      ...MARKS[kindOf(schedule)](habitDay),
      ...gapOptions(id, habitDay, format),
      ...(schedule.goal ? [] : [writeOption(habitDay)]),
    ];
    const chosen = await chooseOption(title, options, slipped ? 'slipped' : recordedAs(state));
    if (chosen === 'write') write(habitDay);
    else if (chosen === 'gap') await skipGap(id, day);
    else if (chosen) await setHabitDay(id, day, chosen);
  }

  return { write, ask };
}
