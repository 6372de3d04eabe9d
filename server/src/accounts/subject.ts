import { dayMs } from '@petri/contract/berlinTime';
import { recurringJob } from '../platform/jobs';
import type { Subject } from '../platform/subject';
import { endIdleSessions } from './sessions';
import { signInRoutes } from './signInRoutes';

export const accountsSubject: Subject = {
  routes: signInRoutes,
  jobs: [recurringJob('accounts.end_idle_sessions', dayMs, endIdleSessions)],
};
