import { DocumentRename } from './DocumentRename';
import { DocumentsScreen } from './DocumentsScreen';
import { DocumentView } from './DocumentView';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Documents: undefined;
      DocumentView: { id: string };
      DocumentRename: { id: string };
    }
  }
}

export const documentsScreens = { Documents: DocumentsScreen, DocumentView, DocumentRename };
