import { berlinInstant } from '@petri/contract/berlinTime';
import type { Position } from '@petri/contract/geo';

/** When and where a photo was taken, as far as it says. */
export interface Capture {
  takenAt: string | null;
  position: Position | null;
}

type ExifTags = Partial<Record<string, unknown>>;

function takenAt({ DateTimeOriginal: time, OffsetTimeOriginal: offset }: ExifTags): string | null {
  const parts = /^(\d{4}):(\d\d):(\d\d) (\d\d):(\d\d)/.exec(String(time));
  if (!parts) return null;
  const [, year, month, day, hour, minute] = parts;
  const date = `${year}-${month}-${day}`;
  const zone = /^[+-]\d\d:\d\d$/.test(String(offset)) ? String(offset) : null;
  // A camera whose clock was never set writes zeros.
  const instant = Date.parse(`${date}T${hour}:${minute}:00${zone ?? 'Z'}`);
  if (Number.isNaN(instant)) return null;
  return (zone ? new Date(instant) : berlinInstant(date, Number(hour), Number(minute))).toISOString();
}

/** iOS gives degrees without a sign and Android with one; both name the hemisphere. */
function degrees(value: unknown, hemisphere: unknown, limit: number): number | null {
  if (typeof value !== 'number' || !(Math.abs(value) <= limit)) return null;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(value) : value;
}

export function captureOf(tags: ExifTags): Capture {
  const lat = degrees(tags.GPSLatitude, tags.GPSLatitudeRef, 90);
  const lng = degrees(tags.GPSLongitude, tags.GPSLongitudeRef, 180);
  // Android writes zeros over a position that it withholds.
  const known = lat !== null && lng !== null && (lat !== 0 || lng !== 0);
  return { takenAt: takenAt(tags), position: known ? { lat, lng } : null };
}
