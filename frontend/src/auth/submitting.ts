import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Outcome } from '../api';

/** A form's submit that resolves to how the save went, or to undefined if a field was wrong. */
export function submitting<Values extends FieldValues, Output, Saved>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<Outcome<Saved>>,
) {
  return async (): Promise<Outcome<Saved> | undefined> => {
    let outcome: Outcome<Saved> | undefined;
    await form.handleSubmit(async (values) => {
      outcome = await save(values);
    })();
    return outcome;
  };
}
