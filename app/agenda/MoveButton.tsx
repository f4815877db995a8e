import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import type { Option } from '@/components/ui/OptionRow';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import { moveDays } from '@/rules/agenda/move';
import type { Occurrence } from '@/rules/agenda/schema';
import { type Day, later } from '@/rules/time/days';
import { hasClock, type LocalTime } from '@/rules/time/localTime';
import { userDayOf } from '@/rules/time/moment';
import { moveOccurrences } from '@/stores/agenda';
import { currentMoment } from '@/stores/clock';

interface MoveButtonProps {
  occurrence: Occurrence;
  title: string;
  /** Where it is now, which is not offered. Null for a task with no date. */
  from: Day | LocalTime | null;
}

/** Asks where a task or a reminder should go, and moves it there. */
export function MoveButton({ occurrence, title, from }: MoveButtonProps): ReactNode {
  const format = useFormat();
  const pickDate = usePickDate();

  async function move(): Promise<void> {
    const now = currentMoment();
    const current = from && (hasClock(from) ? userDayOf(from, now) : from);
    const { today, tomorrow, weekend, nextWeek } = moveDays(now.today);
    const dated = (label: string, value: Day): Option<Day> => ({
      label,
      value,
      detail: format.day(value),
    });
    const options: Option<Day | 'ask' | null>[] = [
      dated('Today', today),
      dated('Tomorrow', tomorrow),
      ...(weekend < nextWeek
        ? [dated('This weekend', weekend), dated('Next week', nextWeek)]
        : [dated('Next week', nextWeek), dated('Next weekend', weekend)]),
      { label: 'Pick a date…', value: 'ask' },
      {
        label: 'No date',
        value: null,
        detail: occurrence.source === 'reminder' ? 'Becomes a task, with no alert' : undefined,
      },
    ];
    const choice = await chooseOption(
      `Move “${title}”`,
      options.filter(({ value }) => value !== current),
    );
    const day =
      choice === 'ask'
        ? await pickDate('date', 'Move to', later(current ?? today, tomorrow))
        : choice;
    if (day !== undefined) await moveOccurrences([occurrence], day);
  }

  return <Button label="Move" spokenLabel={`Move ${title}`} small onPress={move} />;
}
