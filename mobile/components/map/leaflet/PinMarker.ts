import type { Pin } from '@petri/contract/map';
import { mdiFish } from '@mdi/js';
import * as L from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import { colors, radius, sizes, space, typography } from '@/constants/theme';
import { usePinLabel } from '../PinFace';

const fish = `<svg viewBox="0 0 24 24" width="16" height="16" fill="currentColor"><path d="${mdiFish}"/></svg>`;

/** `PinFace` as an element, since Leaflet owns what stands on its map. */
function drawFace(count: number, selected: boolean): HTMLElement {
  const cluster = count > 1;
  const face = document.createElement('div');
  face.innerHTML = cluster ? String(count) : fish;
  const [ground, edge] = cluster ? [colors.panel, colors.primary] : [colors.primary, colors.page];
  Object.assign(face.style, {
    position: 'absolute',
    left: '50%',
    top: '50%',
    transform: 'translate(-50%, -50%)',
    display: 'grid',
    placeItems: 'center',
    boxSizing: 'border-box',
    minWidth: '30px',
    height: '30px',
    padding: `0 ${space.xs}px`,
    border: `2px solid ${selected ? colors.text : edge}`,
    borderRadius: `${radius.round}px`,
    background: selected ? colors.amber : ground,
    color: cluster && !selected ? colors.text : colors.onPrimary,
    font: `${typography.badge.fontSize}px ${typography.badge.fontFamily}`,
  });
  return face;
}

interface Props {
  map: L.Map;
  pin: Pin;
  selected: boolean;
  onPress: () => void;
}

export function PinMarker({ map, pin, selected, onPress }: Props): null {
  const { lat, lng, count } = pin;
  const title = usePinLabel(pin);
  const press = useEffectEvent(onPress);
  useEffect(() => {
    const iconSize = L.point(sizes.touch, sizes.touch);
    const icon = L.divIcon({ html: drawFace(count, selected), className: '', iconSize });
    const marker = L.marker([lat, lng], { icon, title, autoPanOnFocus: false })
      .on('click', () => press())
      .on('keypress', ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press())
      .addTo(map);
    marker.getElement()?.setAttribute('aria-label', title);
    return () => void marker.remove();
  }, [map, lat, lng, count, title, selected]);
  return null;
}
