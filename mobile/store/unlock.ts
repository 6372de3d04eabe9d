import { create } from 'zustand';

/** `unseen` holds from the third catch until Statistics has greeted it. */
export const useUnlock = create<{ unseen: boolean }>(() => ({ unseen: false }));
