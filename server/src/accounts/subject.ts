import { dayMs, hourMs } from '@petri/contract/berlinTime';
import { lte } from 'drizzle-orm';
import { recurringJob } from '../platform/jobs';
import type { Subject } from '../platform/subject';
import { accountRoutes } from './accountRoutes';
import { federatedRoutes } from './federated/routes';
import { resetCommand } from './reset/links';
import { resetMailJob } from './reset/mail';
import { resetRoutes } from './reset/routes';
import { endIdleSessions } from './sessions';
import { signInRoutes } from './signInRoutes';
import { federatedAttempts, passwordResets } from './tables';

export const accountsSubject: Subject = {
  routes(router, context) {
    signInRoutes(router, context);
    federatedRoutes(router, context);
    resetRoutes(router, context);
    accountRoutes(router, context);
  },
  jobs: [
    recurringJob('accounts.end_idle_sessions', dayMs, endIdleSessions),
    recurringJob('accounts.drop_expired', hourMs, async ({ db, now }) => {
      for (const table of [federatedAttempts, passwordResets]) {
        await db.delete(table).where(lte(table.expiresAt, now()));
      }
    }),
    resetMailJob,
  ],
  commands: [resetCommand],
};
