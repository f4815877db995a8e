import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TickBox, useTickTarget } from '@/components/common/Check';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Plus } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { slotKey } from '@/rules/agenda/schema';
import { progressOn } from '@/rules/habits/overview';
import { describeAmount, describeProgress } from '@/rules/habits/wording';
import type { Day } from '@/rules/time/days';
import { addHabitStep } from '@/stores/habits';
import { useAllRecords } from '@/stores/records';
import { Level } from './DaySign';

/** Stands where a counted habit's tick would. It fills as the amount grows, and always adds. */
export function StepButton({
  id,
  day,
  small,
}: {
  id: string;
  day: Day;
  small?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { today, decimalMark } = useFormat();
  const target = useTickTarget(small);
  const records = useAllRecords();
  const habit = records.habits.get(id);
  if (!habit) return null;
  const progress = progressOn(records, habit, day, today);
  return (
    <Tappable
      label={`Add ${describeAmount(habit.step ?? 1, decimalMark)} to ${habit.name}`}
      accessibilityHint={describeProgress(progress, decimalMark)}
      disabled={day > today}
      onPress={() => addHabitStep(habit, day)}
      onLongPress={() => navigation.navigate('HabitDay', { id: slotKey(day, id) })}
      style={target}
    >
      <TickBox checked={false} skipped={progress.state === 'skipped'} small={small}>
        <Level day={progress} opacity={0.4} />
        <Icon glyph={Plus} tone="text" size={small ? 12 : 16} />
      </TickBox>
    </Tappable>
  );
}
