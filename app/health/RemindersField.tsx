import { type ReactNode, useState } from 'react';
import { useFormat } from '@/components/common/format';
import { Toggle } from '@/components/common/Toggle';
import { PressField } from '@/components/ui/form/FieldRow';
import type { FieldProps } from '@/components/ui/form/useForm';
import { Row } from '@/components/ui/Row';
import { CancelOrDone } from '@/components/ui/sheets/CancelOrDone';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Shortlist } from '@/components/ui/Shortlist';
import { describeSchedule } from '@/rules/medicines/wording';
import type { Reminder } from '@/rules/reminders/schema';
import { useAllRecords } from '@/stores/records';

interface RemindersSheetProps {
  offered: Reminder[];
  first: string[];
  close(ids?: string[]): void;
}

function titleOf({ title }: Reminder): string {
  return title;
}

function RemindersSheet({ offered, first, close }: RemindersSheetProps): ReactNode {
  const format = useFormat();
  const records = useAllRecords();
  const [ids, setIds] = useState(first);
  return (
    <Sheet
      title="Include the history of"
      dock={<CancelOrDone onCancel={close} onDone={() => close(ids)} />}
    >
      <Shortlist
        searchLabel="Search reminders"
        items={offered}
        textOf={titleOf}
        renderItem={(reminder) => (
          <Row
            key={reminder.id}
            title={reminder.title}
            detail={describeSchedule(records, reminder, format)}
            actions={
              <Toggle
                label={reminder.title}
                value={ids.includes(reminder.id)}
                onChange={(wanted) =>
                  setIds(wanted ? [...ids, reminder.id] : ids.filter((id) => id !== reminder.id))
                }
              />
            }
          />
        )}
      />
    </Sheet>
  );
}

/** Chooses, by id, the reminders whose history goes into the report. */
export function RemindersField({
  offered,
  value,
  onChange,
}: FieldProps<string[]> & { offered: Reminder[] }): ReactNode {
  async function choose(): Promise<void> {
    const ids = await openSheet<string[]>((close) => (
      <RemindersSheet offered={offered} first={value} close={close} />
    ));
    if (ids) onChange(ids);
  }
  if (offered.length === 0) return <PressField label="Reminders" text="None in this period" />;
  const titles = offered.filter(({ id }) => value.includes(id)).map(titleOf);
  return (
    <PressField label="Reminders" text={titles.join(', ') || 'None chosen'} onPress={choose} />
  );
}
