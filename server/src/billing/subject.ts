import type { Subject } from '../platform/subject';

export const billingSubject: Subject = {};
