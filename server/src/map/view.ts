import type { Area, Pin } from '@petri/contract/map';
import { waterTypes, type WaterType } from '@petri/contract/water';
import { inArea } from '../catalogue/heldWaters';
import { pinsAt, type MapWater } from './clustering';
import { packPins, type PinsInArea } from './packedPins';

interface View extends Area {
  zoom: number;
  type?: WaterType;
}

const most = { pins: 200, bytes: 45_000, cellsOfView: 4000, cellsOfOverview: 60_000 };
/** They go with their list when it is read again. */
const overviews = new WeakMap<MapWater[], Map<string, PinsInArea | null>>();

const ofType = (waters: MapWater[], type?: WaterType): MapWater[] =>
  type ? waters.filter((water) => water.type === type) : waters;

/** Where a phone's screen shows this many waters, clustering the whole country once is worth the memory. */
function isCrowded(waters: MapWater[], zoom: number, type?: WaterType): boolean {
  const shareOfCountry = 5000 / 4 ** zoom;
  return (waters.length * shareOfCountry) / (type ? waterTypes.length : 1) > most.pins;
}

function overview(waters: MapWater[], zoom: number, type?: WaterType): PinsInArea | null {
  const kept = overviews.get(waters) ?? new Map<string, PinsInArea | null>();
  overviews.set(waters, kept);
  const key = `${zoom} ${type}`;
  if (!kept.has(key)) {
    const pins = pinsAt(ofType(waters, type), zoom, most.cellsOfOverview);
    kept.set(key, pins && packPins(pins));
  }
  return kept.get(key) ?? null;
}

/** Takes waters from south to north. A crowded view is clustered as if from farther away, until its answer is small. */
export function pinsInView(waters: MapWater[], { zoom, type, ...area }: View): Pin[] {
  for (let level = zoom; level >= 0; level--) {
    const kept = isCrowded(waters, level, type) ? overview(waters, level, type) : undefined;
    const pins = kept ? kept(area) : pinsAt(ofType(inArea(waters, area), type), level, most.cellsOfView);
    if (pins && pins.length <= most.pins && Buffer.byteLength(JSON.stringify(pins)) <= most.bytes)
      return pins;
  }
  throw new Error('The waters fit into no map answer.');
}
