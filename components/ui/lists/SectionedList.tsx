import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SectionTitle, type SectionTitleProps } from '@/components/ui/SectionTitle';
import { List } from './List';
import type { ListProps } from './listParts';

export interface Section<Item> {
  /** Its title must differ from those of the other sections. */
  heading?: SectionTitleProps;
  items: readonly Item[];
}

type Line<Item> = { heading: SectionTitleProps } | { item: Item };

interface SectionedListProps<Item> extends Pick<
  ListProps<Item>,
  'firstRows' | 'usuallyShort' | 'subject' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  sections: Section<Item>[];
  keyOf?(item: Item): string;
  renderItem(item: Item): ReactElement;
}

function linesOf<Item>({ heading, items }: Section<Item>): Line<Item>[] {
  const rows = items.map((item) => ({ item }));
  return heading && rows.length > 0 ? [{ heading }, ...rows] : rows;
}

/** A section whose heading says how many items it has. */
export function countedSection<Item>(title: string, items: readonly Item[]): Section<Item> {
  return { heading: { title, note: `${items.length}` }, items };
}

/** A `List` of items under headings. Empty sections are left out. */
export function SectionedList<Item>({
  sections,
  keyOf,
  renderItem,
  ...list
}: SectionedListProps<Item>): ReactNode {
  const lines = useMemo(() => sections.flatMap(linesOf), [sections]);
  return (
    <List
      {...list}
      data={lines}
      keyExtractor={keyOf && ((line) => ('item' in line ? keyOf(line.item) : line.heading.title))}
      getItemType={(line) => ('item' in line ? 'item' : 'heading')}
      renderItem={({ item: line }) =>
        'item' in line ? renderItem(line.item) : <SectionTitle {...line.heading} />
      }
    />
  );
}
