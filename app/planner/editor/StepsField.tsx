import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { ChecklistRow } from '@/app/notes/ChecklistRow';
import type { RowLayouts } from '@/app/notes/MoveHandle';
import type { ItemFocus } from '@/app/notes/useItemFocus';
import { useOnUnfold } from '@/components/ui/form/FoldedFields';
import type { FieldProps } from '@/components/ui/form/useForm';
import { ErrorLine } from '@/components/ui/Hint';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { describeProgress } from '@/rules/notes/overview';
import type { ChecklistItem } from '@/rules/notes/schema';
import { MAX_STEPS, outgrowsLimits } from '@/rules/planner/steps';
import { type ChecklistDraft, emptyLastItem } from '@/stores/notes/checklist';
import { notify, withdrawUndo } from '@/stores/notices';

const TOO_MUCH = `There is room for ${MAX_STEPS} short steps. Attach a checklist for more.`;

/** Hands the form's steps to the checklist's rows, which read a change back before it is drawn. */
class StepsDraft implements ChecklistDraft {
  readonly heights = new Map<string | undefined, { height: number }>();
  readonly layouts: RowLayouts = {
    current: { getLayout: (index) => this.heights.get(this.note.items[index]?.id) },
  };
  undo?: () => Promise<void>;

  constructor(
    public note: ChecklistDraft['note'],
    private readonly onChange: (steps: ChecklistItem[]) => void,
    private readonly setRefused: (isRefused: boolean) => void,
  ) {}

  edit(note: ChecklistDraft['note']): void {
    const isRefused = outgrowsLimits(note.items, this.note.items);
    this.setRefused(isRefused);
    if (isRefused) return;
    this.note = note;
    this.onChange(note.items);
  }

  offerUndo(...[text, takeBack]: Parameters<ChecklistDraft['offerUndo']>): void {
    this.undo = async () => this.edit(takeBack(this.note));
    notify({ text, undo: this.undo });
  }
}

/** It reads `value` once, so give it another key when the steps are replaced from outside. */
export function StepsField({
  title,
  value,
  onChange,
}: FieldProps<ChecklistItem[]> & { title: string }): ReactNode {
  const [isRefused, setRefused] = useState(false);
  const [draft] = useState(() => new StepsDraft({ items: value }, onChange, setRefused));
  const [focus, setFocus] = useState<ItemFocus>();
  const add = (): void => setFocus({ id: emptyLastItem(draft), stage: 'wanted' });
  useOnUnfold(add);
  // Once the form has closed, there is nowhere to put a removed step back.
  useEffect(() => () => draft.undo && withdrawUndo(draft.undo), [draft]);
  return (
    <>
      <SectionTitle title={title} note={describeProgress(value)} />
      {value.map((step, index) => (
        <View
          key={step.id}
          onLayout={({ nativeEvent }) => draft.heights.set(step.id, nativeEvent.layout)}
        >
          <ChecklistRow
            draft={draft}
            list={draft.layouts}
            item={step}
            index={index}
            focus={focus?.id === step.id ? focus.stage : undefined}
            setFocus={setFocus}
          />
        </View>
      ))}
      <ErrorLine error={isRefused ? TOO_MUCH : null} />
    </>
  );
}
