import { dayMs } from '@petri/contract/berlinTime';

export const inDays = (days: number): string => new Date(Date.now() + days * dayMs).toISOString();
