import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useFormText } from '@/locales/catchForm';
import { reportError } from '@/services/crashReports';
import { accountDrafts } from '@/services/drafts/accountDrafts';
import { contentOf } from '@/services/drafts/draftFormat';
import { openForm, readForm, type FormErrors } from '@/services/drafts/formRules';
import { FormSession } from '@/services/drafts/formSession';
import { abandonedForms, isTouched, type KeptForm } from '@/services/drafts/keptForms';
import type { Basis } from '@/services/drafts/outbox';
import { Refused } from '@/services/drafts/ports';
import {
  choicesOf,
  mergeChoices,
  noChoices,
  readChoices,
  type RecentChoices,
} from '@/services/drafts/recentChoices';
import { locks } from '@/services/drafts/sharing';
import { randomId } from '@/services/randomId';
import { confirm } from '@/store/overlays';
import { useLanguage } from '@/store/preferences';
import { useAccountId } from '@/store/session';
import { useAnglerCatches } from './catches';
import { useNotation } from './notation';
import { itemsOf } from './paging';

export interface OpenForm {
  session: FormSession;
  form: KeptForm;
  /** It was left unsaved earlier. */
  restored: boolean;
  /** The device has refused to store it. */
  unkept: boolean;
  startOver: () => Promise<void>;
}

async function findAbandoned(editedId: string | undefined): Promise<KeptForm | undefined> {
  const forms = await abandonedForms(accountDrafts().shelf, locks);
  const fitting = forms.filter((form) => (editedId ? form.id === editedId : !form.original));
  return fitting.find((form) => form.picking) ?? fitting[0];
}

/** Takes up the form that was left unsaved, or opens a fresh one. Null while it looks. */
export function useOpenForm(basis: Basis | null): OpenForm | null {
  const t = useFormText();
  const notation = useNotation();
  const [opened, setOpened] = useState<Omit<OpenForm, 'startOver'> | null>(null);
  const [starts, setStarts] = useState(0);
  const editedId = basis?.id;

  const begin = useEffectEvent((kept: KeptForm | undefined): FormSession => {
    const form = kept ?? openForm(editedId ?? randomId(), basis?.content ?? null, notation, new Date());
    // Each key is stored, and its outcome must not render the form a second time.
    let unkept = false;
    const update = (change: Partial<OpenForm>): void =>
      setOpened((current) => (current?.session === session ? { ...current, ...change } : current));
    const session: FormSession = new FormSession(
      {
        ...accountDrafts(),
        locks,
        onChange: (changed) => update({ form: changed }),
        onKept(failure) {
          if (unkept === (failure !== null)) return;
          unkept = !unkept;
          update({ unkept });
        },
      },
      form,
    );
    setOpened({ session, form, restored: isTouched(form), unkept: false });
    return session;
  });

  useEffect(() => {
    let mounted = true;
    const opening = (starts > 0 ? Promise.resolve(undefined) : findAbandoned(editedId))
      .catch((error: unknown) => void reportError(error))
      .then((kept) => (mounted ? begin(kept) : null));
    return () => {
      mounted = false;
      opening.then((session) => session?.close()).catch(reportError);
    };
  }, [editedId, starts]);

  async function startOver(): Promise<void> {
    if (!(await confirm({ title: t('startOverTitle'), confirmLabel: t('startOver'), destructive: true })))
      return;
    await opened?.session.discard().catch(reportError);
    setOpened(null);
    setStarts(starts + 1);
  }
  return opened && { ...opened, startOver };
}

interface Saving {
  errors: FormErrors;
  /** Why the last Save did not go through. */
  problem: string | null;
  saving: boolean;
  save: () => Promise<void>;
}

export function useSaving({ session, form }: OpenForm, basis: Basis | null, onInvalid: () => void): Saving {
  const t = useFormText();
  const language = useLanguage();
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<'diskFull' | 'deletedMeanwhile' | null>(null);
  const busy = useRef(false);

  async function save(): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setSaving(true);
    await session.idle();
    const { content, errors } = readForm(session.form, language, new Date());
    try {
      if (Object.keys(errors).length === 0) {
        await session.save(content, basis);
        return basis ? router.dismissTo(`/catch/${form.id}`) : router.setParams({ id: form.id });
      }
      setFailure(null);
      onInvalid();
    } catch (error) {
      reportError(error);
      setFailure(error instanceof Refused ? 'deletedMeanwhile' : 'diskFull');
    }
    busy.current = false;
    setTried(true);
    setSaving(false);
  }

  const found = readForm(form, language, new Date()).errors;
  // A time is chosen in one go, so unlike a half-typed number it can be judged at once.
  const errors = tried ? found : { caughtAt: found.caughtAt };
  const invalid = tried && Object.keys(found).length > 0;
  return { errors, problem: invalid ? t('checkFields') : failure && t(failure), saving, save };
}

/** What the angler used lately: on this device, then in their logbook. */
export function useRecentChoices(): RecentChoices {
  const logbook = useAnglerCatches(useAccountId() ?? '').data;
  const { data: onDevice = noChoices } = useQuery({
    queryKey: ['drafts', 'recent'],
    queryFn: () => readChoices(accountDrafts().shelf),
    networkMode: 'always',
    gcTime: 0,
    meta: { persist: false },
  });
  return useMemo(() => {
    const published = itemsOf(logbook).slice(0, 40).map(contentOf);
    return mergeChoices([onDevice, ...published.map(choicesOf)]);
  }, [logbook, onDevice]);
}
