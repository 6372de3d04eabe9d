import type { Area, Pin } from '@petri/contract/map';
import type { WaterType } from '@petri/contract/water';
import { inArea } from '../catalogue/heldWaters';
import { pinsAt, type MapWater } from './clustering';

interface View extends Area {
  zoom: number;
  type?: WaterType;
}

const most = { pins: 200, bytes: 45_000 };
/** Up to here a screen shows so much of the country that clustering all of it once pays. */
const lastOverviewZoom = 7;
/** They go with their list when it is read again. */
const overviews = new WeakMap<MapWater[], Map<string, Pin[] | null>>();

const ofType = (waters: MapWater[], type?: WaterType): MapWater[] =>
  type ? waters.filter((water) => water.type === type) : waters;

function overview(waters: MapWater[], zoom: number, type?: WaterType): Pin[] | null {
  const kept = overviews.get(waters) ?? new Map<string, Pin[] | null>();
  overviews.set(waters, kept);
  const key = `${zoom} ${type}`;
  if (!kept.has(key))
    kept.set(key, pinsAt(ofType(waters, type), zoom)?.sort((a, b) => a.lat - b.lat) ?? null);
  return kept.get(key) ?? null;
}

/** Takes waters from south to north. A crowded view is clustered as if from farther away, until its answer is small. */
export function pinsInView(waters: MapWater[], { zoom, type, ...area }: View): Pin[] {
  for (let level = zoom; level >= 0; level--) {
    const all = level <= lastOverviewZoom ? overview(waters, level, type) : undefined;
    const pins = all ? inArea(all, area) : pinsAt(ofType(inArea(waters, area), type), level);
    if (pins && pins.length <= most.pins && Buffer.byteLength(JSON.stringify(pins)) <= most.bytes)
      return pins;
  }
  throw new Error('The waters fit into no map answer.');
}
