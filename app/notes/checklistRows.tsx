import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { BulletList, ChevronRight } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SWATCHES } from '@/constants/palettes';
import { checklistsOnToday } from '@/rules/notes/checklist';
import { noteHeading } from '@/rules/notes/overview';
import type { Note } from '@/rules/notes/schema';
import type { Records } from '@/rules/records/records';
import { compareText } from '@/rules/time/days';

function ChecklistLink({ note }: { note: Note }): ReactNode {
  const navigation = useNavigation();
  const left = note.items.filter(({ checked }) => !checked).length;
  return (
    <Row
      title={noteHeading(note)}
      detail={left > 0 ? `${left} left` : 'Nothing left'}
      color={SWATCHES.grey.light}
      startIcon={<Icon glyph={BulletList} tone="muted" size={22} />}
      endIcon={<Icon glyph={ChevronRight} tone="muted" />}
      onPress={() => navigation.navigate('NoteEditor', { id: note.id })}
    />
  );
}

/** The checklists that are shown on Today, under their title. */
export function checklistRows({ notes }: Records): ReactElement[] {
  const rows = checklistsOnToday(notes)
    .sort((a, b) => compareText(noteHeading(a), noteHeading(b)))
    .map((note) => <ChecklistLink key={`list|${note.id}`} note={note} />);
  return rows.length > 0 ? [<SectionTitle key="lists" title="Lists" />, ...rows] : [];
}
