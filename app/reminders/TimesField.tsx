import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Plus, X } from '@/components/icons/glyphs';
import { TimeField } from '@/components/ui/form/fields';
import type { FieldProps } from '@/components/ui/form/useForm';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import { FIRST_DOSE, suggestTimeAfter } from '@/rules/reminders/draft';
import type { Clock } from '@/rules/time/localTime';

/** One row for each time of day at which a reminder rings. */
export function TimesField({ value: times, onChange, error }: FieldProps<Clock[]>): ReactNode {
  const pickDate = usePickDate();
  const change = (next: Clock[]): void => onChange([...new Set(next)].sort());

  async function addAfter(last: Clock): Promise<void> {
    const time = await pickDate('time', 'Another time', suggestTimeAfter(last));
    if (time) change([...times, time]);
  }

  if (times.length === 0)
    return (
      <TimeField
        label="Time"
        text="Choose"
        value={FIRST_DOSE}
        error={error}
        onChange={(picked) => change([picked])}
      />
    );
  return times.map((time, index) => {
    const label = times.length > 1 ? `Time ${index + 1}` : 'Time';
    const others = times.filter((other) => other !== time);
    const isLast = index === times.length - 1;
    return (
      <TimeField
        key={time}
        label={label}
        value={time}
        error={isLast ? error : undefined}
        onChange={(picked) => change([...others, picked])}
        accessory={
          <>
            {isLast && (
              <Button
                label="Add another time"
                icon={Plus}
                iconOnly
                small
                onPress={() => addAfter(time)}
              />
            )}
            {times.length > 1 && (
              <Button
                label={`Remove time ${index + 1}`}
                icon={X}
                iconOnly
                small
                onPress={() => change(others)}
              />
            )}
          </>
        }
      />
    );
  });
}
