import { useState } from 'react';
import * as v from 'valibot';

export interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface Form<Draft, Output> {
  values: Draft;
  errors: Partial<Record<keyof Draft, string>>;
  /** Whether leaving would lose something. */
  changed: boolean;
  set(changes: Partial<Draft>): void;
  field<Name extends keyof Draft>(name: Name): FieldProps<Draft[Name]>;
  /** Gives the checked values, or shows the errors and gives undefined. */
  submit(): Output | undefined;
  reset(values: Draft): void;
}

/** Holds a form's values against its schema. Errors show from the first attempt to save. */
export function useForm<Draft extends object, Output>(
  schema: v.GenericSchema<unknown, Output>,
  first: Draft | (() => Draft),
): Form<Draft, Output> {
  const [initial, setInitial] = useState(first);
  const [values, setValues] = useState(initial);
  const [attempted, setAttempted] = useState(false);
  const errors: Form<Draft, Output>['errors'] = {};
  for (const issue of (attempted && v.safeParse(schema, values).issues) || []) {
    errors[issue.path?.[0]?.key as keyof Draft] ??= issue.message;
  }
  return {
    values,
    errors,
    changed: values !== initial && JSON.stringify(values) !== JSON.stringify(initial),
    set: (changes) => setValues((current) => ({ ...current, ...changes })),
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => setValues((current) => ({ ...current, [name]: value })),
    }),
    submit() {
      const result = v.safeParse(schema, values);
      if (!result.success) setAttempted(true);
      return result.success ? result.output : undefined;
    },
    reset(next) {
      setInitial(next);
      setValues(next);
      setAttempted(false);
    },
  };
}
