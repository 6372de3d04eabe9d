import type { Subject } from '../platform/subject';

export const statisticsSubject: Subject = {};
