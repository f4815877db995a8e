import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { KINDS } from '@/app/agenda/kinds';
import type { RouteProps } from '@/app/navigation/routes';
import { AlertField } from '@/app/planner/fields/AlertField';
import { RuleField } from '@/app/planner/fields/RuleField';
import { WhenFields } from '@/app/planner/fields/WhenFields';
import { NextTimes } from '@/app/reminders/NextTimes';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { SelectField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NextDates } from '@/components/ui/form/NextDates';
import { useForm } from '@/components/ui/form/useForm';
import { Hint } from '@/components/ui/Hint';
import { Segmented } from '@/components/ui/Segmented';
import {
  ENTRY_TYPES,
  type EntryDraft,
  entryDraftSchema,
  type EntryType,
} from '@/rules/quickEntry/draft';
import {
  blankEntry,
  type EntryContext,
  nextEntry,
  withChoices,
  withLine,
  withPlainPart,
} from '@/rules/quickEntry/entry';
import { alertChoice, type Choices } from '@/rules/quickEntry/fill';
import type { Offer } from '@/rules/typing/offers';
import { currentMoment } from '@/stores/clock';
import { notify } from '@/stores/notices';
import { addEntry } from '@/stores/quickEntry';
import { OfferRow } from './OfferRow';
import { TitleBox } from './TitleBox';

const TYPE_OPTIONS = ENTRY_TYPES.map((value) => ({ value, label: KINDS[value].name }));

const EXAMPLES: Record<EntryType, string> = {
  task: 'Try “call the bank tue 3pm”',
  event: 'Try “yoga every tue 6-7pm”',
  appointment: 'Try “dentist 3 March at 9”',
  habit: 'Try “run mon wed fri 7am”',
  reminder: 'Try “call home in 20 min”',
};

interface EntryFieldsProps {
  draft: EntryDraft;
  onChoose(choices: Choices): void;
  errors: Partial<Record<keyof EntryDraft, string>>;
}

/** The rows under the title. */
function EntryFields({ draft, errors, onChoose }: EntryFieldsProps): ReactNode {
  const { type, day, recurrence } = draft;
  return (
    <>
      <WhenFields type={type} when={draft} errors={errors} onChoose={onChoose} />
      {draft.undated ? (
        <Hint>Give it a date to set a time, a repeat or an alert.</Hint>
      ) : (
        <>
          <RuleField draft={draft} error={errors.recurrence} onChoose={onChoose} />
          <AlertField
            type={type}
            allDay={draft.times.length === 0}
            on={draft.alert}
            leads={draft.leads}
            onSwitch={(on) => onChoose(alertChoice(draft, on))}
            onChoose={(leads) => onChoose({ alert: true, leads })}
          />
          {type === 'reminder'
            ? draft.alert && <NextTimes draft={draft} />
            : !recurrence?.timesPerWeek && <NextDates rule={recurrence} start={day} />}
        </>
      )}
    </>
  );
}

export function QuickEntryScreen({ route, navigation }: RouteProps<'QuickEntry'>): ReactNode {
  const origin = route.params ?? {};
  const { currencySymbol, decimalMark } = useFormat();
  const { largeText } = useTheme();
  // Five large segments would push the title behind the keyboard.
  const TypeSelector = largeText ? SelectField : Segmented;
  const context = (): EntryContext => ({
    now: currentMoment().local,
    today: currentMoment().today,
    currencySymbol,
    decimalMark,
  });
  const form = useForm(entryDraftSchema, () => blankEntry(origin, context()));
  const entry = form.values;
  const titleBox = useRef<TextInput>(null);
  const untold = useRef<string>(undefined);
  const choose = (choices: Choices): void => form.set(withChoices(entry, choices, context()));

  // The other form takes this one's place a render later, once there is nothing left to discard.
  const [taken, setTaken] = useState<Offer | null>(null);
  useEffect(() => {
    if (taken?.kind === 'expense') navigation.replace('ExpenseForm', { prefill: taken.prefill });
    if (taken?.kind === 'reading') navigation.replace('VitalForm', { prefill: taken.prefill });
  }, [taken, navigation]);

  async function save(draft: EntryDraft): Promise<boolean> {
    const saved = await addEntry(draft);
    untold.current = saved?.elsewhere ? undefined : draft.title;
    if (saved?.elsewhere) notify({ text: `${draft.title} · ${saved.elsewhere}` });
    return saved !== null;
  }

  function startNext(): void {
    if (untold.current) notify({ text: `${untold.current} · Saved on Today` });
    form.reset(nextEntry(entry, origin, context()));
    titleBox.current?.focus();
  }

  return (
    <FormScreen
      eyebrow={largeText ? undefined : 'Type it, or fill in the fields'}
      title="Quick Entry"
      form={{ submit: form.submit, changed: form.changed && !taken }}
      onSave={save}
      onSavedForMore={startNext}
    >
      <TypeSelector
        label="Type"
        options={TYPE_OPTIONS}
        value={entry.type}
        onChange={(type) => choose({ type })}
      />
      <TitleBox
        ref={titleBox}
        example={entry.chosen.day ? 'Title' : EXAMPLES[entry.type]}
        value={entry.line}
        error={form.errors.title}
        parts={entry.parts}
        onChange={(line) => form.set(withLine(entry, line, context()))}
        onKeepAsText={(part) => form.set(withPlainPart(entry, part, context()))}
      />
      {!!entry.hint && <Hint>{entry.hint}</Hint>}
      {entry.offer && <OfferRow offer={entry.offer} onTake={() => setTaken(entry.offer)} />}
      <EntryFields draft={entry} errors={form.errors} onChoose={choose} />
    </FormScreen>
  );
}
