import * as L from 'leaflet';
import { colors } from '@/constants/theme';
import outlines from './outlines.json';

const toPoint = (text: string): L.LatLngTuple => text.split(',').map(Number) as L.LatLngTuple;
const toPath = (text: string): L.LatLngTuple[] => text.split(' ').map(toPoint);

/** Largest first. */
export const towns = outlines.towns.map((line) => {
  const [name = '', position = ''] = line.split('|');
  return { name, position: toPoint(position) };
});

/** A map of land, states and large waters that asks no server for anything. */
export function createBaseMap(element: HTMLElement): L.Map {
  const map = L.map(element, {
    zoomControl: false,
    attributionControl: false,
    // A running zoom would swallow the next move, and outlive a closed map.
    zoomAnimation: false,
    minZoom: 5,
    maxZoom: 16,
    zoomSnap: 0.25,
    maxBounds: L.latLngBounds([42, 0], [59, 21]),
  });
  const fill = (paths: string[], fillColor: string, color: string): void => {
    for (const path of paths)
      L.polygon(toPath(path), {
        fillColor,
        color,
        fillOpacity: 1,
        weight: 1,
        opacity: 0.35,
        interactive: false,
      }).addTo(map);
  };
  fill(outlines.countries, colors.panel, colors.muted);
  fill(outlines.states, colors.raised, colors.muted);
  fill(outlines.lakes, colors.page, colors.blue);
  L.polyline(outlines.rivers.map(toPath), {
    color: colors.blue,
    weight: 1.5,
    opacity: 0.6,
    interactive: false,
  }).addTo(map);
  return map;
}
