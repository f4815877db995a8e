import type { ReactNode } from 'react';
import { Camera, Files, FolderOpen, NotebookPen } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { PressField } from '@/components/ui/form/FieldRow';
import { type FoldedField, useOnUnfold } from '@/components/ui/form/FoldedFields';
import { Hint } from '@/components/ui/Hint';
import type { Option } from '@/components/ui/OptionRow';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import type { FileSource } from '@/ports/pickers';
import type { Target } from '@/rules/attachments/schema';
import { AttachedRows } from './AttachedRows';
import { candidates, chooseTarget } from './chooseTarget';
import { photoSources } from './sources';
import type { Attachments } from './useAttachments';

const LINKS: Option<Target['kind']>[] = [
  { value: 'documents', label: 'Link a document', picture: <Icon glyph={Files} /> },
  { value: 'notes', label: 'Link a note or list', picture: <Icon glyph={NotebookPen} /> },
];

async function askToAttach({ targets, copying, link, addFiles }: Attachments): Promise<void> {
  if (copying) return;
  const way = await chooseOption<FileSource | Target['kind']>('Attach', [
    ...photoSources(),
    { value: 'files', label: 'Choose files', picture: <Icon glyph={FolderOpen} /> },
    ...LINKS.filter(({ value }) => candidates(value, targets).length > 0),
  ]);
  if (way === 'documents' || way === 'notes') {
    const target = await chooseTarget(way, targets);
    if (target) link(target);
  } else if (way) {
    await addFiles(way);
  }
}

interface AttachFieldProps {
  attachments: Attachments;
  label?: string;
}

/** What is attached to a form's record, and the way to add more. */
export function AttachField({ attachments, label = 'Attachments' }: AttachFieldProps): ReactNode {
  return (
    <>
      <PressField
        label={label}
        text={attachments.count > 0 ? 'Attach another…' : 'Attach…'}
        icon={Camera}
        onPress={() => askToAttach(attachments)}
      />
      <AttachedRows attachments={attachments} />
    </>
  );
}

function UnfoldedRows({ attachments }: AttachFieldProps): ReactNode {
  useOnUnfold(() => askToAttach(attachments));
  return <AttachedRows attachments={attachments} />;
}

/** The same for `FoldedFields`, where a small button takes the place of the row. */
export function foldedAttachments(attachments: Attachments, hint?: string | false): FoldedField {
  const row = (
    <>
      <UnfoldedRows attachments={attachments} />
      {!!hint && attachments.changed && <Hint>{hint}</Hint>}
    </>
  );
  return { name: 'Attach', used: attachments.count > 0, row, many: true };
}
