import { hourMs } from '@petri/contract/berlinTime';
import { onJob, recurringJob } from '../platform/jobs';
import type { Subject } from '../platform/subject';
import type { PhotoAccess } from './access';
import { removeFilesUnlessHeld, removeFilesJob, sweepUnattached } from './photoStore';
import { mediaRoutes } from './routes';

export function mediaSubject(accessRules: PhotoAccess[]): Subject {
  return {
    routes: (router, context) => mediaRoutes(router, context, accessRules),
    jobs: [
      onJob(removeFilesJob, removeFilesUnlessHeld),
      recurringJob('media.sweep', hourMs, sweepUnattached),
    ],
  };
}
