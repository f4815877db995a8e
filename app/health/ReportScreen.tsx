import { type ReactNode, useEffect, useMemo, useState } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { useBusy } from '@/components/common/useBusy';
import { Printer, Share } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { DateField, SelectField, TextField, ToggleField } from '@/components/ui/form/fields';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import type { Span } from '@/rules/health/periods';
import {
  entriesIn,
  FIRST_OPTIONS,
  hasContent,
  type ReportPart,
  reportPeriod,
  tablesOf,
} from '@/rules/health/report/contents';
import type { ReportOptions } from '@/rules/health/schema';
import { VITAL_NAMES, VITAL_TYPES } from '@/rules/health/units';
import type { Day } from '@/rules/time/days';
import { countOf } from '@/rules/words';
import { useNow } from '@/stores/clock';
import { printReport, rememberReport, shareReport } from '@/stores/health';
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

export function ReportScreen({ navigation }: RouteProps<'HealthReport'>): ReactNode {
  const format = useFormat();
  const { largeText } = useTheme();
  const records = useAllRecords();
  const { local, calendarDay: today } = useNow();
  // Laid over what is stored, since the last visit's choices may still be on their way to storage.
  const [edits, setEdits] = useState<Partial<ReportOptions>>({});
  const stored = records.settings.report ?? FIRST_OPTIONS;
  const options = useMemo(() => ({ ...stored, ...edits }), [stored, edits]);
  // Never remembered, or the next report would quietly stop short of today.
  const [lastDay, setLastDay] = useState<Day>();
  const [busy, whileBusy] = useBusy();
  const { span, from, leftOut } = options;
  const period = useMemo(
    () => (from ? { from, to: lastDay ?? today } : reportPeriod(span, today)),
    [span, from, lastDay, today],
  );
  const entries = useMemo(() => entriesIn(records, period, local), [records, period, local]);
  const choice = { ...options, period };
  const backwards = period.to < period.from;
  const ready = hasContent(entries, choice);
  const medicineIds = entries.medicines.map(({ id }) => id);

  // The name is saved on leaving or sending, and not letter by letter.
  useEffect(
    () => navigation.addListener('beforeRemove', () => rememberReport(options)),
    [navigation, options],
  );

  function change(changes: Partial<ReportOptions>): void {
    setEdits({ ...edits, ...changes });
    rememberReport({ ...options, ...changes });
  }

  function changeSpan(next: Span | 'dates'): void {
    if (next !== 'dates') change({ span: next, from: undefined });
    else if (!from) change({ from: reportPeriod('month', today).from });
  }

  function include(offered: string[], wanted: string[]): void {
    change({
      leftOut: [...new Set([...leftOut, ...offered])].filter((key) => !wanted.includes(key)),
    });
  }

  function send(deliver: typeof printReport): Promise<void> {
    rememberReport(options);
    return whileBusy(() => deliver(choice, format));
  }

  function partField(part: ReportPart, label: string, count: string): ReactNode {
    if (entries[part].length === 0) return null;
    return (
      <ToggleField
        key={part}
        label={label}
        text={count}
        value={!leftOut.includes(part)}
        onChange={(wanted) => include([part], wanted ? [part] : [])}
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
      <ScrollArea>
        <TextField
          label="Your name"
          placeholder="Optional"
          autoCapitalize="words"
          value={choice.name}
          onChange={(name) => setEdits({ ...edits, name })}
        />
        <SelectField
          label="Period"
          options={PERIOD_OPTIONS}
          value={from ? 'dates' : span}
          onChange={changeSpan}
        />
        {from !== undefined && (
          <>
            <DateField label="From" value={period.from} onChange={(day) => change({ from: day })} />
            <DateField
              label="To"
              value={period.to}
              error={backwards ? 'The last day cannot be before the first.' : undefined}
              onChange={(day) => setLastDay(day === today ? undefined : day)}
            />
          </>
        )}
        <RemindersField
          label="Medicines"
          offered={entries.medicines}
          value={medicineIds.filter((id) => !leftOut.includes(id))}
          onChange={(ids) => include(medicineIds, ids)}
        />
        {VITAL_TYPES.map((type) =>
          partField(type, VITAL_NAMES[type], countOf(entries[type].length, 'reading')),
        )}
        {partField('results', 'Latest results', countOf(entries.results.length, 'test'))}
        {partField('labs', 'Lab summaries', countOf(entries.labs.length, 'summary', 'summaries'))}
        <RemindersField
          label="Reminders"
          offered={entries.reminders}
          value={choice.reminderIds}
          onChange={(reminderIds) => change({ reminderIds })}
        />
        {ready && (
          <SelectField
            label="Tables"
            options={TABLE_OPTIONS}
            value={tablesOf(records, entries, choice)}
            onChange={(tables) => change({ tables })}
          />
        )}
        {!ready && !backwards && (
          <Hint>Nothing to report. Choose a longer period, or something to include.</Hint>
        )}
      </ScrollArea>
    </Screen>
  );
}
