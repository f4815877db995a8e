import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { type Format, useFormat } from '@/components/common/format';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { Icon } from '@/components/icons/Icon';
import { WarningLine } from '@/components/ui/Hint';
import { Row, type RowProps } from '@/components/ui/Row';
import { lastUnit } from '@/rules/health/readings';
import { VITAL_NAMES } from '@/rules/health/units';
import { formatReading } from '@/rules/health/wording';
import type { Records } from '@/rules/records/records';
import type { Offer } from '@/rules/typing/offers';
import { joinDetails } from '@/rules/words';
import { useAllRecords } from '@/stores/records';

const ACTIONS = {
  expense: { label: 'Log expense', icon: Wallet },
  reading: { label: 'Log reading', icon: HeartPulse },
};

function describeOffer(
  { kind, prefill }: Offer,
  records: Records,
  format: Format,
): Pick<RowProps, 'title' | 'detail'> {
  if (kind === 'expense')
    return {
      title: format.money(prefill.amountMinor),
      detail: joinDetails(prefill.note, format.nearDay(prefill.date)),
    };
  const { type, unit = lastUnit(records, type), context, at } = prefill;
  return {
    title: formatReading({ ...prefill, unit }, format.decimalMark),
    detail: joinDetails(VITAL_NAMES[type], context, at && format.time(at)),
  };
}

/** Offers the form that a line such as "12,50 lunch" or "bp 128/82" belongs in. */
export function OfferRow({ offer, onTake }: { offer: Offer; onTake(): void }): ReactNode {
  const { label, icon } = ACTIONS[offer.kind];
  const description = describeOffer(offer, useAllRecords(), useFormat());
  useAnnouncement(`${label} is available.`);
  return (
    <>
      <Row
        {...description}
        startIcon={<Icon glyph={icon} />}
        actions={<Button label={label} variant="solid" small onPress={onTake} />}
      />
      {offer.kind === 'expense' && <WarningLine warning={offer.warning} />}
    </>
  );
}
