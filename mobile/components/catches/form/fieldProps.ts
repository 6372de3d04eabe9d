import type { FormValues } from '@/services/drafts/keptForms';

export interface FieldProps {
  values: FormValues;
  change: (values: Partial<FormValues>) => void;
}
