import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OR_GO_BACK } from '@/app/agenda/useOpenOccurrence';
import { RESULT_KINDS } from '@/app/search/kinds';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { ChevronRight, PaperclipGlyph } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import type { Option } from '@/components/ui/OptionRow';
import { Row } from '@/components/ui/Row';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import { confirm } from '@/components/ui/sheets/confirm';
import { ownersOf } from '@/rules/attachments/links';
import type { Owner } from '@/rules/attachments/schema';
import { countOf, joinDetails } from '@/rules/words';
import { useDayMoment } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';

/** What a document is attached to, in the words of a search result. */
export function useOwners(id: string): Option<Owner>[] {
  const [records, format, now] = [useAllRecords(), useFormat(), useDayMoment()];
  const viewpoint = { records, format, now };
  return ownersOf(records, { kind: 'documents', id }).map((owner) => {
    const row = records[owner.kind].get(owner.id) as never;
    const { icon, title, when, figure } = RESULT_KINDS[owner.kind].describe(row, viewpoint);
    const picture = <Icon glyph={icon} />;
    return { value: owner, label: title, detail: joinDetails(when, figure), picture };
  });
}

function nameOwners([first, ...others]: Option<Owner>[]): string {
  const name = `“${first!.label}”`;
  return others.length > 0 ? `${name} and ${countOf(others.length, 'other')}` : name;
}

export async function mayDeleteFrom(owners: Option<Owner>[]): Promise<boolean> {
  if (owners.length === 0) return true;
  return confirm({
    title: 'Delete this document?',
    text: `It is attached to ${nameOwners(owners)}, which will be kept without it.`,
    confirmLabel: 'Delete',
    destructive: true,
  });
}

/** Says what a document is attached to, and leads there. */
export function OwnersRow({ owners }: { owners: Option<Owner>[] }): ReactNode {
  const navigation = useNavigation();
  const { largeText } = useTheme();
  const only = owners.length === 1 ? owners[0] : undefined;
  async function open(): Promise<void> {
    const owner = only && !largeText ? only.value : await chooseOption('Attached to', owners);
    if (owner) navigation.navigate(RESULT_KINDS[owner.kind].route, { id: owner.id }, OR_GO_BACK);
  }
  if (owners.length === 0) return null;
  // In large text a row would leave the document no room.
  if (largeText) return <Button label="Attached to…" icon={PaperclipGlyph} small onPress={open} />;
  return (
    <Row
      title={`Attached to ${nameOwners(owners)}`}
      detail={only?.detail}
      startIcon={<Icon glyph={PaperclipGlyph} />}
      endIcon={<Icon glyph={ChevronRight} size={18} tone="muted" />}
      onPress={open}
    />
  );
}
