import type { Format } from '@/components/common/format';
import type { Option } from '@/components/ui/OptionRow';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { type EarlyStart, passedDoses } from '@/rules/medicines/changes';
import type { ReminderDraft } from '@/rules/reminders/draft';
import { clockOf, type LocalTime } from '@/rules/time/localTime';
import type { Attached } from '@/stores/attachments';
import { currentMoment } from '@/stores/clock';
import { addStartedMedicine } from '@/stores/medicines';
import { saveReminder } from '@/stores/reminders';

/** People set a medicine up just after its first dose, which belongs to the course. */
export async function addAskingAboutToday(
  draft: ReminderDraft,
  format: Format,
  attached?: Attached,
): Promise<boolean> {
  const passed = passedDoses(draft, currentMoment());
  const last = passed.at(-1);
  if (!last) return saveReminder(draft, undefined, attached);
  const write = (slot: LocalTime): string => format.clock(clockOf(slot));
  const options: Option<EarlyStart | null>[] = [
    ...passed.map((from, i) => ({
      value: { from, taken: passed.slice(i) },
      label: `I took it at ${passed.slice(i).map(write).join(' and ')}`,
    })),
    {
      value: { from: last, taken: [] },
      label: 'Not yet',
      detail: `The ${write(last)} dose waits on Today`,
    },
    { value: null, label: 'Start with the next dose' },
  ];
  const start = await chooseOption('Have you taken it today?', options);
  if (start === undefined) return false;
  return start
    ? addStartedMedicine(draft, start, attached)
    : saveReminder(draft, undefined, attached);
}
