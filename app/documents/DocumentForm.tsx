import { type ReactNode, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import type { RouteProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { X } from '@/components/icons/glyphs';
import { PressField } from '@/components/ui/form/FieldRow';
import { SelectField, TitleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { type Form, useForm } from '@/components/ui/form/useForm';
import { usePickDate } from '@/components/ui/sheets/usePickDate';
import { SPACE } from '@/constants/sizes';
import type { PickedFile } from '@/ports/fileExchange';
import {
  type DocumentDetails,
  type DocumentDraft,
  documentDraftSchema,
  toDocumentDraft,
} from '@/rules/documents/draft';
import { MAX_NOTICE_DAYS } from '@/rules/documents/schema';
import { splitFileName } from '@/rules/fileName';
import { countOf, joinDetails } from '@/rules/words';
import { addDocuments, editDocument, loadThumbnail } from '@/stores/documents';
import { discardFiles } from '@/stores/files/newFiles';
import { notify } from '@/stores/notices';
import { currentRecords } from '@/stores/records';
import { usePreview } from './usePreview';

const NOTICES = [
  { value: 0, label: 'On the day' },
  { value: 7, label: '1 week before' },
  { value: 30, label: '1 month before' },
  { value: 61, label: '2 months before' },
  { value: 92, label: '3 months before' },
  { value: 184, label: '6 months before' },
  { value: 275, label: '9 months before' },
  { value: MAX_NOTICE_DAYS, label: '1 year before' },
];

function ExpiryFields({ form }: { form: Form<DocumentDraft, DocumentDetails> }): ReactNode {
  const format = useFormat();
  const pickDate = usePickDate();
  const { expiresOn } = form.values;
  async function pick(): Promise<void> {
    const picked = await pickDate('date', 'Expires', expiresOn ?? format.today);
    if (picked) form.set({ expiresOn: picked });
  }
  if (!expiresOn) return <PressField label="Expires" text="Never" onPress={pick} />;
  const clear = (): void => form.set({ expiresOn: null });
  return (
    <>
      <PressField
        label="Expires"
        text={format.day(expiresOn)}
        onPress={pick}
        accessory={<Button label="Remove the expiry" icon={X} iconOnly small onPress={clear} />}
      />
      <SelectField label="Remind me" options={NOTICES} {...form.field('noticeDays')} />
      <PermissionBanner always />
    </>
  );
}

export function DocumentForm({ route }: RouteProps<'DocumentForm'>): ReactNode {
  const { id, renames } = route.params;
  const [stored] = useState(() => currentRecords().documents.get(id) ?? { name: '' });
  const { extension } = splitFileName(stored.name);
  const form = useForm(documentDraftSchema(extension), () => toDocumentDraft(stored));
  return (
    <FormScreen
      eyebrow="Edit"
      title="Document"
      form={form}
      onSave={(details) => editDocument(id, details)}
    >
      <TitleField
        label="Name"
        autoFocus={renames}
        selectTextOnFocus
        unit={extension}
        {...form.field('name')}
      />
      <ExpiryFields form={form} />
    </FormScreen>
  );
}

function Picture({ file }: { file: PickedFile }): ReactNode {
  const { preview, showIcon } = usePreview(file, loadThumbnail);
  if (preview?.shows !== 'image') return null;
  const source = { uri: preview.uri };
  return <Image source={source} resizeMode="contain" onError={showIcon} style={styles.picture} />;
}

/** Asks what to call files that were picked by themselves. They are kept only if it is saved. */
export function NewDocument({ route }: RouteProps<'NewDocument'>): ReactNode {
  const format = useFormat();
  const { files } = route.params;
  const first = files[0]!;
  const name = first.name || joinDetails('Photo', format.day(format.today, 'short'));
  const { extension } = splitFileName(name);
  const form = useForm(documentDraftSchema(extension), () => toDocumentDraft({ name }));
  useEffect(() => () => void discardFiles(files), [files]);

  async function save(details: DocumentDetails): Promise<boolean> {
    const saved = await addDocuments(files, details);
    if (saved) notify({ text: 'Added to Documents', tone: 'good' });
    return saved;
  }

  return (
    <FormScreen
      eyebrow="New"
      title={files.length > 1 ? countOf(files.length, 'document') : 'Document'}
      form={{ ...form, changed: true }}
      onSave={save}
    >
      <Picture file={first} />
      <TitleField
        label="Name"
        autoFocus
        selectTextOnFocus
        unit={extension}
        {...form.field('name')}
      />
      <ExpiryFields form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ picture: { height: 220, marginBottom: SPACE.small } });
