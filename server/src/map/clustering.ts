import type { Position } from '@petri/contract/geo';
import type { Area, Pin, PinnedWater } from '@petri/contract/map';
import Supercluster from 'supercluster';

export type MapWater = PinnedWater & Position;

const worldPoints = 256;
/** Pins keep about this many screen points apart. */
const pinSpacing = 48;
const mostWatersOfPin = 20;
/** About 200 m. Waters this close share one card, since zooming might never part them. */
const oneSpotDegrees = 0.002;

const rounded = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

/** A quick first pass into squares half a pin wide, so that the clustering sees few points. */
function intoCells(waters: MapWater[], zoom: number, mostCells: number): MapWater[][] | null {
  const cellsPerDegree = (2 * worldPoints * 2 ** zoom) / (360 * pinSpacing);
  const columns = Math.ceil(360 * cellsPerDegree) + 1;
  const cells = new Map<number, MapWater[]>();
  for (const water of waters) {
    const key = Math.floor(water.lat * cellsPerDegree) * columns + Math.floor(water.lng * cellsPerDegree);
    const cell = cells.get(key);
    if (cell) cell.push(water);
    else if (cells.set(key, [water]).size > mostCells) return null;
  }
  return [...cells.values()];
}

function centreOf(waters: MapWater[]): [lng: number, lat: number] {
  const mean = (part: keyof Position): number =>
    waters.reduce((sum, water) => sum + water[part], 0) / waters.length;
  return [mean('lng'), mean('lat')];
}

function areaOf(waters: MapWater[]): Area {
  let [south, west, north, east] = [90, 180, -90, -180];
  for (const { lat, lng } of waters) {
    south = Math.min(south, lat);
    west = Math.min(west, lng);
    north = Math.max(north, lat);
    east = Math.max(east, lng);
  }
  return { south, west, north, east };
}

function toPin(waters: MapWater[], [lng = 0, lat = 0]: number[]): Pin {
  const area = areaOf(waters);
  const oneSpot = Math.max(area.north - area.south, area.east - area.west) < oneSpotDegrees;
  const listed = oneSpot ? waters.slice(0, mostWatersOfPin) : [];
  return {
    lat: rounded(lat),
    lng: rounded(lng),
    count: waters.length,
    area: oneSpot ? null : area,
    waters: listed.map(({ id, name, type, region }) => ({ id, name, type, region })),
  };
}

/** Each water counts in exactly one pin. Null where they spread over more than `mostCells` squares. */
export function pinsAt(waters: MapWater[], zoom: number, mostCells: number): Pin[] | null {
  const cells = intoCells(waters, zoom, mostCells);
  if (!cells) return null;
  const index = new Supercluster<{ cell: MapWater[] }>({
    radius: pinSpacing,
    extent: worldPoints,
    minZoom: zoom,
    maxZoom: zoom,
  }).load(
    cells.map((cell) => ({
      type: 'Feature',
      properties: { cell },
      geometry: { type: 'Point', coordinates: centreOf(cell) },
    })),
  );
  const clusters = index.getClusters([-180, -90, 180, 90], zoom);
  return clusters.map(({ properties, geometry }) => {
    const members =
      'cluster_id' in properties
        ? ([] as MapWater[]).concat(
            ...index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.cell),
          )
        : properties.cell;
    return toPin(members, geometry.coordinates);
  });
}
