import { type ReactNode, useState } from 'react';
import { KINDS } from '@/app/agenda/kinds';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import { useAttachments } from '@/app/attachments/useAttachments';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { chooseScope } from '@/app/planner/chooseScope';
import { Button } from '@/components/common/Button';
import { useTheme } from '@/components/common/theme';
import { Copy } from '@/components/icons/glyphs';
import { TitleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { Segmented } from '@/components/ui/Segmented';
import { type ItemDraft, itemDraftSchema, singleDraftSchema } from '@/rules/planner/draft';
import { plannerItemSchema } from '@/rules/planner/schema';
import {
  deleteScopes,
  editScopes,
  endsRepeat,
  movedDraft,
  type Opened,
  openToEdit,
  repeatDayOf,
  withOccurrenceAt,
} from '@/rules/planner/scope';
import { withOpenSteps } from '@/rules/planner/steps';
import { whenOf, withWhen } from '@/rules/planner/when';
import { isSameRule } from '@/rules/recurrence/compare';
import { dayOf, type LocalTime } from '@/rules/time/localTime';
import { commitAttaching } from '@/stores/attachments';
import { currentMoment } from '@/stores/clock';
import { notify } from '@/stores/notices';
import { addItem, deleteItem, editItem } from '@/stores/planner';
import { currentRecords } from '@/stores/records';
import { ExtraFields } from './ExtraFields';
import { WhenField } from './WhenField';

const TYPES = plannerItemSchema.entries.type.options.map((value) => ({
  value,
  label: KINDS[value].name,
}));

function ItemForm({ opened }: { opened: Opened }): ReactNode {
  const { largeText } = useTheme();
  const { item, slot } = opened;
  const [isCopy, setIsCopy] = useState(false);
  const isSingle = !isCopy && !item.recurrence && opened.draft.recurrence !== null;
  const schema = isSingle ? singleDraftSchema : itemDraftSchema;
  const form = useForm(schema, () => opened.draft);
  const attachments = useAttachments('plannerItems', item.id);
  const { type, dated, start, recurrence, alerts } = form.values;
  const repeatDay = isCopy ? dayOf(start) : repeatDayOf(opened, form.values);

  async function save(draft: ItemDraft): Promise<boolean> {
    if (isCopy) return addItem(draft, 'Copy added', attachments);
    // Attachments belong to the whole repeat, so by themselves they raise no question.
    if (!form.changed)
      return (
        !attachments.changed ||
        commitAttaching({ kind: 'plannerItems', id: item.id }, attachments, (records) => records)
      );
    const ends = endsRepeat(opened, draft);
    const scope = await chooseScope(ends ? 'Stop' : 'Change', opened, editScopes(opened, draft));
    const outcome = ends && !draft.repeatAfter ? 'no longer repeats' : 'changed';
    const undoText = item.recurrence || item.seriesId ? `${draft.title} ${outcome}` : undefined;
    return (
      scope !== undefined && editItem({ id: item.id, slot, scope }, draft, undoText, attachments)
    );
  }

  async function remove(): Promise<boolean> {
    const scope = await chooseScope('Delete', opened, deleteScopes(opened));
    return scope !== undefined && deleteItem({ id: item.id, slot, scope });
  }

  function moveStart(draft: ItemDraft, to: LocalTime): ItemDraft {
    return isSingle ? movedDraft(opened, draft, to) : withOccurrenceAt(draft, to);
  }

  function duplicate(): void {
    form.set({ ...withOpenSteps(form.values), recurrence: isSingle ? null : recurrence });
    setIsCopy(true);
    notify({ text: 'This is now a copy. Save it to add it.' });
  }

  return (
    <FormScreen
      eyebrow={isCopy ? 'New copy' : 'Edit'}
      title={KINDS[type].name}
      aside={
        !isCopy && (
          <Button label="Duplicate" icon={Copy} iconOnly={largeText} small onPress={duplicate} />
        )
      }
      form={attachments.guard(form)}
      saveLabel={isCopy ? 'Save copy' : 'Save'}
      onSave={save}
      onDelete={isCopy ? undefined : remove}
    >
      {dated && alerts.length > 0 && <PermissionBanner always />}
      <Segmented
        label="Type"
        options={TYPES}
        value={type}
        onChange={(chosen) => form.set({ type: chosen, dated: dated || chosen !== 'task' })}
      />
      <TitleField label="Title" {...form.field('title')} />
      <WhenField
        type={type}
        when={whenOf(form.values)}
        errors={form.errors}
        onChoose={(choice) => form.set(withWhen(form.values, choice, moveStart))}
        onRemoveEnd={() => form.set({ end: null })}
      />
      <ExtraFields
        form={form}
        attachments={attachments}
        isCopy={isCopy}
        repeatDay={repeatDay}
        showsNextDates={isCopy || !isSameRule(recurrence, opened.draft.recurrence, repeatDay)}
      />
    </FormScreen>
  );
}

export function ItemEditor({ route: { params } }: RouteProps<'ItemEditor'>): ReactNode {
  const [opened] = useState(() =>
    openToEdit(currentRecords(), params, currentMoment().calendarDay),
  );
  useLeaveWhenGone(opened);
  return opened && <ItemForm opened={opened} />;
}
