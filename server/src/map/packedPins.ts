import type { Area, Pin } from '@petri/contract/map';
import { firstPassing } from '../platform/sortedLists';

export type PinsInArea = (area: Area) => Pin[];

/** About a metre each. */
const stepsPerDegree = 1e5;

/** Keeps pins as columns of whole numbers, which take a quarter of the memory of objects. */
export function packPins(pins: Pin[]): PinsInArea {
  const sorted = pins.toSorted((a, b) => a.lat - b.lat);
  const [lats, lngs] = [column(sorted, (pin) => pin.lat), column(sorted, (pin) => pin.lng)];
  const edges = {
    south: column(sorted, (pin) => pin.area?.south),
    west: column(sorted, (pin) => pin.area?.west),
    north: column(sorted, (pin) => pin.area?.north),
    east: column(sorted, (pin) => pin.area?.east),
  };
  const counts = Uint32Array.from(sorted, (pin) => pin.count);
  const listed = sorted.map((pin) => (pin.area ? undefined : pin.waters));

  const areaAt = (at: number): Area => ({
    south: degrees(edges.south[at]),
    west: degrees(edges.west[at]),
    north: degrees(edges.north[at]),
    east: degrees(edges.east[at]),
  });

  return ({ south, west, north, east }) => {
    const found: Pin[] = [];
    const end = firstPassing(lats, (lat) => degrees(lat) > north);
    for (let at = firstPassing(lats, (lat) => degrees(lat) >= south); at < end; at++) {
      const [lng, waters] = [degrees(lngs[at]), listed[at]];
      if (lng < west || lng > east) continue;
      found.push({
        lat: degrees(lats[at]),
        lng,
        count: counts[at] ?? 0,
        area: waters ? null : areaAt(at),
        waters: waters ?? [],
      });
    }
    return found;
  };
}

function column(pins: Pin[], degreesOf: (pin: Pin) => number | undefined): Int32Array {
  return Int32Array.from(pins, (pin) => Math.round((degreesOf(pin) ?? 0) * stepsPerDegree));
}

function degrees(steps = 0): number {
  return steps / stepsPerDegree;
}
