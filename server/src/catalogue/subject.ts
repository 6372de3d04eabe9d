import type { Subject } from '../platform/subject';

export const catalogueSubject: Subject = {};
