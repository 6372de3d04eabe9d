import type { Subject } from '../platform/subject';

export const socketSubject: Subject = {};
