import type { Subject } from '../platform/subject';

export const moderationSubject: Subject = {};
