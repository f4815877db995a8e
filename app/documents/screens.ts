import type { Screens } from '@/app/navigation/routes';
import type { PickedFile } from '@/ports/fileExchange';
import { DocumentForm, NewDocument } from './DocumentForm';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentView } from './DocumentView';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Documents: undefined;
      DocumentView: { id: string };
      DocumentForm: { id: string; renames?: boolean };
      /** The id only tells one pick's form from another's. */
      NewDocument: { id: string; files: PickedFile[] };
    }
  }
}

export const documentsScreens = {
  Documents: () => DocumentsScreen,
  DocumentView: () => DocumentView,
  DocumentForm: () => DocumentForm,
  NewDocument: () => NewDocument,
} satisfies Partial<Screens>;
