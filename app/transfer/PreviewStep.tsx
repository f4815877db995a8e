import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { StatTile, StatTiles } from '@/components/ui/StatTile';
import { SPACE } from '@/constants/sizes';
import { groupThousands } from '@/rules/decimals';
import { formatDayAs } from '@/rules/time/wording';
import type { ImportPlan } from '@/rules/transfer/importPlan';
import { countAdded, type PlanFigures } from '@/rules/transfer/summary';
import { capitalize } from '@/rules/words';
import type { PendingImport } from '@/stores/transfer/importing';
import { PreviewList } from './PreviewList';
import { previewSections, UNUSED_COLUMNS } from './previewSections';

interface PreviewStepProps {
  pending: PendingImport;
  plan: ImportPlan;
  figures: PlanFigures;
  onConfirm(): void;
  onColumns?(): void;
  /** Given while the plan leaves out something that the user has deleted. */
  onBringBack?(): void;
  onCancel(): void;
}

const ONLY_DELETED = 'This file has nothing new, and what you deleted stays deleted.';

function whyNothing({ alreadyHere }: ImportPlan): string {
  return alreadyHere > 0
    ? 'Daykeep already has everything that it can take from this file.'
    : 'Daykeep found nothing that it can take from this file.';
}

export function PreviewStep({
  pending,
  plan,
  figures: { days, moneyOut, moneyIn, largest },
  onConfirm,
  onColumns,
  onBringBack,
  onCancel,
}: PreviewStepProps): ReactNode {
  const format = useFormat();
  const sections = useMemo(
    () => previewSections(plan, largest, pending, format),
    [plan, largest, pending, format],
  );
  const unused = sections.find(({ title }) => title === UNUSED_COLUMNS);
  const added = countAdded(plan.rows, format.decimalMark);
  const addsAny = added.length > 0;
  const written = (count: number): string => groupThousands(count, format.decimalMark);
  const summary = (
    <View style={styles.summary}>
      {days && (
        <Hint>{[...new Set(days)].map((day) => formatDayAs(day, 'd MMMM yyyy')).join(' to ')}</Hint>
      )}
      {moneyOut + moneyIn > 0 && (
        <StatTiles>
          <StatTile label="Money out" value={format.money(moneyOut)} minWidth="45%" />
          <StatTile label="Money in" value={format.money(moneyIn)} minWidth="45%" />
        </StatTiles>
      )}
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
        {unused && (
          <StatTile
            label={unused.size === 1 ? 'Column not used' : unused.title}
            value={written(unused.size)}
            tone="muted"
          />
        )}
      </StatTiles>
      {!addsAny && <Hint>{onBringBack ? ONLY_DELETED : whyNothing(plan)}</Hint>}
      {onBringBack && <Button label="Include what you deleted" small onPress={onBringBack} />}
    </View>
  );
  return (
    <Screen
      eyebrow={pending.name}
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
