import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { Failure } from './failure';

/** Puts a refusal's field errors beside their fields. Returns false if none of them is on the form. */
export function showFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  failure: Failure,
): boolean {
  const onForm = Object.entries(failure.fields ?? {}).filter(
    ([path]) => (path.split('.')[0] ?? '') in form.getValues(),
  );
  for (const [path, message] of onForm) form.setError(path as Path<Values>, { type: 'server', message });
  return onForm.length > 0;
}
