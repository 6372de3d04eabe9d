import type { Subject } from '../platform/subject';

export const weatherSubject: Subject = {};
