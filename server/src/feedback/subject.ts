import type { Subject } from '../platform/subject';

export const feedbackSubject: Subject = {};
