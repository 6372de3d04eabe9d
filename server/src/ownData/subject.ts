import { hourMs } from '@petri/contract/berlinTime';
import { downloadOwnData, ownDataFile } from '@petri/contract/ownData';
import { spend, type RateLimit } from '../platform/rateLimit';
import type { Subject } from '../platform/subject';
import { ownDataArchive } from './archive';

const downloadsPerUser: RateLimit = { name: 'own data', max: 5, windowMs: hourMs };

export const ownDataSubject: Subject = {
  routes(router, context) {
    router.handle(downloadOwnData, async ({ viewer, reply }) => {
      await spend(context, downloadsPerUser, viewer.id);
      reply
        .type(ownDataFile.type)
        .header('content-disposition', `attachment; filename="${ownDataFile.name}"`);
      return ownDataArchive(context, viewer.id);
    });
  },
};
