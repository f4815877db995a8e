import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import {
  Bell,
  Calendar,
  FileDown,
  FileX,
  HeartPulse,
  HexagonOutline,
  Share,
  Spreadsheet,
  Wallet,
} from '@/components/icons/glyphs';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { Banner } from '@/components/ui/Banner';
import { BackButton } from '@/components/ui/Dock';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Statement } from '@/components/ui/Statement';
import { groupThousands } from '@/rules/decimals';
import type { CollectionName } from '@/rules/records/collections';
import { useAllRecords } from '@/stores/records';
import type { ExportKind } from '@/stores/transfer/exporting';
import { LastImport } from './LastImport';

const SOURCES = [
  {
    icon: Calendar,
    title: 'Calendars',
    text: 'An .ics file from Google, Apple, Outlook or another calendar, or Google’s ZIP',
  },
  {
    icon: HexagonOutline,
    title: 'Loop Habit Tracker',
    text: 'The ZIP from “Export as CSV”, with all your streaks',
  },
  {
    icon: Spreadsheet,
    title: 'Expenses or vitals',
    text: 'A CSV file from any app, bank or spreadsheet',
  },
];

const ICS = '.ics, for any calendar';
const CSV = 'CSV, for a spreadsheet';
const EXPORTS: {
  kind: ExportKind;
  icon: Glyph;
  title: string;
  format: string;
  from: CollectionName[];
}[] = [
  { kind: 'calendar', icon: Calendar, title: 'Planner', format: ICS, from: ['plannerItems'] },
  { kind: 'reminders', icon: Bell, title: 'Reminders', format: ICS, from: ['reminders'] },
  {
    kind: 'expenses',
    icon: Wallet,
    title: 'Expenses',
    format: CSV,
    from: ['expenses', 'refunds', 'incomes'],
  },
  { kind: 'vitals', icon: HeartPulse, title: 'Vitals', format: CSV, from: ['vitals'] },
  {
    kind: 'habits',
    icon: HexagonOutline,
    title: 'Habit checks',
    format: CSV,
    from: ['habitChecks'],
  },
];

interface TransferMenuProps {
  error: string | null;
  onPick(): void;
  onExport(kind: ExportKind): void;
}

export function TransferMenu({ error, onPick, onExport }: TransferMenuProps): ReactNode {
  const records = useAllRecords();
  const { largeText } = useTheme();
  const { decimalMark } = useFormat();
  return (
    <Screen
      eyebrow="To and from other apps"
      title="Import and export"
      dock={
        <>
          <BackButton />
          <Button label="Import a file" icon={FileDown} variant="solid" grow onPress={onPick} />
        </>
      }
    >
      {/* The key scrolls a new error into view. */}
      <ScrollArea key={error} tabIndex={0}>
        {error !== null && <Banner icon={FileX} tone="bad" text={error} />}
        <LastImport />
        <SectionTitle title="Import" note="You see a preview first" />
        {SOURCES.map((source) => (
          <Statement key={source.title} {...source} />
        ))}
        <SectionTitle title="Export" note="Files are not encrypted" />
        {EXPORTS.map(({ kind, icon, title, format, from }) => {
          const size = from.reduce((sum, name) => sum + records[name].size, 0);
          return (
            <Row
              key={kind}
              title={title}
              detail="Nothing to export yet"
              startIcon={!largeText && <Icon glyph={icon} size={22} />}
              {...(size > 0 && {
                detail: format,
                figure: groupThousands(size, decimalMark),
                endIcon: <Icon glyph={Share} size={18} />,
                onPress: () => onExport(kind),
              })}
            />
          );
        })}
      </ScrollArea>
    </Screen>
  );
}
