import type { Subject } from '../platform/subject';

export const watersSubject: Subject = {};
