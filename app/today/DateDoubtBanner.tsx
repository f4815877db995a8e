import { type ReactNode, useMemo } from 'react';
import { Button } from '@/components/common/Button';
import { CalendarX } from '@/components/icons/glyphs';
import { Banner } from '@/components/ui/Banner';
import { confirm } from '@/components/ui/sheets/confirm';
import { isDateInDoubt } from '@/rules/records/wrongClock';
import { formatDay } from '@/rules/time/wording';
import { useNow } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { confirmDate, useIsDateSuspect } from '@/stores/wrongClock';

/** Only the user knows whether the clock is wrong now, or was wrong before. */
export function DateDoubtBanner(): ReactNode {
  const [records, now] = [useAllRecords(), useNow()];
  const isSuspect = useIsDateSuspect();
  const inDoubt = useMemo(
    () => isSuspect && isDateInDoubt(records, now),
    [isSuspect, records, now],
  );
  const date = formatDay(now.today, 'long');

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: `Is today ${date}?`,
      text: 'Ticks and automatic payments on later days will be taken back. Pauses and schedule changes from those days will count from now.',
      confirmLabel: 'Yes, it is',
    });
    if (sure) await confirmDate();
  }

  return (
    inDoubt && (
      <Banner
        icon={CalendarX}
        text="Daykeep was used on a later day than this. Check the phone’s date, so that alerts ring on time."
      >
        <Button label="The date is right" small onPress={ask} />
      </Banner>
    )
  );
}
