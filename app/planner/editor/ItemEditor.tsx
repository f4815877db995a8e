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
import { type ItemDraft, itemDraftSchema, toItemDraft } from '@/rules/planner/draft';
import { type PlannerItem, plannerItemSchema } from '@/rules/planner/schema';
import { deleteScopes, editScopes, slotToEdit } from '@/rules/planner/scope';
import type { Day } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { currentMoment } from '@/stores/clock';
import { notify } from '@/stores/notices';
import { createItem, removeItem, saveItem } from '@/stores/planner';
import { currentRecords } from '@/stores/records';
import { AlertsField } from './AlertsField';
import { StartAndEnd } from './StartAndEnd';
import { ZoneField } from './ZoneField';

const TYPES = plannerItemSchema.entries.type.options.map((value) => ({
  value,
  label: KINDS[value].name,
}));

function ItemForm({ item, askedSlot }: { item: PlannerItem; askedSlot?: Day }): ReactNode {
  const { largeText } = useTheme();
  const [slot] = useState(() => slotToEdit(item, askedSlot, currentMoment().today));
  const [isCopy, setIsCopy] = useState(false);
  const form = useForm(itemDraftSchema, () => toItemDraft(item, slot));
  const { type, dated, allDay, start, end, recurrence, alerts } = form.values;

  async function save(draft: ItemDraft): Promise<boolean> {
    if (isCopy) return createItem(draft, 'Copy added');
    if (!form.changed) return true;
    const scope = await chooseScope('Change', item, editScopes(item, slot, draft));
    const undoText = item.recurrence ? `${KINDS[type].name} changed` : undefined;
    return scope !== undefined && saveItem({ id: item.id, slot, scope }, draft, undoText);
  }

  async function remove(): Promise<boolean> {
    const scope = await chooseScope('Delete', item, deleteScopes(item));
    const undoText = `${KINDS[item.type].name} deleted`;
    return scope !== undefined && removeItem({ id: item.id, slot, scope }, undoText);
  }

  function duplicate(): void {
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
          <StartAndEnd draft={form.values} endError={form.errors.end} onChange={form.set} />
          {!allDay && <ZoneField start={start} end={end} {...form.field('zone')} />}
          <AlertsField allDay={allDay} {...form.field('alerts')} />
          <RepeatField start={dayOf(start)} {...form.field('recurrence')} />
          {(isCopy || recurrence !== item.recurrence) && (
            <NextDates rule={recurrence} start={dayOf(start)} />
          )}
        </>
      )}
    </FormScreen>
  );
}

export function ItemEditor({ route: { params } }: RouteProps<'ItemEditor'>): ReactNode {
  const [item] = useState(() => currentRecords().plannerItems.get(params.id));
  useLeaveWhenGone(item);
  return item && <ItemForm item={item} askedSlot={params.slot} />;
}
