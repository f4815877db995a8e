import type { Screens } from '@/app/navigation/routes';
import type { Note } from '@/rules/notes/schema';
import { NoteEditor } from './NoteEditor';
import { NotesScreen } from './NotesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notes: undefined;
      /** With `newKind`, the id is that of a note which does not exist yet. */
      NoteEditor: { id: string; newKind?: Note['kind'] };
    }
  }
}

export const notesScreens = {
  Notes: () => NotesScreen,
  NoteEditor: () => NoteEditor,
} satisfies Partial<Screens>;
