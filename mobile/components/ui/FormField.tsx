import { readRuleMessage } from '@petri/contract/language';
import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { errorText } from '@/services/errorText';
import { ApiError } from '@/services/apiError';
import { useLanguage } from '@/store/preferences';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A text field bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={useFieldMessage(fieldState.error)}
      {...rest}
    />
  );
}

/** The sentence for a form error: a contract rule in the user's language, or what the server said. */
export function useFieldMessage(
  error: { type?: string | number; message?: string } | undefined,
): string | undefined {
  const language = useLanguage();
  if (!error) return undefined;
  return error.type === 'server' ? error.message : readRuleMessage(error.message ?? '', language);
}

/** Puts each refused field's message beside it, and any other failure into `errors.root`. */
export function showServerErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const refused = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    ([name]) => name in form.getValues(),
  );
  for (const [name, message] of refused) form.setError(name as Path<Values>, { type: 'server', message });
  if (refused.length === 0) form.setError('root', { type: 'server', message: errorText(error) });
}
