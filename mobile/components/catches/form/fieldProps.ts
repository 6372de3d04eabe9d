import type { FormValues } from '@/services/drafts/keptForms';

/** A field takes only the values that it shows, so that typing elsewhere does not render it again. */
export type FieldProps<Name extends keyof FormValues = never> = Pick<FormValues, Name> & {
  change: (values: Partial<FormValues>) => void;
};
