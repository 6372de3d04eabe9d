import type { Catch } from '@petri/contract/catches';
import type { Page } from '@petri/contract/fields';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../queryClient';
import type { CatchChange } from './ports';

export const catchKeys = {
  detail: (id: string) => ['catches', 'detail', id] as const,
  angler: (id: string) => ['catches', 'angler', id] as const,
};

/** Marks everything that counts or lists catches as out of date. */
export function refreshCatchData(): void {
  for (const subject of ['catches', 'statistics', 'me']) {
    void queryClient.invalidateQueries({ queryKey: [subject] });
  }
}

/** Puts a change into the logbook at once, so that it survives a signal that ends right after the answer. */
export function announceChange(accountId: string, change: CatchChange): void {
  const id = change.type === 'published' ? change.item.id : change.id;
  const added = change.type === 'published' ? [change.item] : [];
  queryClient.setQueryData<InfiniteData<Page<Catch>>>(catchKeys.angler(accountId), (list) => {
    const { pages, pageParams } = list ?? { pages: [{ items: [], nextCursor: null }], pageParams: [null] };
    const changed = pages.map((page, index) => ({
      ...page,
      items: [...(index === 0 ? added : []), ...page.items.filter((item) => item.id !== id)],
    }));
    return { pages: changed, pageParams };
  });
  if (change.type === 'published') queryClient.setQueryData(catchKeys.detail(id), change.item);
  else queryClient.removeQueries({ queryKey: catchKeys.detail(id) });
  refreshCatchData();
}
