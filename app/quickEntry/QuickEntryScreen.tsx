import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { KINDS } from '@/app/agenda/kinds';
import type { RouteProps } from '@/app/navigation/routes';
import { TextField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { Segmented } from '@/components/ui/Segmented';
import { ENTRY_TYPES, type EntryDraft, entryDraftSchema } from '@/rules/quickEntry/draft';
import { type Choices, fillDraft } from '@/rules/quickEntry/fill';
import { currentMoment } from '@/stores/clock';
import { notify } from '@/stores/notices';
import { saveEntry } from '@/stores/quickEntry';
import { EntryFields } from './EntryFields';

const TYPE_OPTIONS = ENTRY_TYPES.map((value) => ({ value, label: KINDS[value].name }));

export function QuickEntryScreen({ route }: RouteProps<'QuickEntry'>): ReactNode {
  const { type, day, time } = route.params ?? {};
  const [now] = useState(() => currentMoment().local);
  const filled = (title: string, chosen: Choices): EntryDraft & { chosen: Choices } => ({
    ...fillDraft(title, chosen, {}, now),
    chosen,
  });
  const form = useForm(entryDraftSchema, () =>
    filled('', { type, day, times: time ? [time] : undefined }),
  );
  const entry = form.values;
  const titleBox = useRef<TextInput>(null);
  const choose = (choices: Choices): void =>
    form.set(filled(entry.title, { ...entry.chosen, ...choices }));

  async function save(draft: EntryDraft): Promise<boolean> {
    const saved = await saveEntry(draft);
    if (saved?.elsewhere) notify({ text: saved.elsewhere });
    return saved !== null;
  }

  return (
    <FormScreen
      title="Quick Entry"
      form={form}
      onSave={save}
      onSavedForMore={() => {
        form.reset(filled('', { type: entry.chosen.type, day }));
        titleBox.current?.focus();
      }}
    >
      <Segmented
        label="Type"
        options={TYPE_OPTIONS}
        value={entry.type}
        onChange={(picked) => choose({ type: picked })}
      />
      <TextField ref={titleBox} label="Title" autoFocus {...form.field('title')} />
      <EntryFields draft={entry} errors={form.errors} onChoose={choose} />
    </FormScreen>
  );
}
