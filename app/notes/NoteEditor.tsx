import { type ReactNode, useState } from 'react';
import type { RouteProps, Routes } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { blankNote } from '@/rules/notes/changes';
import { currentMoment } from '@/stores/clock';
import { NoteDraft } from '@/stores/notes/noteDraft';
import { ports } from '@/stores/ports';
import { currentRecords } from '@/stores/records';
import { ChecklistEditor } from './ChecklistEditor';
import { TextEditor } from './TextEditor';

function draftFor({ id, newKind }: Routes['NoteEditor']): NoteDraft | undefined {
  const note =
    currentRecords().notes.get(id) ??
    (newKind && blankNote(id, newKind, { now: currentMoment(), newId: ports().system.newId }));
  return note && new NoteDraft(note);
}

export function NoteEditor({ route }: RouteProps<'NoteEditor'>): ReactNode {
  const [draft] = useState(() => draftFor(route.params));
  useLeaveWhenGone(draft);
  if (!draft) return null;
  const Editor = draft.note.kind === 'text' ? TextEditor : ChecklistEditor;
  return <Editor draft={draft} isNew={route.params.newKind !== undefined} />;
}
