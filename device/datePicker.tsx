import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateInputProps, DatePicker, DateRequest } from '@/ports/datePicker';
import { makeDay } from '@/rules/time/days';
import { minutesToClock } from '@/rules/time/localTime';

// Times are picked on a day when no zone changes its clocks, and days at noon.
function toDate({ mode, value }: DateRequest): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2025-01-15T${value}:00`);
}

function fromDate(date: Date, { mode }: DateRequest): string {
  return mode === 'date'
    ? makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate())
    : minutesToClock(date.getHours() * 60 + date.getMinutes());
}

function InlinePicker(props: DateInputProps): ReactNode {
  return (
    <DateTimePicker
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      value={toDate(props)}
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
      value: toDate(request),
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
