import { SaxesParser } from 'saxes';
import { timeInput } from '@petri/contract/fields';
import { startOfHour } from '@petri/contract/weather';
import { FileRefused, quoted } from '../importing/errors';
import type { ImportReport } from '../importing/report';
import { stationForecast, usedElements, type MosmixProduct, type MosmixStation } from './mosmixStation';
import type { PointForecast } from './series';

/** Real files have 247 time steps, 7 levels and at most 3 kB between two tags. */
const limits = { timeSteps: 1000, depth: 32, bytesBetweenTags: 2 ** 20 } as const;

function readTime(text: string): number {
  if (!timeInput.safeParse(text).success) throw new FileRefused(`${quoted(text)} is not an ISO 8601 time.`);
  return Date.parse(text);
}

// Prefixes are the writer's choice, and resolving namespaces would double the parser's time.
const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

const newStation = (): MosmixStation => ({ id: '', name: '', coordinates: '', elements: new Map() });

/** Reads MOSMIX KML station by station, holding one at a time. Throws where the file as a whole is unusable. */
export async function* readMosmix(
  bytes: AsyncIterable<Buffer>,
  report: ImportReport,
): AsyncGenerator<PointForecast> {
  const product: MosmixProduct = { issuer: null, issuedAt: null, times: [], missingSign: '-' };
  const finished: PointForecast[] = [];
  let station = newStation();
  let element = '';
  let text = '';
  let depth = 0;
  let bytesSinceTag = 0;

  const onClose = new Map<string, (content: string) => unknown>(
    Object.entries({
      Issuer: (issuer: string) => (product.issuer = issuer.slice(0, 80) || null),
      IssueTime: (time: string) => (product.issuedAt = time ? readTime(time) : null),
      DefaultUndefSign: (sign: string) => (product.missingSign = sign),
      TimeStep: (step: string) => {
        const time = readTime(step);
        if (time !== startOfHour(time)) throw new FileRefused(`The time step ${step} is not on the hour.`);
        if (product.times.push(time) > limits.timeSteps)
          throw new FileRefused(`More than ${limits.timeSteps} time steps.`);
      },
      name: (id: string) => (station.id = id),
      description: (name: string) => (station.name = name),
      coordinates: (coordinates: string) => (station.coordinates = coordinates),
      value: (values: string) => usedElements.has(element) && station.elements.set(element, values),
      Placemark: () => {
        if (product.times.length === 0)
          throw new FileRefused('This is no MOSMIX forecast: it has no time steps.');
        report.attempt(`station ${quoted(station.id)}`, () =>
          finished.push(stationForecast(station, product)),
        );
      },
    }),
  );

  const parser = new SaxesParser();
  parser.on('error', (error) => {
    throw new FileRefused(`The KML is cut off or damaged at line ${error.message}`);
  });
  parser.on('text', (part) => (text += part));
  parser.on('cdata', (part) => (text += part));
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > limits.depth)
      throw new FileRefused(`The KML is nested more than ${limits.depth} levels deep.`);
    [text, bytesSinceTag] = ['', 0];
    if (localName(name) === 'Placemark') station = newStation();
    if (localName(name) === 'Forecast') {
      element = Object.entries(attributes).find(([key]) => localName(key) === 'elementName')?.[1] ?? '';
    }
  });
  parser.on('closetag', ({ name }) => {
    depth -= 1;
    onClose.get(localName(name))?.(text.trim());
  });

  for await (const chunk of bytes) {
    bytesSinceTag += chunk.length;
    if (bytesSinceTag > limits.bytesBetweenTags)
      throw new FileRefused('The KML holds more than 1 MB between two tags.');
    parser.write(chunk.toString('latin1'));
    yield* finished.splice(0);
  }
  parser.close();
}
