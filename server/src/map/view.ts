import type { Area, Pin } from '@petri/contract/map';
import { waterTypes, type WaterType } from '@petri/contract/water';
import { inArea } from '../catalogue/heldWaters';
import { pinsAt, type MapWater } from './clustering';
import { packPins, type PinsInArea } from './packedPins';
import type { Selection } from './selection';

interface View extends Area {
  zoom: number;
  type?: WaterType;
}

const most = { pins: 200, bytes: 45_000, cellsOfView: 4000, cellsOfOverview: 60_000 };
/** They go with their selection when it is read again. */
const overviews = new WeakMap<Selection, Map<string, PinsInArea | null>>();

function shownOf({ marks }: Selection, type?: WaterType): (water: MapWater, at: number) => boolean {
  return (water, at) => marks[at] === 1 && (!type || water.type === type);
}

/** Where a phone's screen shows this many waters, clustering the whole country once is worth the memory. */
function isCrowded({ count }: Selection, zoom: number, type?: WaterType): boolean {
  const shareOfCountry = 5000 / 4 ** zoom;
  return (count * shareOfCountry) / (type ? waterTypes.length : 1) > most.pins;
}

function overview(selection: Selection, zoom: number, type?: WaterType): PinsInArea | null {
  const kept = overviews.get(selection) ?? new Map<string, PinsInArea | null>();
  overviews.set(selection, kept);
  const key = `${zoom} ${type}`;
  if (!kept.has(key)) {
    const pins = pinsAt(selection.waters.filter(shownOf(selection, type)), zoom, most.cellsOfOverview);
    kept.set(key, pins && packPins(pins));
  }
  return kept.get(key) ?? null;
}

/** A crowded view is clustered as if from farther away, until its answer is small. */
export function pinsInView(selection: Selection, { zoom, type, ...area }: View): Pin[] {
  for (let level = zoom; level >= 0; level--) {
    const kept = isCrowded(selection, level, type) ? overview(selection, level, type) : undefined;
    const pins = kept
      ? kept(area)
      : pinsAt(inArea(selection.waters, area, shownOf(selection, type)), level, most.cellsOfView);
    if (pins && pins.length <= most.pins && Buffer.byteLength(JSON.stringify(pins)) <= most.bytes)
      return pins;
  }
  throw new Error('The waters fit into no map answer.');
}
