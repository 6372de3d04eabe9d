import type { AccountShelf } from './accountShelf';
import type { CatchContent } from './draftFormat';
import { dropForm, type KeptForm } from './keptForms';
import type { Basis } from './outbox';
import { rememberChoices } from './recentChoices';
import type { UploadQueue } from './uploadQueue';

/** Hands a form to the queue. If this throws, nothing was saved and the form is still kept. */
export async function saveForm(
  { shelf, queue }: { shelf: AccountShelf; queue: UploadQueue },
  form: KeptForm,
  content: CatchContent,
  basis: Basis | null,
): Promise<void> {
  await queue.save(basis ?? { id: form.id, revision: 0, published: null }, content);
  // The catch is safe by now, so a failure to tidy up must not look like a failed save.
  await Promise.allSettled([dropForm(shelf, form), rememberChoices(shelf, content)]);
}
