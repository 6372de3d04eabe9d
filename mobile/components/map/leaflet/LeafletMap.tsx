import 'leaflet/dist/leaflet.css';
import { mdiMinus, mdiPlus } from '@mdi/js';
import * as L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, sizes, space } from '@/constants/theme';
import { useMapText } from '@/locales/map';
import { isSelected, pinKey, type CanvasProps } from '../canvasProps';
import { createBaseMap } from './baseMap';
import { drawLabels } from './labels';
import { PinMarker } from './PinMarker';

const credit = 'Natural Earth · GeoNames, CC BY 4.0';
const surface = { position: 'absolute', inset: 0, zIndex: 0, background: colors.page } as const;

export default function LeafletMap({
  focus,
  pins,
  selectedId,
  onMove,
  onPin,
  onBlank,
}: CanvasProps): ReactElement {
  const t = useMapText();
  const element = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map | null>(null);

  const blank = useEffectEvent(onBlank);
  const report = useEffectEvent((moved: L.Map) => {
    const view = moved.getBounds();
    const [south, west, north, east] = [view.getSouth(), view.getWest(), view.getNorth(), view.getEast()];
    onMove({ south, west, north, east, zoom: moved.getZoom() });
  });

  useEffect(() => {
    const container = element.current;
    if (!container) return;
    const created = createBaseMap(container);
    created.on('moveend', () => report(created)).on('click', () => blank());
    // Behind another screen the map has no size, and must keep its view.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      created.invalidateSize();
      setMap(created);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    const area = L.latLngBounds([focus.south, focus.west], [focus.north, focus.east]);
    map?.fitBounds(area, { padding: [sizes.touch / 2, sizes.touch / 2], animate: false });
  }, [map, focus]);

  useEffect(() => {
    if (!map) return;
    const layer = L.layerGroup().addTo(map);
    const draw = (): void => drawLabels(map, pins, layer);
    draw();
    map.on('moveend', draw);
    return () => {
      map.off('moveend', draw);
      layer.remove();
    };
  }, [map, pins]);

  return (
    <>
      <div ref={element} role="region" aria-label={t('map')} style={surface} />
      {map &&
        pins.map((pin) => (
          <PinMarker
            key={pinKey(pin)}
            map={map}
            pin={pin}
            selected={isSelected(pin, selectedId)}
            onPress={() => onPin(pin)}
          />
        ))}
      <View style={styles.zoom}>
        <IconButton icon={mdiPlus} label={t('zoomIn')} variant="panel" onPress={() => map?.zoomIn()} />
        <IconButton icon={mdiMinus} label={t('zoomOut')} variant="panel" onPress={() => map?.zoomOut()} />
      </View>
      <Text variant="tiny" color="muted" style={styles.credit}>
        {credit}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  zoom: {
    position: 'absolute',
    right: space.between,
    bottom: space.lg + space.sm + sizes.touch,
    gap: space.sm,
  },
  credit: { position: 'absolute', left: space.sm, bottom: space.xs, pointerEvents: 'none' },
});
