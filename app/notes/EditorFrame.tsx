import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useDeferredValue, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { PreventLeaving } from '@/components/common/PreventLeaving';
import { useTheme } from '@/components/common/theme';
import { Pin, PinOff, Share, Trash, TriangleAlert } from '@/components/icons/glyphs';
import { Banner } from '@/components/ui/Banner';
import { BackButton } from '@/components/ui/Dock';
import { ErrorLine } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { confirm } from '@/components/ui/sheets/confirm';
import { isBlank } from '@/rules/notes/changes';
import { describeExcess } from '@/rules/notes/limits';
import type { NoteDraft } from '@/stores/notes/noteDraft';
import { useRecords } from '@/stores/records';

export interface EditorProps {
  draft: NoteDraft;
  isNew: boolean;
}

interface EditorFrameProps {
  draft: NoteDraft;
  title: string;
  /** What follows the back button. */
  dock: ReactNode;
  children: ReactNode;
}

async function mayLeave(draft: NoteDraft): Promise<boolean> {
  if (await draft.save()) return true;
  const discard = await confirm({
    title: 'Discard changes?',
    text: 'Your latest changes could not be saved. What was saved before stays.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
  if (discard) draft.abandon();
  return discard;
}

/** Saves when the app or the screen is left. */
function useAutosave(draft: NoteDraft): void {
  useEffect(() => {
    const close = draft.open();
    const listener = AppState.addEventListener('change', () => void draft.save());
    return () => {
      listener.remove();
      void close();
    };
  }, [draft]);
}

type Saving = ReturnType<NoteDraft['state']['getState']>['saving'];

const Frame = memo(function Frame({
  draft,
  title,
  dock,
  saving,
  children,
}: EditorFrameProps & { saving: Saving }): ReactNode {
  const navigation = useNavigation();
  const { decimalMark } = useFormat();
  const { largeText } = useTheme();
  const pinned = useStore(draft.state, ({ note }) => note.pinned);
  const blank = useStore(draft.state, ({ note }) => isBlank(note));
  const over = useStore(draft.state, ({ excess }) => excess.content);
  const longTitle = useStore(draft.state, ({ excess }) => excess.title > 0);
  const stored = useRecords((records) => records.notes.get(draft.note.id) !== undefined);
  const stuck = saving === 'failed' || over > 0 || longTitle;
  useAutosave(draft);

  async function remove(): Promise<void> {
    if (await draft.remove()) navigation.goBack();
  }

  const progress = saving === 'due' ? 'Saving…' : 'Saved';
  return (
    <Screen
      eyebrow={stuck ? 'Not saved' : stored ? progress : 'New'}
      title={title}
      aside={
        <>
          <Button
            label={pinned ? 'Unpin' : 'Pin'}
            icon={pinned ? PinOff : Pin}
            iconOnly={largeText}
            small
            onPress={() => draft.edit({ pinned: !pinned })}
          />
          <Button
            label="Share"
            icon={Share}
            iconOnly
            small
            disabled={blank}
            onPress={() => draft.share()}
          />
          <Button label="Delete" variant="danger" icon={Trash} iconOnly small onPress={remove} />
        </>
      }
      footer={
        saving === 'failed' ? (
          <Banner icon={TriangleAlert} tone="bad" text="Your text is still here.">
            <Button label="Save again" small onPress={() => draft.save()} />
          </Banner>
        ) : (
          over > 0 && <ErrorLine error={describeExcess(over, decimalMark)} />
        )
      }
      dock={
        <>
          <BackButton />
          {dock}
        </>
      }
    >
      <PreventLeaving when={stuck || saving === 'due'} mayLeave={() => mayLeave(draft)} />
      {children}
    </Screen>
  );
});

/** What notes and checklists share: saving and its problems, pinning and deleting. */
export function EditorFrame(props: EditorFrameProps): ReactNode {
  // The typed letter is drawn first, and "Saving…" after it.
  const saving = useDeferredValue(useStore(props.draft.state, (state) => state.saving));
  return <Frame {...props} saving={saving} />;
}
