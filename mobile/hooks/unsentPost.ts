import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { randomId } from '@/services/randomId';
import { useAccountId } from '@/store/session';

const unsent = new Map<string, FieldValues>();

/**
 * Keeps what was typed at a place while the app runs, so that going back loses nothing. `idFor`
 * gives the same id to the same text, so a post that is sent again is stored once.
 */
export function useUnsentPost<Values extends FieldValues, Output>(
  place: string,
  { getValues, reset }: UseFormReturn<Values, unknown, Output>,
): { idFor: (post: Output) => string; sent: () => void } {
  const key = `${useAccountId()}/${place}`;
  const attempt = useRef<{ content: string; id: string }>(null);

  useEffect(() => {
    const kept = unsent.get(key);
    if (kept) reset(kept as Values, { keepDefaultValues: true });
    return () => void unsent.set(key, getValues());
  }, [key, getValues, reset]);

  return {
    idFor(post) {
      const content = JSON.stringify(post);
      if (attempt.current?.content !== content) attempt.current = { content, id: randomId() };
      return attempt.current.id;
    },
    sent() {
      attempt.current = null;
      reset();
    },
  };
}
