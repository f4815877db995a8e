import { createStore, type StoreApi } from 'zustand';
import { blankNote, isBlank, isErasure, putNote, writeNote } from '@/rules/notes/changes';
import { type Excess, excessOf, withinLimits } from '@/rules/notes/limits';
import { noteAsText, noteHeading } from '@/rules/notes/overview';
import type { Note } from '@/rules/notes/schema';
import { currentMoment } from '@/stores/clock';
import { deleteRecord } from '@/stores/deleted';
import { notifyError } from '@/stores/errors/report';
import { notify } from '@/stores/notices';
import { ports } from '@/stores/ports';
import { commit, currentRecords } from '@/stores/records';

/** A pause in typing saves. So does going on for long without one. */
const PAUSE_MS = 400;
const LONGEST_UNSAVED_MS = 2000;
/** Each failure shows a toast, so further tries come slowly. */
const RETRY_AFTER_MS = 15_000;

interface DraftState {
  /** As typed, whether or not it could be saved. */
  note: Note;
  excess: Excess;
  saving: 'done' | 'due' | 'failed';
}

const openDrafts = new Map<string, NoteDraft>();

/** A note being edited. A keystroke changes only this, and the records follow shortly after. */
export class NoteDraft {
  readonly state: StoreApi<DraftState>;
  private savable: Note;
  /** As it was before the user began to erase. This is what an emptied note comes back as. */
  private whole: Note;
  private pause?: ReturnType<typeof setTimeout>;
  private deadline?: ReturnType<typeof setTimeout>;
  private abandoned = false;

  constructor(private readonly opened: Note) {
    this.savable = opened;
    this.whole = opened;
    this.state = createStore<DraftState>(() => ({
      note: opened,
      excess: { title: 0, content: 0 },
      saving: 'done',
    }));
  }

  get note(): Note {
    return this.state.getState().note;
  }

  edit(changes: Partial<Note>): void {
    const note = { ...this.note, ...changes };
    const excess = excessOf(note, this.opened);
    const failed = this.state.getState().saving === 'failed';
    const savable = withinLimits(note, excess, this.savable);
    if (!isBlank(savable) && !isErasure(this.savable, savable)) this.whole = savable;
    this.savable = savable;
    this.state.setState({ note, excess, saving: failed ? 'failed' : 'due' });
    const save = (): void => void this.save();
    clearTimeout(this.pause);
    if (!failed) this.pause = setTimeout(save, PAUSE_MS);
    this.deadline ??= setTimeout(save, failed ? RETRY_AFTER_MS : LONGEST_UNSAVED_MS);
  }

  /** Undo can be tapped after the editor was closed, or closed and opened again. */
  offerUndo(text: string, takeBack: (note: Note) => Partial<Note>): void {
    const { id } = this.note;
    notify({
      text,
      undo: () => {
        const draft =
          openDrafts.get(id) ?? new NoteDraft(currentRecords().notes.get(id) ?? this.savable);
        draft.edit(takeBack(draft.note));
        return draft.save();
      },
    });
  }

  /** Saves at once. Gives true when everything that was typed is on the disk. */
  async save(): Promise<boolean> {
    clearTimeout(this.pause);
    clearTimeout(this.deadline);
    this.deadline = undefined;
    if (this.abandoned) return true;
    const { savable } = this;
    const { saving, excess } = this.state.getState();
    const saved =
      saving === 'done' || (await commit((records, { now }) => writeNote(records, savable, now)));
    if (!saved) this.state.setState({ saving: 'failed' });
    else if (savable === this.savable) this.state.setState({ saving: 'done' });
    // What was typed during a retry should not wait for the next one.
    else if (saving === 'failed') return this.save();
    return saved && excess.title + excess.content === 0;
  }

  async share(): Promise<void> {
    await ports()
      .exchange.shareText(noteAsText(this.note))
      .catch((error) => notifyError('sharing', error, 'Could not share the note.'));
  }

  /** Gives up whatever is unsaved. */
  abandon(): void {
    this.abandoned = true;
  }

  async remove(): Promise<boolean> {
    if (this.abandoned) return false;
    const kept = isBlank(this.savable) ? this.whole : this.savable;
    this.abandoned = true;
    // An unedited note keeps its date, and so its place in the list.
    const written = await commit((records, { now }) =>
      kept === this.opened && records.notes.get(kept.id)
        ? putNote(records, kept)
        : writeNote(records, kept, now),
    );
    this.abandoned = written && (await deleteRecord('notes', kept.id, noteHeading));
    if (!this.abandoned) await this.save();
    return this.abandoned;
  }

  /** Marks the draft as being on screen. The returned function closes it. */
  open(): () => Promise<void> {
    const { id } = this.note;
    openDrafts.set(id, this);
    return async () => {
      if (openDrafts.get(id) === this) openDrafts.delete(id);
      // Not sooner: a note that is cleared to be written anew must stay attached where it is.
      if (!this.abandoned && (await this.save()) && isBlank(this.note)) await this.remove();
    };
  }
}

/** With `newKind`, a note that is not stored yet starts blank. */
export function draftOfNote(id: string, newKind?: Note['kind']): NoteDraft | undefined {
  const context = { now: currentMoment(), newId: ports().system.newId };
  const note = currentRecords().notes.get(id) ?? (newKind && blankNote(id, newKind, context));
  return note && new NoteDraft(note);
}
