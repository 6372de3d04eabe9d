import { getMapPins } from '@petri/contract/map';
import type { Subject } from '../platform/subject';
import { mapWaters } from './mapWaters';
import { pinsInView } from './view';

export const mapSubject: Subject = {
  routes(router, context) {
    router.handle(getMapPins, async ({ query }) => ({
      pins: pinsInView(await mapWaters(context, query.species), query),
    }));
  },
};
