import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AttachField } from '@/app/attachments/AttachField';
import { useAttachments } from '@/app/attachments/useAttachments';
import type { RouteProps } from '@/app/navigation/routes';
import { DateField, TextField, TitleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { type LabDraft, labDraftSchema } from '@/rules/health/draft';
import { currentMoment } from '@/stores/clock';
import { deleteLabSummary, saveLabSummary } from '@/stores/health';
import { currentRecords } from '@/stores/records';
import { Disclaimer } from './Disclaimer';

export function LabForm({ route }: RouteProps<'LabForm'>): ReactNode {
  const [lab] = useState(() => currentRecords().labSummaries.get(route.params?.id ?? ''));
  const form = useForm(
    labDraftSchema,
    (): LabDraft =>
      lab ?? { title: '', date: currentMoment().today, summary: '', documentId: null },
  );
  const attachments = useAttachments('labSummaries', lab?.id);
  return (
    <FormScreen
      eyebrow={lab ? 'Edit' : 'New'}
      title="Lab summary"
      footer={<Disclaimer />}
      form={attachments.guard(form)}
      onSave={(draft) => saveLabSummary(draft, lab?.id, attachments)}
      onDelete={lab && (() => deleteLabSummary(lab.id))}
    >
      <TitleField
        label="Title"
        placeholder="Blood panel"
        autoFocus={!lab}
        {...form.field('title')}
      />
      <DateField label="Date" {...form.field('date')} />
      <TextField
        label="Summary"
        placeholder="The results, and what was said about them"
        multiline
        style={styles.summary}
        {...form.field('summary')}
      />
      <AttachField attachments={attachments} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 180, maxHeight: 320 } });
