import type { Subject } from '../platform/subject';

export const forumSubject: Subject = {};
