import type { Catch } from '@petri/contract/catches';
import type { Page } from '@petri/contract/fields';
import {
  addComment,
  deleteComment,
  getFeed,
  likeCatch,
  listComments,
  unlikeCatch,
  type CatchComment,
  type LikeState,
} from '@petri/contract/social';
import { useMutation, type InfiniteData, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { catchKeys } from '@/services/drafts/catchChanges';
import { queryClient } from '@/services/queryClient';
import { usePagedQuery, type PagedQuery } from './paging';

const likeKey = ['like'];
const commentsKey = (catchId: string): string[] => ['comments', catchId];

export function useFeed(): PagedQuery<Catch> {
  return usePagedQuery(['catches', 'feed'], (cursor, signal) =>
    api(getFeed, { query: { cursor } }, { signal }),
  );
}

/** Changes a catch on its own screen and in every loaded list. */
function patchCatch(id: string, change: (item: Catch) => Partial<Catch>): void {
  const patched = (item: Catch): Catch => (item.id === id ? { ...item, ...change(item) } : item);
  queryClient.setQueryData<Catch>(catchKeys.detail(id), (item) => item && patched(item));
  queryClient.setQueriesData<InfiniteData<Page<Catch>>>({ queryKey: ['catches'] }, (list) =>
    list?.pages?.some((page) => page.items.some((item) => item.id === id))
      ? { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(patched) })) }
      : undefined,
  );
}

function showLike(id: string, likedByMe: boolean): void {
  patchCatch(id, (item) => ({
    likedByMe,
    likeCount: item.likeCount + Number(likedByMe) - Number(item.likedByMe),
  }));
}

/** Shows at once and rolls back on failure. Quick taps reach the server in their order. */
export function useLikeToggle(): UseMutationResult<LikeState, Error, Catch> {
  return useMutation({
    mutationKey: likeKey,
    scope: { id: 'like' },
    mutationFn: ({ id, likedByMe }: Catch) => api(likedByMe ? unlikeCatch : likeCatch, { params: { id } }),
    onMutate: ({ id, likedByMe }) => showLike(id, !likedByMe),
    onError(_error, { id, likedByMe }) {
      showLike(id, likedByMe);
      void queryClient.invalidateQueries({ queryKey: ['catches'] });
    },
    onSuccess(state, { id }) {
      if (queryClient.isMutating({ mutationKey: likeKey }) === 1) patchCatch(id, () => state);
    },
  });
}

export function useComments(id: string): PagedQuery<CatchComment> {
  return usePagedQuery(
    commentsKey(id),
    (cursor, signal) => api(listComments, { params: { id }, query: { cursor } }, { signal }),
    { staleTime: 0 },
  );
}

function showCommentChange(catchId: string, change: number): Promise<void> {
  patchCatch(catchId, (item) => ({ commentCount: Math.max(0, item.commentCount + change) }));
  return queryClient.invalidateQueries({ queryKey: commentsKey(catchId) });
}

export async function sendComment(catchId: string, body: { id?: string; text: string }): Promise<void> {
  await api(addComment, { params: { id: catchId }, body });
  await showCommentChange(catchId, 1);
}

export function useCommentRemoval(): UseMutationResult<undefined, Error, CatchComment> {
  return useMutation({
    mutationFn: ({ id }: CatchComment) => api(deleteComment, { params: { id } }),
    onSuccess: (_nothing, { catchId, status }) => showCommentChange(catchId, status === 'visible' ? -1 : 0),
  });
}
