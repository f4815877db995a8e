import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { Search } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState, NoMatches } from '@/components/ui/EmptyState';
import { PlainList } from '@/components/ui/lists/PlainList';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { type DecimalMark, groupThousands } from '@/rules/decimals';
import type { Records } from '@/rules/records/records';
import {
  indexRecords,
  type SearchIndex,
  searchRecords,
  type SearchResult,
} from '@/rules/search/search';
import type { Day } from '@/rules/time/days';
import { joinDetails } from '@/rules/words';
import { notifyError } from '@/stores/errors/report';
import { createPace, runSteps } from '@/stores/pace';
import { useAllRecords } from '@/stores/records';
import { HitRow } from './HitRow';
import { RESULT_KINDS } from './kinds';
import { PAGE_ROWS, type SearchLine, searchLines, type Shown } from './lines';

/** Lets the screen arrive before any work begins. */
const FIRST_PAUSE_MS = 150;

/** Folds the records' texts while the keyboard rises, and leaves the thread free for typing. */
function useSearchIndex(today: Day, isAwaited: boolean): SearchIndex | undefined {
  const records = useAllRecords();
  const [ready, setReady] = useState<{ records: Records; today: Day; index: SearchIndex }>();
  const isStale = ready?.records !== records || ready.today !== today;
  useEffect(() => {
    if (!isStale) return;
    const job = new AbortController();
    async function work(): Promise<void> {
      try {
        const pace = createPace(job.signal);
        setReady({ records, today, index: await runSteps(indexRecords(records, today), pace) });
      } catch (error) {
        if (!job.signal.aborted) notifyError('searching', error, 'Could not search.');
      }
    }
    const timer = setTimeout(() => void work(), isAwaited ? 0 : FIRST_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      job.abort();
    };
  }, [records, today, isStale, isAwaited]);
  return ready?.index;
}

function summaryOf({ groups, near }: SearchResult, mark: DecimalMark): string {
  const count = groups.reduce((sum, { rows }) => sum + rows.length, 0);
  if (count === 0) return 'No results';
  const [one, many] = near ? ['close match', 'close matches'] : ['result', 'results'];
  return `${groupThousands(count, mark)} ${count === 1 ? one : many}`;
}

export function SearchScreen(): ReactNode {
  const format = useFormat();
  const { today, decimalMark } = format;
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState<Shown>({});
  // The typed letter is drawn first, and the rows after it.
  const sought = useDeferredValue(query);
  const index = useSearchIndex(today, query !== '');
  const result = useMemo(() => (index ? searchRecords(index, sought) : null), [index, sought]);
  const lines = useMemo(() => searchLines(result?.groups ?? [], shown), [result, shown]);
  const summary = result && summaryOf(result, decimalMark);
  useAnnouncement(summary);

  function search(text: string): void {
    setQuery(text);
    setShown({});
  }

  function renderLine({ item: line }: { item: SearchLine }): ReactElement {
    if (line.type === 'hit') return <HitRow {...line.hit} />;
    const { name } = RESULT_KINDS[line.kind];
    if (line.type === 'title') {
      const { count, totalMinor, lessRefunds } = line;
      const total =
        totalMinor !== undefined &&
        `${format.money(totalMinor)} ${lessRefunds ? 'after refunds' : 'in all'}`;
      return (
        <SectionTitle title={name} note={joinDetails(groupThousands(count, decimalMark), total)} />
      );
    }
    return (
      <Button
        label="Show more"
        spokenLabel={`Show more in ${name}`}
        small
        onPress={() => setShown({ ...shown, [line.kind]: line.shown + PAGE_ROWS })}
      />
    );
  }

  return (
    <Screen
      eyebrow={summary ?? (sought && !index ? 'Searching…' : 'Everything on this phone')}
      title="Search"
      dock={
        <>
          <BackButton />
          <SearchBox label="Search everything" value={query} onChange={search} autoFocus />
        </>
      }
    >
      {!result ? (
        <EmptyState
          icon={Search}
          title="Find anything"
          text="Type a word or a figure from a plan, medicine, habit, bill, expense, reading, note or document."
        />
      ) : lines.length === 0 ? (
        <NoMatches query={sought} />
      ) : (
        <PlainList subject={sought} firstRows={14} data={lines} renderItem={renderLine} />
      )}
    </Screen>
  );
}
