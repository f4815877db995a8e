import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { FieldRow, type FieldRowProps, PressField } from '@/components/ui/form/FieldRow';
import type { FieldProps } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import { SPACE, TOUCH_TARGET } from '@/constants/sizes';
import { type ItemDraft, USUAL_LENGTH_MINUTES } from '@/rules/planner/draft';
import { withOccurrenceAt } from '@/rules/planner/scope';
import { addMinutes, atClock, clockOf, dayOf, type LocalTime } from '@/rules/time/localTime';

type DayAndTimeProps = FieldProps<LocalTime> & FieldRowProps & { allDay: boolean };

function DayAndTime({ value, onChange, allDay, ...row }: DayAndTimeProps): ReactNode {
  const format = useFormat();
  const pickDate = usePickDate();
  const [day, clock] = [dayOf(value), clockOf(value)];

  function part(mode: 'date' | 'time', text: string): ReactNode {
    const label = `${row.label} ${mode}`;
    async function pick(): Promise<void> {
      const newDay = mode === 'date' ? await pickDate(mode, label, day) : day;
      const newClock = mode === 'time' ? await pickDate(mode, label, clock) : clock;
      if (newDay && newClock) onChange(atClock(newDay, newClock));
    }
    return (
      <Tappable
        label={`${label}: ${text}`}
        onPress={pick}
        style={[styles.part, (allDay || mode === 'time') && styles.last]}
      >
        <Text>{text}</Text>
      </Tappable>
    );
  }

  return (
    <FieldRow {...row}>
      <View style={styles.parts}>
        {part('date', format.day(day))}
        {!allDay && part('time', format.clock(clock))}
      </View>
    </FieldRow>
  );
}

interface StartAndEndProps {
  draft: ItemDraft;
  endError?: string;
  onChange(changes: Partial<ItemDraft>): void;
}

export function StartAndEnd({ draft, endError, onChange }: StartAndEndProps): ReactNode {
  const { start, end, allDay } = draft;
  return (
    <>
      <DayAndTime
        label="Start"
        allDay={allDay}
        value={start}
        onChange={(picked) => onChange(withOccurrenceAt(draft, picked))}
      />
      {end ? (
        <DayAndTime
          label="End"
          allDay={allDay}
          value={end}
          error={endError}
          onChange={(picked) => onChange({ end: picked })}
          accessory={
            <Button
              label="Remove the end"
              icon={X}
              iconOnly
              small
              onPress={() => onChange({ end: null })}
            />
          }
        />
      ) : (
        <PressField
          label="End"
          text="None"
          onPress={() => onChange({ end: addMinutes(start, USUAL_LENGTH_MINUTES) })}
        />
      )}
      {!!endError && !allDay && <Hint>To run overnight, choose a later end date.</Hint>}
    </>
  );
}

const styles = StyleSheet.create({
  parts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  part: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACE.medium,
    paddingRight: SPACE.small,
  },
  last: { flexGrow: 1 },
});
