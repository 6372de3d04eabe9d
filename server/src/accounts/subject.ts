import { dayMs } from '@petri/contract/berlinTime';
import { recurringJob } from '../platform/jobs';
import type { Subject } from '../platform/subject';
import { accountRoutes } from './accountRoutes';
import { endIdleSessions } from './sessions';
import { signInRoutes } from './signInRoutes';

export const accountsSubject: Subject = {
  routes(router, context) {
    signInRoutes(router, context);
    accountRoutes(router, context);
  },
  jobs: [recurringJob('accounts.end_idle_sessions', dayMs, endIdleSessions)],
};
