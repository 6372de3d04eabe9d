import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';
import { useSignInText } from '@/locales/signIn';

/** The last field of a form in which a password is chosen. */
export function NewPasswordField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormField<Values, Output>>,
): ReactElement {
  const t = useSignInText();
  return (
    <FormField
      hint={t('passwordHint')}
      secureTextEntry
      autoCapitalize="none"
      autoComplete="new-password"
      enterKeyHint="go"
      {...props}
    />
  );
}
