import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AttachField } from '@/app/attachments/AttachField';
import { useAttachments } from '@/app/attachments/useAttachments';
import type { RouteProps } from '@/app/navigation/routes';
import { useFormat } from '@/components/common/format';
import { DateField, TextField, TitleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { labDraftSchema, toLabDraft } from '@/rules/health/labDraft';
import { later } from '@/rules/time/days';
import { deleteLabSummary, saveLabSummary } from '@/stores/health';
import { currentRecords } from '@/stores/records';
import { Disclaimer } from './Disclaimer';
import { ResultsField } from './ResultsField';

export function LabForm({ route }: RouteProps<'LabForm'>): ReactNode {
  const [lab] = useState(() => currentRecords().labSummaries.get(route.params?.id ?? ''));
  const { decimalMark, today, calendarDay } = useFormat();
  const form = useForm(labDraftSchema(decimalMark, later(calendarDay, lab?.date ?? today)), () =>
    toLabDraft(lab ?? { title: '', date: today, summary: '', documentId: null }, decimalMark),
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
      <ResultsField {...form.field('results')} />
      <TextField
        label="Summary"
        placeholder="What the test showed, and what was said"
        multiline
        style={styles.summary}
        {...form.field('summary')}
      />
      <AttachField attachments={attachments} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 140, maxHeight: 320 } });
