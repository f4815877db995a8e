import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useMemo, useState } from 'react';
import { useFormat } from '@/components/common/format';
import { ListChecks, NotebookPen, TextAlignStart } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState, NoMatches } from '@/components/ui/EmptyState';
import { countedSection, type Section, SectionedList } from '@/components/ui/lists/SectionedList';
import type { Option } from '@/components/ui/OptionRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchAndAdd } from '@/components/ui/SearchBox';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import {
  describeNotes,
  newestNotes,
  noteGist,
  noteHeading,
  noteText,
} from '@/rules/notes/overview';
import type { Note } from '@/rules/notes/schema';
import { filterByQuery } from '@/rules/search/filter';
import { dayOfTimestamp } from '@/rules/time/moment';
import { joinDetails } from '@/rules/words';
import { useDayMoment } from '@/stores/clock';
import { ports } from '@/stores/ports';
import { useRecords } from '@/stores/records';

const ICONS = { text: TextAlignStart, checklist: ListChecks };

const KINDS: Option<Note['kind']>[] = [
  { value: 'text', label: 'Note', detail: 'Plain text', picture: <Icon glyph={ICONS.text} /> },
  {
    value: 'checklist',
    label: 'Checklist',
    detail: 'Items to check off',
    picture: <Icon glyph={ICONS.checklist} />,
  },
];

function sectionsOf(notes: readonly Note[]): Section<Note>[] {
  const pinned = notes.filter((note) => note.pinned);
  if (pinned.length === 0) return [{ items: notes }];
  const others = notes.filter((note) => !note.pinned);
  return [countedSection('Pinned', pinned), countedSection('Others', others)];
}

const NoteRow = memo(function NoteRow({ note }: { note: Note }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const edited = dayOfTimestamp(note.updatedAt, useDayMoment());
  return (
    <Row
      title={noteHeading(note)}
      detail={joinDetails(format.nearDay(edited, 'short'), noteGist(note))}
      startIcon={<Icon glyph={ICONS[note.kind]} />}
      onPress={() => navigation.navigate('NoteEditor', { id: note.id })}
    />
  );
});

export function NotesScreen(): ReactNode {
  const navigation = useNavigation();
  const notes = useRecords((records) => records.notes);
  const [query, setQuery] = useState('');
  const found = useMemo(() => filterByQuery(newestNotes(notes), query, noteText), [notes, query]);
  const sections = useMemo(() => sectionsOf(found), [found]);

  async function add(): Promise<void> {
    const newKind = await chooseOption('New', KINDS);
    if (!newKind) return;
    setQuery('');
    navigation.navigate('NoteEditor', { id: ports().system.newId(), newKind });
  }

  return (
    <Screen
      eyebrow={describeNotes(notes) || 'Saved as you type'}
      title="Notes & Lists"
      dock={
        <>
          <BackButton />
          <SearchAndAdd
            label="Search notes"
            value={query}
            onChange={setQuery}
            count={notes.size}
            add={{ label: 'New note or list', onPress: add }}
          />
        </>
      }
    >
      {notes.size === 0 ? (
        <EmptyState
          icon={NotebookPen}
          title="No notes yet"
          text="Jot something down, or start a list to check off."
          action={{ label: 'Add a note or list', onPress: add }}
        />
      ) : found.length === 0 ? (
        <NoMatches query={query} />
      ) : (
        <SectionedList
          sections={sections}
          subject={query}
          keyOf={({ id }) => id}
          renderItem={(note) => <NoteRow note={note} />}
        />
      )}
    </Screen>
  );
}
