import type { ReactNode } from 'react';
import { SoundField } from '@/app/reminders/SoundField';
import { useFormat } from '@/components/common/format';
import { SelectField } from '@/components/ui/form/fields';
import type { Option } from '@/components/ui/OptionRow';
import { makeClock, START_OF_DAY } from '@/rules/time/localTime';
import { DAY_ENDS } from '@/rules/time/moment';
import { formatClock, weekdayName } from '@/rules/time/wording';
import { useClock } from '@/stores/clock';
import { changeSettings, useRecords } from '@/stores/records';
import { CurrencyField } from './CurrencyField';

type ClockChoice = boolean | 'phone';

const WEEK_STARTS = ([1, 0] as const).map((value) => ({ value, label: weekdayName(value) }));
const EXAMPLE_TIME = makeClock(17, 30);

function clockOptions(phoneClock24: boolean): Option<ClockChoice>[] {
  return [
    { value: 'phone', label: 'Same as the phone', detail: formatClock(EXAMPLE_TIME, phoneClock24) },
    { value: false, label: '12-hour', detail: formatClock(EXAMPLE_TIME, false) },
    { value: true, label: '24-hour', detail: formatClock(EXAMPLE_TIME, true) },
  ];
}

export function PreferenceFields(): ReactNode {
  const format = useFormat();
  const settings = useRecords((records) => records.settings);
  const phoneClock24 = useClock((state) => state.region.clock24);
  return (
    <>
      <CurrencyField
        value={settings.currencySymbol}
        onChange={(currencySymbol) => changeSettings({ currencySymbol })}
      />
      <SelectField
        label="First day of week"
        options={WEEK_STARTS}
        value={settings.weekStart}
        onChange={(weekStart) => changeSettings({ weekStart })}
      />
      <SelectField<ClockChoice>
        label="Clock"
        options={clockOptions(phoneClock24)}
        value={settings.clock24 ?? 'phone'}
        onChange={(choice) => changeSettings({ clock24: choice === 'phone' ? undefined : choice })}
      />
      <SelectField
        label="My day ends at"
        options={DAY_ENDS.map((value) => ({
          value,
          label: value === START_OF_DAY ? 'Midnight' : format.clock(value),
        }))}
        value={settings.dayEndsAt ?? START_OF_DAY}
        onChange={(dayEndsAt) => changeSettings({ dayEndsAt })}
      />
      <SoundField
        label="Default sound"
        value={settings.defaultSound}
        onChange={(defaultSound) => changeSettings({ defaultSound })}
      />
    </>
  );
}
