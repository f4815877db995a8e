import { type ReactNode, useState } from 'react';
import type { RouteProps } from '@/app/navigation/routes';
import { TitleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { renameSchema } from '@/rules/documents/changes';
import { splitFileName } from '@/rules/fileName';
import { renameDocument } from '@/stores/documents';
import { currentRecords } from '@/stores/records';

export function DocumentRename({ route }: RouteProps<'DocumentRename'>): ReactNode {
  const { id } = route.params;
  const [{ stem, extension }] = useState(() =>
    splitFileName(currentRecords().documents.get(id)?.name ?? ''),
  );
  const form = useForm(renameSchema(extension), { stem });
  return (
    <FormScreen
      eyebrow="Rename"
      title="Document"
      form={form}
      onSave={(name) => renameDocument(id, name)}
    >
      <TitleField
        label="Name"
        autoFocus
        selectTextOnFocus
        unit={extension}
        {...form.field('stem')}
      />
    </FormScreen>
  );
}
