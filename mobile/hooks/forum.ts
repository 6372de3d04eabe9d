import {
  getThread,
  listPosts,
  listThreads,
  lockThread,
  type ForumCategory,
  type ForumPost,
  type ForumThread,
} from '@petri/contract/forum';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/queryClient';
import { usePagedQuery, type PagedQuery } from './paging';

const threadKey = (id: string): string[] => ['forum', 'thread', id];

export function refreshForum(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['forum'] });
}

export function useThreads(category: ForumCategory): PagedQuery<ForumThread> {
  return usePagedQuery(['forum', 'threads', category], (cursor, signal) =>
    api(listThreads, { query: { category, cursor } }, { signal }),
  );
}

export function useThread(id: string): UseQueryResult<ForumThread> {
  return useQuery({
    queryKey: threadKey(id),
    queryFn: ({ signal }) => api(getThread, { params: { id } }, { signal }),
  });
}

export function usePosts(id: string): PagedQuery<ForumPost> {
  return usePagedQuery(['forum', 'posts', id], (cursor, signal) => {
    // The title and the lock are refreshed and retried along with the posts.
    if (!cursor) void queryClient.refetchQueries({ queryKey: threadKey(id) }, { cancelRefetch: false });
    return api(listPosts, { params: { id }, query: { cursor, limit: 50 } }, { signal });
  });
}

export function useThreadLock(id: string): UseMutationResult<undefined, Error, boolean> {
  return useMutation({
    mutationFn: (locked: boolean) => api(lockThread, { params: { id }, body: { locked } }),
    onSuccess: refreshForum,
  });
}
