import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateInputProps, DatePicker, DateRequest } from '@/ports/datePicker';
import { FIRST_DAY, isDay } from '@/rules/time/days';
import { atClock, dayOf, makeClock, minutesToClock } from '@/rules/time/localTime';
import { toInstant, toLocalTime } from '@/rules/time/zones';
import { system } from './system';

/**
 * Times are picked in GMT, on whose offset JavaScript and the picker cannot disagree. Days are
 * picked at noon in the phone's zone, so that the calendar marks the right one as today.
 */
function pickerValue({ mode, value }: DateRequest): { value: Date; timeZoneName?: string } {
  if (mode === 'time') return { value: new Date(`2025-01-15T${value}:00Z`), timeZoneName: 'GMT' };
  // The calendar of iOS can be turned back beyond the first day that can be written.
  const noon = atClock(isDay(value) ? value : FIRST_DAY, makeClock(12));
  return { value: new Date(toInstant(noon, system.readRegion().zone)) };
}

function fromDate(date: Date, { mode }: DateRequest): string {
  return mode === 'time'
    ? minutesToClock(date.getUTCHours() * 60 + date.getUTCMinutes())
    : dayOf(toLocalTime(date.getTime(), system.readRegion().zone));
}

function InlinePicker(props: DateInputProps): ReactNode {
  return (
    <DateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      {...pickerValue(props)}
      themeVariant={props.scheme}
      accentColor={props.ink}
      onValueChange={(_event, date) => props.onChange(fromDate(date, props))}
      style={styles.picker}
    />
  );
}

function openDialog(request: DateRequest): Promise<string | undefined> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: request.mode,
      ...pickerValue(request),
      is24Hour: request.clock24,
      firstDayOfWeek: request.weekStart,
      onValueChange: (_event, date) => resolve(fromDate(date, request)),
      onDismiss: () => resolve(undefined),
    });
  });
}

export const datePicker: DatePicker =
  Platform.OS === 'android' ? { openDialog } : { Input: InlinePicker };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
