import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';
import { CopyingBanner } from '@/app/attachments/sources';
import { useAttachments } from '@/app/attachments/useAttachments';
import { useAddDocument } from '@/app/documents/useAddDocument';
import type { RouteProps } from '@/app/navigation/routes';
import { useTheme } from '@/components/common/theme';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { type CheckedEntry, entrySchema } from '@/rules/quickEntry/check';
import {
  type AnyType,
  blankEntry,
  nextEntry,
  withChoices,
  withLine,
  withLogChoices,
  withPlainPart,
  withType,
} from '@/rules/quickEntry/entry';
import type { LogChoices } from '@/rules/quickEntry/log';
import { capitalize } from '@/rules/words';
import { notify } from '@/stores/notices';
import { type Added, addEntry, entryContext } from '@/stores/quickEntry';
import { ExpenseFields, PlanFields, ReadingFields } from './EntryFields';
import { TitleBox } from './TitleBox';
import { TypePicker } from './TypePicker';

const EXAMPLES: Record<AnyType, string> = {
  task: 'Try “call the bank tue 3pm”',
  event: 'Try “yoga every tue 6-7pm”',
  appointment: 'Try “dentist 3 March at 9”',
  habit: 'Try “water 8 glasses a day”',
  reminder: 'Try “call home in 20 min”',
  expense: 'Try “12 lunch yesterday”',
  reading: 'Try “bp 128/82 at 8am”',
  note: 'Write a note',
};

export function QuickEntryScreen({ route }: RouteProps<'QuickEntry'>): ReactNode {
  const origin = route.params ?? {};
  const { largeText } = useTheme();
  const form = useForm(entrySchema(entryContext()), () => blankEntry(origin, entryContext()));
  const entry = form.values;
  const { log, logged } = entry;
  const type = log?.type ?? entry.type;
  const errors: Partial<Record<string, string>> = form.errors;
  const receipts = useAttachments('expenses');
  // A type alone is nothing to lose.
  const hasInput = form.changed && !!(entry.line || logged.expense || logged.reading || !log);
  const guarded = receipts.guard({ ...form, changed: hasInput });
  const { copying, addPhoto } = useAddDocument({ inPlace: !guarded.changed });
  const titleBox = useRef<TextInput>(null);
  const added = useRef<Added>(null);
  const edit = (choices: LogChoices): void =>
    form.set(withLogChoices(entry, choices, entryContext()));

  function chooseType(next: AnyType): void {
    form.set(withType(entry, next, entryContext()));
    if (next === 'note') titleBox.current?.focus();
  }

  function retype(line: string): void {
    // With a receipt it stays an expense, whatever becomes of the line.
    const held =
      type === 'expense' && receipts.changed ? withLogChoices(entry, {}, entryContext()) : entry;
    form.set(withLine(held, line, entryContext()));
  }

  async function save(checked: CheckedEntry): Promise<boolean> {
    added.current = await addEntry(checked, receipts);
    if (added.current && !added.current.inSight) notify({ text: added.current.text });
    return added.current !== null;
  }

  function startNext(): void {
    if (added.current?.inSight) notify({ text: added.current.text });
    form.reset(nextEntry(entry, origin, entryContext()));
    receipts.reset();
    titleBox.current?.focus();
  }

  return (
    <FormScreen
      eyebrow={largeText ? undefined : 'Type it, or fill in the fields'}
      title="Quick Entry"
      form={guarded}
      onSave={save}
      onSavedForMore={startNext}
    >
      <TypePicker value={type} onChange={chooseType} onPhoto={addPhoto} />
      <TitleBox
        ref={titleBox}
        label={capitalize(logged.type ?? 'title')}
        example={entry.chosen.day && !log ? 'Title' : EXAMPLES[type]}
        manyLines={logged.type === 'note'}
        value={entry.line}
        error={errors.title ?? errors.body}
        marks={log?.marks ?? entry.parts}
        parts={entry.parts}
        onChange={retype}
        onKeepAsText={(part) => form.set(withPlainPart(entry, part, entryContext()))}
      />
      {copying && <CopyingBanner />}
      {!!entry.hint && <Hint>{entry.hint}</Hint>}
      {!log && (
        <PlanFields
          entry={entry}
          errors={errors}
          onChoose={(choices) => form.set(withChoices(entry, choices, entryContext()))}
        />
      )}
      {log?.type === 'expense' && (
        <ExpenseFields
          values={log.draft}
          errors={errors}
          set={(expense) => edit({ expense })}
          receipts={receipts}
          isKindChosen={!!logged.expense?.kind}
        />
      )}
      {log?.type === 'reading' && (
        <ReadingFields values={log.draft} errors={errors} set={(reading) => edit({ reading })} />
      )}
    </FormScreen>
  );
}
