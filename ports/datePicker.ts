import type { ComponentType } from 'react';
import type { Scheme } from '@/constants/palettes';

/** `value` is `YYYY-MM-DD` for a date and `HH:mm` for a time. */
export interface DateRequest {
  mode: 'date' | 'time';
  label: string;
  value: string;
  clock24: boolean;
  weekStart: 0 | 1;
}

export interface DateInputProps extends DateRequest {
  scheme: Scheme;
  ink: string;
  onChange(value: string): void;
}

/** Either the system's own dialog, or an input that the app shows in a sheet. */
export type DatePicker =
  | { openDialog(request: DateRequest): Promise<string | undefined> }
  | { Input: ComponentType<DateInputProps> };
