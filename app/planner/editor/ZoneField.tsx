import { type ReactNode, useState } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { PressField } from '@/components/ui/form/FieldRow';
import type { FieldProps } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { cityOf, describeOffset, findZones, zoneChoices } from '@/rules/planner/zoneChoices';
import type { LocalTime } from '@/rules/time/localTime';
import { convertZone, toInstant } from '@/rules/time/zones';
import { joinDetails } from '@/rules/words';
import { useDayMoment } from '@/stores/clock';

const UNPINNED = 'Wherever I am';

interface ZoneSheetProps {
  current: string | null;
  start: LocalTime;
  close(zone?: string | null): void;
}

function ZoneSheet({ current, start, close }: ZoneSheetProps): ReactNode {
  const { zone: phoneZone } = useDayMoment();
  const [choices] = useState(() => zoneChoices([current ?? phoneZone, phoneZone]));
  const [query, setQuery] = useState('');
  const found = findZones(choices, query);
  const instant = toInstant(start, phoneZone);
  return (
    <Sheet
      title="Time zone"
      dock={
        <>
          <Button label="Cancel" onPress={close} />
          <SearchBox label="Search city or country" value={query} onChange={setQuery} />
        </>
      }
    >
      {query.trim() === '' && (
        <OptionRow
          label={UNPINNED}
          detail="The same clock time in every zone"
          chosen={current === null}
          onPress={() => close(null)}
        />
      )}
      {found.map(({ zone, country }) => (
        <OptionRow
          key={zone}
          label={cityOf(zone)}
          detail={joinDetails(country, describeOffset(zone, instant))}
          chosen={zone === current}
          onPress={() => close(zone)}
        />
      ))}
      {found.length === 0 && <Hint>No zone matches. Try the country or its largest city.</Hint>}
    </Sheet>
  );
}

export function ZoneField({
  value,
  onChange,
  start,
  end,
}: FieldProps<string | null> & { start: LocalTime; end: LocalTime | null }): ReactNode {
  const format = useFormat();
  const { zone: phoneZone } = useDayMoment();
  const here = (end ? [start, end] : [start]).map((time) =>
    convertZone(time, value ?? phoneZone, phoneZone),
  );

  async function choose(): Promise<void> {
    const zone = await openSheet<string | null>((close) => (
      <ZoneSheet current={value} start={start} close={close} />
    ));
    if (zone !== undefined) onChange(zone);
  }

  return (
    <>
      <PressField label="Time zone" text={value ? cityOf(value) : UNPINNED} onPress={choose} />
      {here[0] !== start && <Hint>{`Where you are: ${here.map(format.time).join(' – ')}`}</Hint>}
    </>
  );
}
