import type { Subject } from '../platform/subject';
import { messageById } from './reading';
import { addSampleClub } from './samples';

/** The chat has no routes: it speaks through the socket. */
export const chatSubject: Subject = {
  async photoAccess({ db }, { purpose, refId }, viewer) {
    return purpose === 'chat' && viewer !== null && (await messageById(db, viewer, refId)) !== undefined;
  },
  demo: addSampleClub,
};
