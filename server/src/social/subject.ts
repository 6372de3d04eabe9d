import type { Subject } from '../platform/subject';

export const socialSubject: Subject = {};
