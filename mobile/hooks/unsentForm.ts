import { useEffect, useMemo, useRef, useState } from 'react';
import { useFormState, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { randomId } from '@/services/randomId';
import { unsentAt } from '@/services/unsent';
import { useAccountId } from '@/store/session';

interface Kept<Values> {
  values: Values;
  attempt: { content: string; id: string } | null;
}

interface UnsentForm<Output> {
  /** The form shows something that was typed on an earlier visit. */
  wasRestored: boolean;
  /** The same content gets the same id, so what is sent again after a lost answer is stored once. */
  idFor: (content: Output) => string;
  /** Empties the form, once it is sent or discarded. */
  forget: () => void;
}

/** Keeps a form's changes on the device, so that neither leaving the screen nor closing the app loses them. */
export function useUnsentForm<Values extends FieldValues, Output>(
  place: string,
  { control, getValues, reset }: UseFormReturn<Values, unknown, Output>,
): UnsentForm<Output> {
  const accountId = useAccountId();
  const stored = useMemo(() => unsentAt<Kept<Values>>(accountId, place), [accountId, place]);
  const attempt = useRef<Kept<Values>['attempt']>(null);
  const [wasRestored, setRestored] = useState(false);
  const typed = JSON.stringify(useWatch({ control }));
  const { isDirty } = useFormState({ control });
  const hasChanged = useRef(false);

  useEffect(() => {
    void stored.read().then((kept) => {
      if (!kept || hasChanged.current) return;
      attempt.current = kept.attempt;
      reset(kept.values, { keepDefaultValues: true });
      setRestored(true);
    });
  }, [stored, reset]);

  useEffect(() => {
    hasChanged.current ||= isDirty;
    if (isDirty) void stored.write({ values: getValues(), attempt: attempt.current });
    else if (hasChanged.current) void stored.remove();
  }, [stored, typed, isDirty, getValues]);

  return {
    wasRestored: wasRestored && isDirty,
    idFor(output) {
      const content = JSON.stringify(output);
      if (attempt.current?.content !== content) attempt.current = { content, id: randomId() };
      void stored.write({ values: getValues(), attempt: attempt.current });
      return attempt.current.id;
    },
    forget() {
      attempt.current = null;
      reset();
      // The screen may have closed while the answer was on its way.
      void stored.remove();
    },
  };
}
