import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { SPACE } from '@/constants/sizes';
import { groupThousands } from '@/rules/decimals';
import type { Records } from '@/rules/records/records';
import type { ImportPlan } from '@/rules/transfer/importPlan';
import { countAdded } from '@/rules/transfer/summary';
import { capitalize } from '@/rules/words';
import { PreviewList } from './PreviewList';
import { previewSections } from './previewSections';

interface PreviewStepProps {
  name: string;
  plan: ImportPlan;
  records: Records;
  onConfirm(): void;
  onColumns?(): void;
  onCancel(): void;
}

function whyNothing({ alreadyHere }: ImportPlan): string {
  return alreadyHere > 0
    ? 'Daykeep already has everything that it can take from this file.'
    : 'Daykeep found nothing that it can take from this file.';
}

export function PreviewStep({
  name,
  plan,
  records,
  onConfirm,
  onColumns,
  onCancel,
}: PreviewStepProps): ReactNode {
  const format = useFormat();
  const sections = useMemo(() => previewSections(plan, records, format), [plan, records, format]);
  const added = countAdded(plan.rows, format.decimalMark);
  const addsAny = added.length > 0;
  const written = (count: number): string => groupThousands(count, format.decimalMark);
  const summary = (
    <View style={styles.summary}>
      <StatTiles>
        {added.map(({ count, noun }) => (
          <StatTile key={noun} label={capitalize(noun)} value={count} />
        ))}
        {plan.alreadyHere > 0 && (
          <StatTile label="Already here" value={written(plan.alreadyHere)} tone="muted" />
        )}
        {plan.leftOut.length > 0 && (
          <StatTile label="Left out" value={written(plan.leftOut.length)} tone="warning" />
        )}
      </StatTiles>
      {!addsAny && <Hint>{whyNothing(plan)}</Hint>}
    </View>
  );
  return (
    <Screen
      eyebrow={name}
      title={addsAny ? 'Import this file?' : 'Nothing to add'}
      dock={
        <>
          <Button label={addsAny ? 'Cancel' : 'Close'} grow onPress={onCancel} />
          {onColumns && <Button label="Columns" grow onPress={onColumns} />}
          {addsAny && <Button label="Import" variant="solid" grow onPress={onConfirm} />}
        </>
      }
    >
      <PreviewList sections={sections} header={summary} />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.tight, paddingBottom: SPACE.small } });
