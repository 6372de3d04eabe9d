export interface Position {
  lat: number;
  lng: number;
}

const earthRadiusKm = 6371;
const radians = Math.PI / 180;

/** The great-circle distance. */
export function kilometresBetween(from: Position, to: Position): number {
  const north = Math.sin(((to.lat - from.lat) * radians) / 2);
  const east = Math.sin(((to.lng - from.lng) * radians) / 2);
  const chord = north ** 2 + Math.cos(from.lat * radians) * Math.cos(to.lat * radians) * east ** 2;
  return 2 * earthRadiusKm * Math.asin(Math.min(1, Math.sqrt(chord)));
}
