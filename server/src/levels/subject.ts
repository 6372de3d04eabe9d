import type { Subject } from '../platform/subject';

export const levelsSubject: Subject = {};
