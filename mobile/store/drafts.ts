import { create } from 'zustand';
import type { QueueState } from '@/services/drafts/uploadQueue';

/** The signed-in account's queue, as screens show it. */
export const useDrafts = create<QueueState & { loaded: boolean }>(() => ({
  drafts: [],
  unreadable: 0,
  loaded: false,
}));

/** How many new catches have not reached the server. Edits and deletions do not count. */
export function useWaitingCount(): number {
  return useDrafts(
    ({ drafts }) => drafts.filter((draft) => draft.action === 'publish' && !draft.published).length,
  );
}
