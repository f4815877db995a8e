import type { ReactNode } from 'react';
import { RESULT_KINDS } from '@/app/search/kinds';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { HeartPulse, Tags, Trash } from '@/components/icons/glyphs';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionedList } from '@/components/ui/lists/SectionedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { confirm } from '@/components/ui/sheets/confirm';
import { DAYS_KEPT, daysLeft, newestDeletions } from '@/rules/deleted/deletions';
import { deletedOccurrences } from '@/rules/deleted/occurrences';
import type { Deletion } from '@/rules/deleted/schema';
import { groupBy } from '@/rules/groupBy';
import type { Vital } from '@/rules/health/schema';
import { formatReading } from '@/rules/health/wording';
import { type CollectionName, COLLECTIONS } from '@/rules/records/collections';
import type { RowChange } from '@/rules/records/undo';
import type { SearchKind } from '@/rules/search/search';
import { dayOfTimestamp } from '@/rules/time/moment';
import { countOf, joinDetails } from '@/rules/words';
import { useDayMoment } from '@/stores/clock';
import { deleteForGood, putBack } from '@/stores/deleted';
import { useAllRecords } from '@/stores/records';

async function askToDeleteForGood(entries: readonly Deletion[]): Promise<void> {
  const sure = await confirm({
    title: `Delete ${entries.length === 1 ? `“${entries[0]!.title}”` : `${entries.length} records`} for good?`,
    text: 'This cannot be undone.',
    confirmLabel: 'Delete for good',
    destructive: true,
  });
  if (sure) await deleteForGood(entries);
}

async function chooseFate(deletion: Deletion): Promise<void> {
  const fate = await chooseOption(deletion.title, [
    { value: 'back', label: 'Put back' },
    { value: 'gone', label: 'Delete for good' },
  ]);
  if (fate === 'back') await putBack(deletion);
  if (fate === 'gone') await askToDeleteForGood([deletion]);
}

/** What tells the record from others of its name, in the words that search uses where it has any. */
function useDescription({ collection, key, changes }: Deletion): {
  icon: Glyph;
  when: string;
  figure?: string;
} {
  const [format, records, now] = [useFormat(), useAllRecords(), useDayMoment()];
  const [occurrence] =
    collection === 'plannerItems' ? deletedOccurrences(changes as RowChange[], () => key).rows : [];
  const row =
    occurrence ?? changes.find((each) => each.name === collection && each.key === key)?.was;
  if (row && collection in RESULT_KINDS)
    return RESULT_KINDS[collection as SearchKind].describe(row as never, { format, records, now });
  if (collection === 'vitals') {
    const vital = row as Vital;
    return {
      icon: HeartPulse,
      when: format.time(vital.at),
      figure: formatReading(vital, format.decimalMark),
    };
  }
  return {
    icon: collection === 'categories' ? Tags : Trash,
    when: COLLECTIONS[collection as CollectionName].label,
  };
}

function DeletedRow({ deletion }: { deletion: Deletion }): ReactNode {
  const { icon, when, figure } = useDescription(deletion);
  return (
    <Row
      title={deletion.title}
      detail={joinDetails(figure, when)}
      startIcon={!useTheme().largeText && <Icon glyph={icon} size={22} />}
      onPress={() => chooseFate(deletion)}
      actions={
        <Button
          label="Put back"
          spokenLabel={`Put back ${deletion.title}`}
          small
          onPress={() => putBack(deletion)}
        />
      }
    />
  );
}

export function RecentlyDeletedScreen(): ReactNode {
  const [format, records, now] = [useFormat(), useAllRecords(), useDayMoment()];
  const all = newestDeletions(records);
  const byDay = groupBy(all, ({ deletedAt }) => dayOfTimestamp(deletedAt, now));
  const sections = [...byDay].map(([day, items]) => {
    const left = daysLeft(items[0]!, now);
    const note = left > 0 ? `${countOf(left, 'day')} left` : 'Last day';
    return { heading: { title: format.nearDay(day), note }, items };
  });
  return (
    <Screen
      eyebrow={`Kept for ${DAYS_KEPT} days`}
      title="Recently deleted"
      dock={
        <>
          <BackButton />
          {all.length > 0 && (
            <Button
              label="Empty"
              icon={Trash}
              variant="danger"
              grow
              onPress={() => askToDeleteForGood(all)}
            />
          )}
        </>
      }
    >
      {all.length === 0 ? (
        <EmptyState
          icon={Trash}
          title="Nothing deleted"
          text="Whatever you delete waits here with its history, so that you can put it back."
        />
      ) : (
        <SectionedList
          sections={sections}
          keyOf={({ id }) => id}
          renderItem={(deletion) => <DeletedRow deletion={deletion} />}
        />
      )}
    </Screen>
  );
}
