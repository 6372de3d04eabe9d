import type { Pin } from '@petri/contract/map';
import * as L from 'leaflet';
import { colors, typography } from '@/constants/theme';
import { towns } from './baseMap';
import { freePlace, type Box } from './labelPlaces';

const font = `${typography.tiny.fontSize}px ${typography.tiny.fontFamily}`;
const ruler = document.createElement('canvas').getContext('2d');
const pinSize = 32;
const townRoom = { x: 80, y: 40 };
const mostTowns = 16;
/** Farther out, the names of single waters would crowd out the towns. */
const waterNamesFromZoom = 7;

function sizeOf(text: string): Pick<Box, 'width' | 'height'> {
  if (ruler) ruler.font = font;
  return { width: (ruler?.measureText(text).width ?? 0) + 2, height: typography.tiny.lineHeight };
}

function drawLabel(map: L.Map, text: string, { x, y, width, height }: Box, color: string): L.Marker {
  const html = Object.assign(document.createElement('div'), { textContent: text, ariaHidden: 'true' });
  Object.assign(html.style, {
    font,
    color,
    textAlign: 'center',
    whiteSpace: 'nowrap',
    textShadow: `0 0 3px ${colors.page}`,
  });
  const icon = L.divIcon({ html, className: 'map-label', iconSize: [width, height] });
  return L.marker(map.containerPointToLatLng([x, y]), {
    icon,
    interactive: false,
    keyboard: false,
    pane: 'shadowPane',
  });
}

/** Names single waters, then the largest towns in view, wherever pins and controls leave room. */
export function drawLabels(map: L.Map, pins: Pin[], layer: L.LayerGroup): void {
  const { x: width, y: height } = map.getSize();
  const bounds = map.getBounds();
  const controls = { x: width - 34, y: height - 98, width: 52, height: 156 };
  const credit = { x: 120, y: height - 10, width: 240, height: 20 };
  const taken: Box[] = [
    controls,
    credit,
    ...pins.map((pin) => ({ ...map.latLngToContainerPoint(pin), width: pinSize, height: pinSize })),
  ];
  function label(text: string, point: L.Point, color: string): boolean {
    const place = freePlace({ ...point, ...sizeOf(text) }, { width, height }, taken);
    if (!place) return false;
    taken.push(place);
    layer.addLayer(drawLabel(map, text, place, color));
    return true;
  }

  layer.clearLayers();
  for (const pin of map.getZoom() >= waterNamesFromZoom ? pins : []) {
    const [water] = pin.waters;
    if (water && pin.count === 1 && bounds.contains(pin))
      label(water.name, map.latLngToContainerPoint(pin), colors.text);
  }
  const named: L.Point[] = [];
  for (const { name, position } of towns) {
    if (!bounds.contains(position)) continue;
    const point = map.latLngToContainerPoint(position);
    const crowded = named.some(
      ({ x, y }) => Math.abs(x - point.x) < townRoom.x && Math.abs(y - point.y) < townRoom.y,
    );
    if (crowded || !label(name, point, colors.muted)) continue;
    layer.addLayer(
      L.circleMarker(position, {
        radius: 2,
        stroke: false,
        fillColor: colors.muted,
        fillOpacity: 1,
        interactive: false,
      }),
    );
    if (named.push(point) === mostTowns) return;
  }
}
