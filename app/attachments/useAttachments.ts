import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useBusy } from '@/components/common/useBusy';
import type { PickedFile } from '@/ports/fileExchange';
import type { FileSource } from '@/ports/pickers';
import { targetsOf } from '@/rules/attachments/links';
import { keyOf, type OwnerKind, type Target } from '@/rules/attachments/schema';
import { isSameData } from '@/rules/sameData';
import type { Attached } from '@/stores/attachments';
import { discardFiles } from '@/stores/files/newFiles';
import { useAllRecords } from '@/stores/records';
import { pickOrExplain } from './sources';

export interface Attachments extends Attached {
  count: number;
  changed: boolean;
  /** The form for `FormScreen`, which then also asks before these changes are lost. */
  guard<Form extends { changed: boolean }>(form: Form): Form;
  link(target: Target): void;
  unlink(target: Target): void;
  addFiles(source: FileSource): Promise<void>;
  removeFile(file: PickedFile): void;
  /** Starts afresh, as after "Save and add". */
  reset(): void;
}

function without(targets: Target[], unwanted: Target[]): Target[] {
  const keys = new Set(unwanted.map(keyOf));
  return targets.filter((target) => !keys.has(keyOf(target)));
}

/**
 * What a form attaches to its record, which has no id while it is new. Show it with `AttachField`
 * and hand it to the action that saves. Files that were not saved go when the form does.
 */
export function useAttachments(kind: OwnerKind, id?: string): Attachments {
  const records = useAllRecords();
  // Only the differences are held, since a document can be opened from the form and deleted there.
  const [linked, setLinked] = useState<Target[]>([]);
  const [unlinked, setUnlinked] = useState<Target[]>([]);
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [copying, whileCopying] = useBusy();
  const isOpen = useRef(false);
  const discardUnsaved = useEffectEvent(() => void discardFiles(files));
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      discardUnsaved();
    };
  }, []);

  const stored = id === undefined ? [] : targetsOf(records, { kind, id });
  const added = without(linked, stored).filter((target) => records[target.kind].get(target.id));
  const targets = without([...stored, ...added], unlinked);
  const changed = files.length > 0 || !isSameData(targets, stored);
  return {
    targets,
    files,
    copying,
    count: targets.length + files.length,
    changed,
    guard: (form) => ({ ...form, changed: form.changed || changed }),
    link(target) {
      setLinked((before) => [...without(before, [target]), target]);
      setUnlinked((before) => without(before, [target]));
    },
    unlink: (target) => setUnlinked((before) => [...before, target]),
    addFiles: (source) =>
      whileCopying(async () => {
        const picked = await pickOrExplain(source);
        if (isOpen.current) setFiles((before) => [...before, ...picked]);
        else void discardFiles(picked);
      }),
    removeFile(file) {
      setFiles((before) => before.filter((each) => each !== file));
      void discardFiles([file]);
    },
    reset() {
      setLinked([]);
      setUnlinked([]);
      setFiles([]);
      void discardFiles(files);
    },
  };
}
