import { kilometresBetween, type Position } from '@petri/contract/geo';
import { listOf, objectOf, type JsonObject } from '../importing/json';

/** The lines or rings of a feature. A single position is a line of one. */
export type Lines = Position[][];

function position(lat: unknown, lng: unknown): Position {
  return { lat: Number(lat ?? NaN), lng: Number(lng ?? NaN) };
}

function coordinateLines(coordinates: unknown, depth = 0): Lines {
  const list = listOf(coordinates);
  if (list.length === 0 || depth > 3) return [];
  if (!Array.isArray(list[0])) return [[position(list[1], list[0])]];
  if (Array.isArray(list[0][0])) return list.flatMap((part) => coordinateLines(part, depth + 1));
  return [list.map(listOf).map(([lng, lat]) => position(lat, lng))];
}

function overpassLine(geometry: unknown): Position[] {
  return listOf(geometry)
    .filter((point) => point !== null)
    .map(objectOf)
    .map(({ lat, lon }) => position(lat, lon));
}

/** The shape of a GeoJSON feature, or of an Overpass element from `out geom` or `out center`. */
export function linesOf(record: JsonObject): Lines {
  const geometry = objectOf(record.geometry);
  const lines = [
    ...[geometry, ...listOf(geometry.geometries)].flatMap((it) => coordinateLines(objectOf(it).coordinates)),
    ...[record, ...listOf(record.members)].map((it) => overpassLine(objectOf(it).geometry)),
  ].filter((line) => line.length > 0);
  if (lines.length > 0) return lines;
  const point = record.type === 'node' ? record : record.center;
  return point ? [overpassLine([point])] : [];
}

export function middleOf(points: readonly Position[]): Position {
  const middle = (values: number[]): number =>
    (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
  return { lat: middle(points.map(({ lat }) => lat)), lng: middle(points.map(({ lng }) => lng)) };
}

/** The points of a line, with more in between wherever two are over `stepKm` apart. */
export function* pointsAlong(line: readonly Position[], stepKm: number): Generator<Position> {
  for (const [index, to] of line.entries()) {
    const from = line[index - 1] ?? to;
    const steps = Math.max(1, Math.ceil(kilometresBetween(from, to) / stepKm));
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      yield { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
    }
  }
}
