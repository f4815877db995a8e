import { type ReactNode, useState } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { draftOfNote } from '@/stores/notes/noteDraft';
import { ChecklistEditor } from './ChecklistEditor';
import { TextEditor } from './TextEditor';

export function NoteEditor({ route }: RouteProps<'NoteEditor'>): ReactNode {
  const { id, newKind } = route.params;
  const [draft] = useState(() => draftOfNote(id, newKind));
  useLeaveWhenGone(draft);
  if (!draft) return null;
  const Editor = draft.note.kind === 'text' ? TextEditor : ChecklistEditor;
  return <Editor draft={draft} isNew={newKind !== undefined} />;
}
