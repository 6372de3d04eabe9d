import { berlinClock, berlinInstant, hourMs, minuteMs } from '@petri/contract/berlinTime';
import { foldText } from '@petri/contract/folding';

const monthNames = 'jan feb mar|mrz apr may|mai jun jul aug sep oct|okt nov dec|dez'
  .split(' ')
  .map((starts) => new RegExp(`^(${starts})`));

const clock =
  /(?:T|,?\s+)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?|uhr)?\s*(z|utc|gmt|mes?z|ces?t)?\s*(?:([+-])([01]\d):?([0-5]\d)?)?$/i;
const zoneHours: Record<string, number> = { z: 0, utc: 0, gmt: 0, mez: 1, cet: 1, mesz: 2, cest: 2 };

type DayParts = [year: string, month: string, day: string];

/** The orders in which the three parts of a date can be meant. Points are German, so day first. */
function dayOrders(text: string): DayParts[] {
  const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1);
  const [first, second, third, ...rest] = compact ?? text.split(/[\s.,/-]+/);
  if (!first || !second || !third || rest.length > 0) return [];
  if (/^\d{4}$/.test(first)) return [[first, second, third]];
  if (/^\D/.test(first)) return [[third, first, second]];
  if (/^\D/.test(second) || text.includes('.')) return [[third, second, first]];
  return [
    [third, second, first],
    [third, first, second],
  ];
}

function calendarDay([year, month, day]: DayParts): string | undefined {
  const century = year.length !== 2 ? '' : year < '70' ? '20' : '19';
  const number = /^\d+$/.test(month) ? month : monthNames.findIndex((name) => name.test(foldText(month))) + 1;
  const iso = `${century}${year}-${String(number).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const midnight = /^(18|19|20)\d\d-\d\d-\d\d$/.test(iso) ? Date.parse(iso) : NaN;
  // Date.parse rolls 30 February over into March.
  return new Date(midnight).getUTCDate() === Number(day) ? iso : undefined;
}

/** None for the hour that spring leaves out, two for the one that autumn repeats. */
function berlinInstants(day: string, hour: number, minute: number): number[] {
  const latest = berlinInstant(day, hour, minute).getTime();
  if (hour !== 2) return [latest];
  return [latest - hourMs, latest].filter((instant) => berlinClock(new Date(instant)).hour === hour);
}

export type TimeReading = Date | 'unreadable' | 'ambiguous day' | 'clock change';

/** Reads a date with an optional time of day and zone. Without a zone it is German time. */
export function readTime(text: string): TimeReading {
  if (text.length > 60) return 'unreadable';
  const match = clock.exec(text);
  const [, hours = '0', minutes = '0', seconds = '0', half, zone, sign, offsetHours, offsetMinutes] =
    match ?? [];
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const minute = Number(minutes);
  if (Number(hours) * 60 + minute > 24 * 60 || minute > 59 || Number(seconds) > 59) return 'unreadable';

  const [day, otherDay] = dayOrders(text.slice(0, match?.index)).flatMap((parts) => calendarDay(parts) ?? []);
  if (!day) return 'unreadable';
  if (otherDay && otherDay !== day) return 'ambiguous day';

  const offset = sign
    ? Number(`${sign}1`) * (Number(offsetHours) * hourMs + Number(offsetMinutes ?? 0) * minuteMs)
    : zone && (zoneHours[zone.toLowerCase()] ?? 0) * hourMs;
  const [instant, otherInstant] =
    typeof offset === 'number'
      ? [Date.parse(day) + hour * hourMs + minute * minuteMs - offset]
      : berlinInstants(day, hour, minute);
  if (instant === undefined || otherInstant !== undefined) return 'clock change';
  return new Date(instant + Number(seconds) * 1000);
}
