import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';
import { KINDS } from '@/app/agenda/kinds';
import { PermissionBanner } from '@/app/alerts/PermissionBanner';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { chooseScope } from '@/app/planner/chooseScope';
import { Button } from '@/components/common/Button';
import { useTheme } from '@/components/common/theme';
import { TextField, TitleField, ToggleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NextDates } from '@/components/ui/form/NextDates';
import { RepeatField } from '@/components/ui/form/RepeatField';
import { useForm } from '@/components/ui/form/useForm';
import { Segmented } from '@/components/ui/Segmented';
import { type ItemDraft, itemDraftSchema, singleDraftSchema } from '@/rules/planner/draft';
import { plannerItemSchema } from '@/rules/planner/schema';
import {
  deleteScopes,
  editScopes,
  movedDraft,
  type Opened,
  openToEdit,
  repeatDayOf,
} from '@/rules/planner/scope';
import { isSameRule } from '@/rules/recurrence/compare';
import { dayOf } from '@/rules/time/localTime';
import { currentMoment } from '@/stores/clock';
import { notify } from '@/stores/notices';
import { addItem, deleteItem, editItem } from '@/stores/planner';
import { currentRecords } from '@/stores/records';
import { AlertsField } from './AlertsField';
import { StartAndEnd } from './StartAndEnd';
import { ZoneField } from './ZoneField';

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
  const { type, dated, allDay, start, end, recurrence, alerts } = form.values;
  const repeatDay = isCopy ? dayOf(start) : repeatDayOf(opened, form.values);

  async function save(draft: ItemDraft): Promise<boolean> {
    if (isCopy) return addItem(draft, 'Copy added');
    if (!form.changed) return true;
    const scope = await chooseScope('Change', item, editScopes(opened, draft));
    const undoText = item.recurrence || item.seriesId ? `${KINDS[type].name} changed` : undefined;
    return scope !== undefined && editItem({ id: item.id, slot, scope }, draft, undoText);
  }

  async function remove(): Promise<boolean> {
    const scope = await chooseScope('Delete', item, deleteScopes(opened));
    const undoText = `${KINDS[item.type].name} deleted`;
    return scope !== undefined && deleteItem({ id: item.id, slot, scope }, undoText);
  }

  function setTimes(changes: Partial<ItemDraft>): void {
    form.set(changes.start && isSingle ? movedDraft(opened, form.values, changes.start) : changes);
  }

  function duplicate(): void {
    if (isSingle) form.set({ recurrence: null });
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
      form={form}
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
      <TextField label="Notes" placeholder="Optional" multiline {...form.field('notes')} />
      {type === 'task' && (
        <ToggleField label="Has a date" text={dated ? 'Yes' : 'No date'} {...form.field('dated')} />
      )}
      {dated && (
        <>
          <ToggleField label="All day" {...form.field('allDay')} />
          <StartAndEnd draft={form.values} endError={form.errors.end} onChange={setTimes} />
          {!allDay && <ZoneField start={start} end={end} {...form.field('zone')} />}
          <AlertsField allDay={allDay} {...form.field('alerts')} />
          <RepeatField start={repeatDay} {...form.field('recurrence')} />
          {(isCopy || !isSameRule(recurrence, opened.draft.recurrence, repeatDay)) && (
            <NextDates rule={recurrence} start={repeatDay} />
          )}
        </>
      )}
    </FormScreen>
  );
}

export function ItemEditor({ route: { params } }: RouteProps<'ItemEditor'>): ReactNode {
  const [opened] = useState(() => openToEdit(currentRecords(), params, currentMoment().today));
  useLeaveWhenGone(opened);
  return opened && <ItemForm opened={opened} />;
}
