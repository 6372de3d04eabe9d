import { hourMs } from '@petri/contract/berlinTime';
import { latitude, longitude } from '@petri/contract/fields';
import { RowSkipped } from '../importing/errors';
import { byMeasure, plausible, type Measure, type PointForecast } from './series';

/** The MOSMIX element behind each measure, and the way from its unit to ours. */
const elements: Record<Measure, { name: string; convert?: (value: number) => number }> = {
  tempC: { name: 'TTT', convert: (kelvin) => kelvin - 273.15 },
  precipMm: { name: 'RR1c' },
  windMs: { name: 'FF' },
  windDeg: { name: 'DD' },
  cloudPct: { name: 'N' },
  pressureHpa: { name: 'PPPP', convert: (pascal) => pascal / 100 },
};
export const usedElements = new Set(Object.values(elements).map(({ name }) => name));

export interface MosmixProduct {
  issuer: string | null;
  issuedAt: number | null;
  times: number[];
  missingSign: string;
}

export interface MosmixStation {
  id: string;
  name: string;
  coordinates: string;
  /** The unread list of values, by element. */
  elements: Map<string, string>;
}

/** "BAD MUENSTER-EBERNBURG" becomes "Bad Muenster-Ebernburg", and a letter that the publisher lost "?". */
function readableName(name: string): string | null {
  const mended = name
    .replaceAll('ï¿½', '?')
    .replace(/\p{Cc}/gu, ' ')
    .slice(0, 80);
  return mended.replace(/(?<=[\p{L}?])\p{Lu}/gu, (letter) => letter.toLowerCase()) || null;
}

export function stationForecast(station: MosmixStation, product: MosmixProduct): PointForecast {
  const [lng = NaN, lat = NaN] = station.coordinates.split(',').map(parseFloat);
  if (!latitude.safeParse(lat).success || !longitude.safeParse(lng).success)
    throw new RowSkipped('no valid position');

  const { times, missingSign } = product;
  const cells = byMeasure((measure) => station.elements.get(elements[measure].name)?.split(/\s+/));
  for (const list of Object.values(cells)) {
    if (list && list.length !== times.length) throw new RowSkipped('not one value for each time step');
    if (list?.some((cell) => cell !== missingSign && Number.isNaN(Number(cell)))) {
      throw new RowSkipped('a value that is no number');
    }
  }

  const values = byMeasure((measure) => {
    const { convert = Number } = elements[measure];
    return (cells[measure] ?? []).map((cell) =>
      cell === missingSign ? null : plausible(measure, convert(Number(cell))),
    );
  });
  // MOSMIX stamps rain with the end of its hour, and we with the start.
  const rainByEnd = values.precipMm;
  values.precipMm = times.map((time, index) =>
    times[index + 1] === time + hourMs ? (rainByEnd[index + 1] ?? null) : null,
  );
  const { issuer: credit, issuedAt } = product;
  return { lat, lng, name: readableName(station.name), credit, issuedAt, times, values };
}
