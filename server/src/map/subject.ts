import { getMapPins } from '@petri/contract/map';
import type { Subject } from '../platform/subject';
import { clusterWaters } from './clustering';
import { mapWaters } from './mapWaters';

export const mapSubject: Subject = {
  routes(router, context) {
    router.handle(getMapPins, async ({ query: { south, west, north, east, zoom, type, species } }) => {
      const inView = (await mapWaters(context, species)).filter(
        (water) =>
          water.lat >= south &&
          water.lat <= north &&
          water.lng >= west &&
          water.lng <= east &&
          (!type || water.type === type),
      );
      return { pins: clusterWaters(inView, zoom) };
    });
  },
};
