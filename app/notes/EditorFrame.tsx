import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { PreventLeaving } from '@/components/common/PreventLeaving';
import { Text } from '@/components/common/Text';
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

type Progress = 'Saved' | 'Saving…' | 'Not saved';

function useProgress(draft: NoteDraft): Progress {
  return useStore(draft.state, ({ saving, excess }) => {
    if (saving === 'failed' || excess.title + excess.content > 0) return 'Not saved';
    return saving === 'due' ? 'Saving…' : 'Saved';
  });
}

function Status({ draft }: { draft: NoteDraft }): ReactNode {
  // The typed letter is drawn first, and "Saving…" after it.
  const progress = useDeferredValue(useProgress(draft));
  const stored = useRecords((records) => records.notes.get(draft.note.id) !== undefined);
  if (progress !== 'Not saved') return stored ? progress : 'New';
  return (
    <Text size="label" tone="bad">
      {progress}
    </Text>
  );
}

function SaveBeforeLeaving({ draft }: { draft: NoteDraft }): ReactNode {
  return <PreventLeaving when={useProgress(draft) !== 'Saved'} mayLeave={() => mayLeave(draft)} />;
}

/** What notes and checklists share: saving and its problems, pinning and deleting. */
export function EditorFrame({ draft, title, dock, children }: EditorFrameProps): ReactNode {
  const navigation = useNavigation();
  const { decimalMark } = useFormat();
  const { largeText } = useTheme();
  const pinned = useStore(draft.state, ({ note }) => note.pinned);
  const blank = useStore(draft.state, ({ note }) => isBlank(note));
  const over = useStore(draft.state, ({ excess }) => excess.content);
  const hasFailed = useStore(draft.state, ({ saving }) => saving === 'failed');
  useAutosave(draft);

  async function remove(): Promise<void> {
    if (await draft.remove()) navigation.goBack();
  }

  return (
    <Screen
      eyebrow={<Status draft={draft} />}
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
        hasFailed ? (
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
      <SaveBeforeLeaving draft={draft} />
      {children}
    </Screen>
  );
}
