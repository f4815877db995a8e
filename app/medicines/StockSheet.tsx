import { type ReactNode, useState } from 'react';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useBusy } from '@/components/common/useBusy';
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { Segmented } from '@/components/ui/Segmented';
import { CancelOrDone } from '@/components/ui/sheets/CancelOrDone';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import type { Medicine } from '@/rules/medicines/dose';
import type { StockChange } from '@/rules/medicines/schema';
import { supplyOf } from '@/rules/medicines/stock';
import { readQuantity, typedQuantity, writeQuantity } from '@/rules/medicines/typedQuantity';
import { describeAmount } from '@/rules/medicines/wording';
import { changeStock } from '@/stores/medicines';
import { useAllRecords } from '@/stores/records';
import { QuantityField } from './DoseFields';

const KINDS = [
  { value: 'refill', label: 'Add a refill' },
  { value: 'count', label: 'Recount' },
] as const;

function StockSheet({ medicine, close }: { medicine: Medicine; close(): void }): ReactNode {
  const { decimalMark, today } = useFormat();
  const {
    id,
    title,
    stock,
    dose: { unit },
  } = medicine;
  const left = supplyOf(useAllRecords(), medicine, today)?.left ?? 0;
  const suggested = {
    count: left,
    refill: stock?.changes.findLast((change) => change.kind === 'refill')?.quantity,
  };
  const [kind, setKind] = useState<StockChange['kind']>('refill');
  const form = useForm(
    v.object({ quantity: typedQuantity(decimalMark, { orNone: kind === 'count' }) }),
    {
      quantity: writeQuantity(suggested.refill, decimalMark),
    },
  );
  const added = kind === 'refill' ? (readQuantity(form.values.quantity, decimalMark) ?? 0) : 0;
  const write = (quantity: number): string => describeAmount({ quantity, unit }, decimalMark);
  const [busy, whileBusy] = useBusy();

  function changeKind(next: StockChange['kind']): void {
    setKind(next);
    if (!form.changed) form.reset({ quantity: writeQuantity(suggested[next], decimalMark) });
  }

  async function save(): Promise<void> {
    const typed = form.submit();
    if (typed && (await changeStock(id, { kind, ...typed }))) close();
  }

  return (
    <Sheet
      title={title}
      dock={
        <CancelOrDone
          doneLabel="Save"
          disabled={busy}
          onCancel={close}
          onDone={() => whileBusy(save)}
        />
      }
    >
      <Segmented label="Stock" options={KINDS} value={kind} onChange={changeKind} />
      <QuantityField
        label={kind === 'refill' ? 'Added' : 'Left now'}
        unit={unit}
        autoFocus={!suggested.refill}
        {...form.field('quantity')}
      />
      <Hint>
        {added > 0 ? `That makes ${write(left + added)}.` : `Daykeep counts ${write(left)}.`}
      </Hint>
    </Sheet>
  );
}

export function RefillButton({ medicine }: { medicine: Medicine }): ReactNode {
  return (
    <Button
      label="Refill"
      spokenLabel={`Refill ${medicine.title}`}
      small
      onPress={() => openSheet<void>((close) => <StockSheet medicine={medicine} close={close} />)}
    />
  );
}
