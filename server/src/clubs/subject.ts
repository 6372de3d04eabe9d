import type { Subject } from '../platform/subject';

export const clubsSubject: Subject = {};
