import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { describeDocument } from '@/app/documents/describeDocument';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { PressField } from '@/components/ui/form/FieldRow';
import type { FieldProps } from '@/components/ui/form/useForm';
import { OptionRow } from '@/components/ui/OptionRow';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { newestDocuments } from '@/rules/documents/overview';
import type { StoredDocument } from '@/rules/documents/schema';
import { addDocument } from '@/stores/documents';
import { useRecords } from '@/stores/records';
import { Shortlist } from './Shortlist';

type Choice = StoredDocument | 'new';

function nameOf({ name }: StoredDocument): string {
  return name;
}

function DocumentSheet({
  stored,
  close,
}: {
  stored: readonly StoredDocument[];
  close(choice?: Choice): void;
}): ReactNode {
  const format = useFormat();
  return (
    <Sheet
      title="Attach a document"
      dock={
        <>
          <Button label="Cancel" grow onPress={close} />
          <Button label="New file" icon={Plus} variant="solid" grow onPress={() => close('new')} />
        </>
      }
    >
      <Shortlist
        searchLabel="Search documents"
        items={stored}
        textOf={nameOf}
        renderItem={(file) => (
          <OptionRow
            key={file.id}
            label={file.name}
            detail={describeDocument(file, format)}
            onPress={() => close(file)}
          />
        )}
      />
    </Sheet>
  );
}

/** Links to one of the user's documents, or adds a file to them and links to that. */
export function AttachmentField({ value, onChange }: FieldProps<string | null>): ReactNode {
  const navigation = useNavigation();
  const documents = useRecords((records) => records.documents);
  const attached = documents.get(value ?? '');

  async function attach(): Promise<void> {
    const stored = newestDocuments(documents);
    const choice =
      stored.length === 0
        ? 'new'
        : await openSheet<Choice>((close) => <DocumentSheet stored={stored} close={close} />);
    const chosen = choice === 'new' ? await addDocument() : choice;
    if (chosen) onChange(chosen.id);
  }

  return attached ? (
    <PressField
      label="Document"
      text={attached.name}
      onPress={() => navigation.navigate('DocumentView', { id: attached.id })}
      accessory={
        <Button label="Detach document" icon={X} iconOnly small onPress={() => onChange(null)} />
      }
    />
  ) : (
    <PressField label="Document" text="Attach…" onPress={attach} />
  );
}
