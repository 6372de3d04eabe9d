import type { Position } from '@petri/contract/geo';
import { getMapPins, type Area, type Pin } from '@petri/contract/map';
import type { WaterType } from '@petri/contract/water';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useMapText } from '@/locales/map';
import { api } from '@/services/api';
import { currentPosition } from '@/services/location';
import { showToast } from '@/store/overlays';

export interface Viewport extends Area {
  zoom: number;
}

export interface PinFilter {
  type?: WaterType;
  species?: string;
}

const germany: Area = { south: 47.2, west: 5.8, north: 55.1, east: 15.1 };

function surroundings({ lat, lng }: Position): Area {
  return { south: lat - 0.25, west: lng - 0.4, north: lat + 0.25, east: lng + 0.4 };
}

/** Grown to a grid of 64 points, so that a small move asks for nothing and the server learns no exact position. */
function snapped(viewport: Viewport): Viewport {
  // Rounding up would cluster for a larger map, whose pins touch each other on this one.
  const zoom = Math.max(0, Math.min(22, Math.floor(viewport.zoom)));
  const step = 90 / 2 ** zoom;
  const down = (degrees: number, limit: number): number =>
    Math.max(-limit, Math.min(limit, Math.floor(degrees / step) * step));
  return {
    zoom,
    south: down(viewport.south, 90),
    west: down(viewport.west, 180),
    north: down(viewport.north + step, 90),
    east: down(viewport.east + step, 180),
  };
}

/** The last pins stay while the next ones load. */
export function usePins(viewport: Viewport | null, filter: PinFilter): UseQueryResult<Pin[]> {
  const query = viewport && { ...snapped(viewport), ...filter };
  return useQuery({
    queryKey: ['map', query],
    queryFn: async ({ signal }) => (query ? (await api(getMapPins, { query }, { signal })).pins : []),
    enabled: query !== null,
    placeholderData: keepPreviousData,
    gcTime: 300_000,
    meta: { persist: false },
  });
}

interface MapFocus {
  focus: Area;
  setFocus: (area: Area) => void;
  locate: () => Promise<void>;
}

/** What the map moves to: Germany, then the device's surroundings where location is already allowed. */
export function useMapFocus(): MapFocus {
  const [focus, setFocus] = useState(germany);
  useEffect(() => {
    void currentPosition({ ask: false }).then((position) => {
      if (position) setFocus((current) => (current === germany ? surroundings(position) : current));
    });
  }, []);

  async function locate(): Promise<void> {
    const position = await currentPosition();
    if (!position) showToast(useMapText.now('noPosition'), 'info');
    setFocus(position ? surroundings(position) : { ...germany });
  }
  return { focus, setFocus, locate };
}
