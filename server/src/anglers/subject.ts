import type { Subject } from '../platform/subject';

export const anglersSubject: Subject = {};
