import type { ReactNode } from 'react';
import { describeDocument } from '@/app/documents/describeDocument';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { OptionRow } from '@/components/ui/OptionRow';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Shortlist } from '@/components/ui/Shortlist';
import type { Target } from '@/rules/attachments/schema';
import { newestDocuments } from '@/rules/documents/overview';
import type { StoredDocument } from '@/rules/documents/schema';
import { describeNote, newestNotes, noteHeading, noteText } from '@/rules/notes/overview';
import type { Note } from '@/rules/notes/schema';
import { currentRecords } from '@/stores/records';

type Candidate = StoredDocument | Note;

const WORDS = {
  documents: { title: 'Link a document', searchLabel: 'Search documents' },
  notes: { title: 'Link a note or list', searchLabel: 'Search notes' },
};

/** What is stored and not yet attached, newest first. */
export function candidates(kind: Target['kind'], attached: Target[]): Candidate[] {
  const { documents, notes } = currentRecords();
  const all = kind === 'documents' ? newestDocuments(documents) : newestNotes(notes);
  return all.filter(({ id }) => !attached.some((each) => each.kind === kind && each.id === id));
}

function textOf(row: Candidate): string {
  return 'name' in row ? row.name : noteText(row);
}

function CandidateRow({ row, onPress }: { row: Candidate; onPress(): void }): ReactNode {
  const format = useFormat();
  return 'name' in row ? (
    <OptionRow label={row.name} detail={describeDocument(row, format)} onPress={onPress} />
  ) : (
    <OptionRow label={noteHeading(row)} detail={describeNote(row)} onPress={onPress} />
  );
}

export function chooseTarget(
  kind: Target['kind'],
  attached: Target[],
): Promise<Target | undefined> {
  return openSheet<Target>((close) => (
    <Sheet title={WORDS[kind].title} dock={<Button label="Cancel" grow onPress={close} />}>
      <Shortlist
        searchLabel={WORDS[kind].searchLabel}
        items={candidates(kind, attached)}
        textOf={textOf}
        renderItem={(row) => (
          <CandidateRow key={row.id} row={row} onPress={() => close({ kind, id: row.id })} />
        )}
      />
    </Sheet>
  ));
}
