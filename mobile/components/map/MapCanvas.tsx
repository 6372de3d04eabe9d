import type { Area, Pin } from '@petri/contract/map';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';
import { sizes } from '@/constants/theme';
import { isSelected, pinKey, type CanvasProps } from './canvasProps';
import { PinFace, usePinLabel } from './PinFace';

/** Room for the pins at an area's edge. */
const margin = 1.2;
const centre = { x: 0.5, y: 0.5 };

function toRegion({ south, west, north, east }: Area): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: (north - south) * margin,
    longitudeDelta: (east - west) * margin,
  };
}

function PinMarker(props: { pin: Pin; selected: boolean; onPress: () => void }): ReactElement {
  const { pin, selected, onPress } = props;
  return (
    <Marker
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={centre}
      accessibilityRole="button"
      accessibilityLabel={usePinLabel(pin)}
      stopPropagation
      onPress={onPress}
    >
      <PinFace pin={pin} selected={selected} />
    </Marker>
  );
}

export function MapCanvas({ focus, pins, selectedId, onMove, onPin, onBlank }: CanvasProps): ReactElement {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const width = Math.min(useWindowDimensions().width, sizes.column);
  useEffect(() => {
    if (ready) map.current?.animateToRegion(toRegion(focus));
  }, [ready, focus]);

  function report({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    onMove({
      south: latitude - latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
      zoom: Math.log2((360 * width) / (256 * longitudeDelta)),
    });
  }

  return (
    <MapView
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(focus)}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        // Not every platform reports the first region as a change.
        report(toRegion(focus));
        setReady(true);
      }}
      onRegionChangeComplete={report}
      onPress={onBlank}
    >
      {pins.map((pin) => (
        <PinMarker
          key={pinKey(pin)}
          pin={pin}
          selected={isSelected(pin, selectedId)}
          onPress={() => onPin(pin)}
        />
      ))}
    </MapView>
  );
}
