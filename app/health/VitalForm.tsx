import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteProps } from '@/app/navigation/routes';
import { HistoryButton } from '@/app/reminders/HistoryButton';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { DateField, TimeField, TitleField } from '@/components/ui/form/fields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { useForm } from '@/components/ui/form/useForm';
import { SPACE } from '@/constants/sizes';
import { SUGAR_CONTEXTS } from '@/rules/health/contexts';
import { toVitalDraft, valueInUnit, type VitalDraft, vitalDraftSchema } from '@/rules/health/draft';
import { lastUnit } from '@/rules/health/readings';
import { VITAL_NAMES, type VitalType } from '@/rules/health/units';
import { later } from '@/rules/time/days';
import { dayOf } from '@/rules/time/localTime';
import { capitalize } from '@/rules/words';
import { currentMoment } from '@/stores/clock';
import { deleteVital, saveVital } from '@/stores/health';
import { currentRecords } from '@/stores/records';
import { Disclaimer } from './Disclaimer';
import { FigureFields } from './FigureFields';
import { useVitalSwitch, VitalPicker } from './VitalPicker';

const USUAL_CONTEXTS: Record<VitalType, string[]> = {
  bp: ['at rest', 'after exercise', 'after medicine'],
  sugar: Object.keys(SUGAR_CONTEXTS),
  weight: ['morning', 'evening'],
  sleep: ['night', 'nap', 'interrupted'],
};

export function VitalForm({ route, navigation }: RouteProps<'VitalForm'>): ReactNode {
  const { id = '', prefill = {}, asked } = route.params ?? {};
  const { decimalMark, calendarDay: today } = useFormat();
  const [vital] = useState(() => (id ? currentRecords().vitals.get(id) : undefined));
  const [first] = useState(() => {
    const { type = 'bp', unit, at = currentMoment().local } = prefill;
    return toVitalDraft(
      vital ?? { ...prefill, type, unit: unit || lastUnit(currentRecords(), type), at },
      decimalMark,
    );
  });
  const form = useForm(
    vitalDraftSchema(decimalMark, later(today, dayOf(vital?.at ?? today))),
    first,
  );
  const { type } = form.values;
  const switchVital = useVitalSwitch(form);
  const changeType = (next: VitalType): void =>
    switchVital(next, { unit: lastUnit(currentRecords(), next) });

  function changeFigures(changes: Partial<VitalDraft>): void {
    form.set(changes);
    if (vital && changes.unit)
      form.set({ value: valueInUnit(form.values, changes.unit, vital, decimalMark) });
  }

  return (
    <FormScreen
      eyebrow={vital ? 'Edit reading' : 'New reading'}
      title={VITAL_NAMES[type]}
      aside={
        asked && (
          <HistoryButton
            onPress={() =>
              navigation.replace('ReminderHistory', { id: asked.id, slot: asked.slot })
            }
          />
        )
      }
      footer={<Disclaimer />}
      form={form}
      onSave={(fields) => saveVital(fields, vital?.id, asked)}
      onDelete={vital && (() => deleteVital(vital.id))}
    >
      {!asked && <VitalPicker value={type} onChange={changeType} />}
      <FigureFields
        key={type}
        form={{ ...form, set: changeFigures }}
        autoFocus={first.systolic + first.value === ''}
      />
      <TitleField
        label="Context"
        placeholder={USUAL_CONTEXTS[type][0]}
        autoCapitalize="none"
        {...form.field('context')}
      />
      <View style={styles.contexts}>
        {USUAL_CONTEXTS[type].map((context) => (
          <Button
            key={context}
            label={capitalize(context)}
            small
            grow
            onPress={() => form.set({ context })}
          />
        ))}
      </View>
      <DateField label="Date" {...form.field('day')} />
      <TimeField label="Time" {...form.field('clock')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  contexts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
});
