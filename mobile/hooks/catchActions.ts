import { router } from 'expo-router';
import { useCatchText } from '@/locales/catches';
import { useCommonText } from '@/locales/common';
import { errorText } from '@/services/api';
import { reportError } from '@/services/crashReports';
import { accountDrafts } from '@/services/drafts/accountDrafts';
import type { Basis } from '@/services/drafts/outbox';
import { confirm, showToast } from '@/store/overlays';

const t = useCatchText.now;

/** Tells whether the action was stored, and the angler if it was not. */
function attempt(action: Promise<void>): Promise<boolean> {
  return action.then(
    () => true,
    (error: unknown) => {
      reportError(error);
      showToast(errorText(error), 'error');
      return false;
    },
  );
}

export function editCatch(id: string): void {
  router.push(`/catch/${id}/edit`);
}

export function retryDraft(id: string): void {
  void attempt(accountDrafts().queue.retry(id));
}

export function keepUndeletedCatch(id: string): void {
  void attempt(accountDrafts().queue.keepAfterRefusedDeletion(id));
}

/** An edit can arrive while the question is open, so any that removes photos gets the warning. */
function discardMessage({ content, published }: Basis): string {
  if (!published) return t('discardMessage');
  const count = published.photos.filter(({ key }) => !content.photos.some((kept) => kept.key === key)).length;
  return count > 0 ? t('discardLosesPhotos', { count }) : t('discardEditMessage');
}

export async function discardDraft(draft: Basis): Promise<boolean> {
  const agreed = await confirm({
    title: t(draft.published ? 'discardEditTitle' : 'discardTitle'),
    message: discardMessage(draft),
    confirmLabel: t('discard'),
    destructive: true,
  });
  return agreed && attempt(accountDrafts().queue.discard(draft));
}

export async function deleteOwnCatch(basis: Basis): Promise<boolean> {
  const agreed = await confirm({
    title: t('deleteTitle'),
    message: t('deleteMessage'),
    confirmLabel: useCommonText.now('delete'),
    destructive: true,
  });
  return agreed && attempt(accountDrafts().queue.remove(basis));
}
