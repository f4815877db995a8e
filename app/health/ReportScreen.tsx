import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo, useState } from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { useBusy } from '@/components/common/useBusy';
import { BackButton } from '@/components/ui/Dock';
import { PressField } from '@/components/ui/form/FieldRow';
import { DateField, SelectField, TextField, ToggleField } from '@/components/ui/form/fields';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import type { Span } from '@/rules/health/periods';
import {
  entriesIn,
  firstChoice,
  hasContent,
  type ReportChoice,
  type ReportPart,
  reportPeriod,
  tablesOf,
} from '@/rules/health/report/contents';
import { VITAL_NAMES, VITAL_TYPES } from '@/rules/health/units';
import { countOf } from '@/rules/words';
import { useNow } from '@/stores/clock';
import { printReport, shareReport } from '@/stores/health';
import { useAllRecords } from '@/stores/records';
import { Disclaimer } from './Disclaimer';
import { RemindersField } from './RemindersField';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Last 7 days' },
  { value: 'month', label: 'Last 30 days' },
  { value: 'quarter', label: 'Last 3 months' },
  { value: 'year', label: 'Last 12 months' },
  { value: 'all', label: 'Everything' },
  { value: 'dates', label: 'Between two dates' },
] as const;

const TABLE_OPTIONS = [
  {
    value: 'entries',
    label: 'Every entry',
    detail: 'A year of daily readings takes about 8 pages',
  },
  { value: 'months', label: 'One line a month', detail: 'Averages, ranges and totals' },
] as const;

export function ReportScreen(): ReactNode {
  const format = useFormat();
  const { largeText } = useTheme();
  const records = useAllRecords();
  const { local, calendarDay: today } = useNow();
  const [span, setSpan] = useState<Span | 'dates'>('month');
  const [choice, setChoice] = useState(() => firstChoice(today));
  const [busy, whileBusy] = useBusy();
  const { period, parts } = choice;
  const entries = useMemo(() => entriesIn(records, period, local), [records, period, local]);
  const backwards = period.to < period.from;
  const ready = hasContent(entries, choice);
  const change = (changes: Partial<ReportChoice>): void =>
    setChoice((current) => ({ ...current, ...changes }));

  function changeSpan(next: Span | 'dates'): void {
    setSpan(next);
    if (next !== span) change({ period: reportPeriod(next === 'dates' ? 'month' : next, today) });
  }

  function send(deliver: typeof printReport): Promise<void> {
    return whileBusy(() => deliver(choice, format));
  }

  function partField(part: ReportPart, label: string, count: string): ReactNode {
    if (entries[part].length === 0)
      return <PressField key={part} label={label} text="None in this period" />;
    return (
      <ToggleField
        key={part}
        label={label}
        text={count}
        value={parts[part]}
        onChange={(wanted) => change({ parts: { ...parts, [part]: wanted } })}
      />
    );
  }

  return (
    <Screen
      eyebrow="For the doctor"
      title="Report"
      footer={<Disclaimer />}
      dock={
        <>
          <BackButton />
          <Button
            label="Print"
            icon={Printer}
            iconOnly={largeText}
            grow={!largeText}
            disabled={busy || !ready}
            onPress={() => send(printReport)}
          />
          <Button
            label={largeText ? 'Share' : busy ? 'Preparing…' : 'Share PDF'}
            icon={largeText ? undefined : Share}
            variant="solid"
            grow
            disabled={busy || !ready}
            onPress={() => send(shareReport)}
          />
        </>
      }
    >
      <ScrollArea anchor="bottom">
        <TextField
          label="Your name"
          placeholder="Optional"
          autoCapitalize="words"
          value={choice.name}
          onChange={(name) => change({ name })}
        />
        <SelectField label="Period" options={PERIOD_OPTIONS} value={span} onChange={changeSpan} />
        {span === 'dates' && (
          <>
            <DateField
              label="From"
              value={period.from}
              onChange={(from) => change({ period: { ...period, from } })}
            />
            <DateField
              label="To"
              value={period.to}
              error={backwards ? 'The last day cannot be before the first.' : undefined}
              onChange={(to) => change({ period: { ...period, to } })}
            />
          </>
        )}
        {VITAL_TYPES.map((type) =>
          partField(type, VITAL_NAMES[type], countOf(entries[type].length, 'reading')),
        )}
        {partField('labs', 'Lab summaries', countOf(entries.labs.length, 'summary', 'summaries'))}
        <RemindersField
          offered={entries.reminders}
          value={choice.reminderIds}
          onChange={(reminderIds) => change({ reminderIds })}
        />
        <SelectField
          label="Tables"
          options={TABLE_OPTIONS}
          value={tablesOf(records, entries, choice)}
          onChange={(tables) => change({ tables })}
        />
        {!ready && !backwards && (
          <Hint>Nothing to report. Choose a longer period, or something to include.</Hint>
        )}
      </ScrollArea>
    </Screen>
  );
}
