import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage, type MessagesByCode } from './errors';

function isFormField<Values extends FieldValues>(
  values: Values,
  name: string,
): name is Path<Values> {
  return get(values, name) !== undefined;
}

/**
 * Shows each of the server's `fields` beside its input. An error that names no field of the form
 * goes to `formState.errors.root`, which the next submit clears.
 */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  messagesByCode?: MessagesByCode,
): void {
  const values = form.getValues();
  let hasFieldError = false;
  for (const [name, message] of Object.entries(error instanceof ApiError ? error.fields : {})) {
    if (isFormField(values, name)) {
      form.setError(name, { type: 'server', message }, { shouldFocus: !hasFieldError });
      hasFieldError = true;
    }
  }
  if (!hasFieldError) {
    form.setError('root', { type: 'server', message: getErrorMessage(error, messagesByCode) });
  }
}
