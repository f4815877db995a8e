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
  label: string;
  offered: Reminder[];
  first: string[];
  close(ids?: string[]): void;
}

function titleOf({ title }: Reminder): string {
  return title;
}

function RemindersSheet({ label, offered, first, close }: RemindersSheetProps): ReactNode {
  const format = useFormat();
  const records = useAllRecords();
  const [ids, setIds] = useState(first);
  return (
    <Sheet
      title="Include in the report"
      dock={<CancelOrDone onCancel={close} onDone={() => close(ids)} />}
    >
      <Shortlist
        searchLabel={`Search ${label.toLowerCase()}`}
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

/** Chooses, by id, the medicines or reminders that go into the report. */
export function RemindersField({
  label,
  offered,
  value,
  onChange,
}: FieldProps<string[]> & { label: string; offered: Reminder[] }): ReactNode {
  async function choose(): Promise<void> {
    const ids = await openSheet<string[]>((close) => (
      <RemindersSheet label={label} offered={offered} first={value} close={close} />
    ));
    if (ids) onChange(ids);
  }
  if (offered.length === 0) return null;
  const titles = offered.filter(({ id }) => value.includes(id)).map(titleOf);
  const all = titles.length > 1 && titles.length === offered.length;
  const text = all ? `All ${titles.length}` : titles.join(', ') || 'None chosen';
  return <PressField label={label} text={text} onPress={choose} />;
}
