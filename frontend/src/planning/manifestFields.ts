import { fieldErrors, fieldsOf, text } from '@waste/core';
import { useForm } from 'react-hook-form';
import { useRules } from '../session';
import type { FieldValues } from './draft';

/** The fields of a manifest that can be given at planning, such as the official number. */
export function useManifestFieldsForm(given: FieldValues, onDone: (values: FieldValues) => void) {
  const profile = useRules();
  const rules = fieldsOf(profile, 'manifest');
  const form = useForm<FieldValues>({
    defaultValues: Object.fromEntries(rules.map(({ key }) => [key, given[key] ?? ''])),
  });

  const submit = form.handleSubmit((typed) => {
    const errors = fieldErrors(profile, 'manifest', { fields: typed });
    const values: FieldValues = {};
    for (const { key } of rules) {
      const { data = '', error } = text(4000).safeParse(typed[key]);
      const message = error?.issues[0]?.message ?? errors[key];
      if (message) form.setError(key, { message });
      else values[key] = data;
    }
    if (Object.keys(values).length === rules.length) onDone(values);
  });
  return { rules, control: form.control, isDirty: form.formState.isDirty, submit };
}
