import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';

import { toApiError } from '@/api/errors';

/** Shows a failed request's field errors at their fields, and any other message at `fallbackField`. */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
  fallbackField: FieldPath<Values> | 'root' = 'root',
) {
  const { fields, message } = toApiError(error);
  const fieldErrors = Object.entries(fields).filter(([name]) => get(form.getValues(), name) !== undefined);
  if (fieldErrors.length === 0) form.setError(fallbackField, { message });
  for (const [name, fieldMessage] of fieldErrors) form.setError(name as FieldPath<Values>, { message: fieldMessage });
}
