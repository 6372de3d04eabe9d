import { berlinClock, berlinInstant } from '@petri/contract/berlinTime';
import type { Position } from '@petri/contract/geo';
import type { SunTimes } from '@petri/contract/weather';
import { getTimes } from 'suncalc';

/** Sun and civil twilight times for each German calendar day that the instants touch. */
export function sunTimesFor(water: Position & { id: string }, instants: readonly number[]): SunTimes[] {
  const days = new Set(instants.map((instant) => berlinClock(new Date(instant)).day));
  return [...days].map((date) => {
    // Asked at noon: shortly after midnight the nearest solar day is still yesterday's.
    const { dawn, sunrise, sunset, dusk } = getTimes(berlinInstant(date, 12), water.lat, water.lng);
    return {
      waterId: water.id,
      date,
      civilDawn: dawn?.toISOString() ?? null,
      sunrise: sunrise?.toISOString() ?? null,
      sunset: sunset?.toISOString() ?? null,
      civilDusk: dusk?.toISOString() ?? null,
    };
  });
}
