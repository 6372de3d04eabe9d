import * as L from 'leaflet';
import { colors, typography } from '@/constants/theme';
import outlines from './outlines.json';

const toPoint = (text: string): L.LatLngTuple => text.split(',').map(Number) as L.LatLngTuple;
const toPath = (text: string): L.LatLngTuple[] => text.split(' ').map(toPoint);

/** Largest first. */
const towns = outlines.towns.map((line) => {
  const [name = '', position = ''] = line.split('|');
  return { name, position: toPoint(position) };
});
const labelRoom = { x: 96, y: 44 };
const mostLabels = 16;

function townLabel(name: string, position: L.LatLngTuple): L.Marker {
  const html = Object.assign(document.createElement('span'), {
    textContent: `• ${name}`,
    ariaHidden: 'true',
  });
  const { fontFamily, fontSize } = typography.tiny;
  Object.assign(html.style, {
    fontFamily,
    fontSize: `${fontSize}px`,
    color: colors.muted,
    whiteSpace: 'nowrap',
  });
  const icon = L.divIcon({ html, className: '', iconAnchor: [3, 9] });
  return L.marker(position, { icon, interactive: false, keyboard: false, pane: 'shadowPane' });
}

/** The largest towns in view whose names leave each other room. */
function labelTowns(map: L.Map, labels: L.LayerGroup): void {
  const view = map.getBounds();
  const taken: L.Point[] = [];
  labels.clearLayers();
  for (const { name, position } of towns) {
    if (!view.contains(position)) continue;
    const point = map.latLngToContainerPoint(position);
    if (taken.some(({ x, y }) => Math.abs(x - point.x) < labelRoom.x && Math.abs(y - point.y) < labelRoom.y))
      continue;
    labels.addLayer(townLabel(name, position));
    if (taken.push(point) === mostLabels) return;
  }
}

/** A map of land, states, large waters and towns that asks no server for anything. */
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
  const labels = L.layerGroup().addTo(map);
  return map.on('moveend', () => labelTowns(map, labels));
}
