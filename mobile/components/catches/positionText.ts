import type { Position } from '@petri/contract/geo';

/** With points in both languages, which is the form that map apps take. */
export function positionText({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
