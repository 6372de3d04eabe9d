export const berlinZone = 'Europe/Berlin';

export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

export interface BerlinClock {
  /** The calendar day as YYYY-MM-DD. */
  day: string;
  year: number;
  /** 1 to 12. */
  month: number;
  hour: number;
  minute: number;
}

let hourFormat: Intl.DateTimeFormat | undefined;
const offsetByHour = new Map<number, number>();

// Intl takes microseconds a call and importers ask for each row; the offset only changes on the hour.
function offsetMs(instant: number): number {
  const hour = Math.floor(instant / hourMs);
  let offset = offsetByHour.get(hour);
  if (offset === undefined) {
    hourFormat ??= new Intl.DateTimeFormat('en-GB', {
      timeZone: berlinZone,
      hour: '2-digit',
      hourCycle: 'h23',
    });
    const start = new Date(hour * hourMs);
    offset = ((parseInt(hourFormat.format(start), 10) - start.getUTCHours() + 24) % 24) * hourMs;
    if (offsetByHour.size > 50_000) offsetByHour.clear();
    offsetByHour.set(hour, offset);
  }
  return offset;
}

/** What clock and calendar show in Germany at an instant, whatever the zone of this device. */
export function berlinClock(instant: Date): BerlinClock {
  const wall = new Date(instant.getTime() + offsetMs(instant.getTime()));
  return {
    day: wall.toISOString().slice(0, 10),
    year: wall.getUTCFullYear(),
    month: wall.getUTCMonth() + 1,
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  };
}

/** The instant of a German wall-clock time. Of the hour that autumn repeats, this is the second. */
export function berlinInstant(day: string, hour = 0, minute = 0): Date {
  const wall = Date.parse(day) + hour * hourMs + minute * minuteMs;
  return new Date(wall - offsetMs(wall - offsetMs(wall)));
}
