declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notes: undefined;
      NoteEditor: { id: string };
    }
  }
}

export const notesScreens = {};
