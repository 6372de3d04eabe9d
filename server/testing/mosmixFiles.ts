import { crc32, createDeflateRaw } from 'node:zlib';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { hourMs } from '@petri/contract/berlinTime';

export interface TestStation {
  name: string;
  lat: number;
  lng: number;
  /** Values in MOSMIX's own units, by element. */
  elements: Record<string, (number | string)[]>;
}

export interface TestProduct {
  issuedAt: string;
  firstStep: string;
  steps: number;
  stations: Iterable<TestStation>;
}

/** A MOSMIX document in pieces, so that one of any size can be written without holding it. */
export function* mosmixKml({ issuedAt, firstStep, steps, stations }: TestProduct): Generator<Buffer> {
  const latin1 = (text: string) => Buffer.from(text, 'latin1');
  const times = Array.from({ length: steps }, (_, step) => new Date(Date.parse(firstStep) + step * hourMs));
  yield latin1(`<?xml version="1.0" encoding="ISO-8859-1" standalone="yes"?>
<kml:kml xmlns:dwd="urn:test:forecast" xmlns:kml="urn:test:kml"><kml:Document><kml:ExtendedData>
<dwd:ProductDefinition><dwd:Issuer>Testwetterdienst</dwd:Issuer><dwd:IssueTime>${issuedAt}</dwd:IssueTime>
<dwd:ForecastTimeSteps>${times.map((time) => `<dwd:TimeStep>${time.toISOString()}</dwd:TimeStep>`).join('\n')}</dwd:ForecastTimeSteps>
<dwd:FormatCfg><dwd:DefaultUndefSign>-</dwd:DefaultUndefSign></dwd:FormatCfg>
</dwd:ProductDefinition></kml:ExtendedData>\n`);
  let id = 0;
  for (const { name, lat, lng, elements } of stations) {
    const forecasts = Object.entries(elements).map(
      ([element, values]) =>
        `<dwd:Forecast dwd:elementName="${element}"><dwd:value>${values.map((value) => String(value).padStart(11)).join('')}</dwd:value></dwd:Forecast>`,
    );
    yield latin1(`<kml:Placemark><kml:name>T${++id}</kml:name><kml:description>${name}</kml:description>
<kml:ExtendedData>${forecasts.join('\n')}</kml:ExtendedData>
<kml:Point><kml:coordinates>${lng},${lat},60.0</kml:coordinates></kml:Point></kml:Placemark>\n`);
  }
  yield latin1('</kml:Document></kml:kml>\n');
}

/** A ZIP archive of one deflated file. */
export async function zipOf(content: Iterable<Buffer>, fileName = 'forecast.kml'): Promise<Buffer> {
  let [checksum, size] = [0, 0];
  const counted = Readable.from(content).map((chunk: Buffer) => {
    [checksum, size] = [crc32(chunk, checksum), size + chunk.length];
    return chunk;
  });
  const packed = await buffer(counted.pipe(createDeflateRaw()));
  const name = Buffer.from(fileName);
  const u32 = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const u16 = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
  const facts = [u16(20, 0, 8, 0, 33), u32(checksum, packed.length, size), u16(name.length, 0)];
  const entry = Buffer.concat([u32(0x04034b50), ...facts, name, packed]);
  const directory = Buffer.concat([u32(0x02014b50), u16(20), ...facts, u16(0, 0, 0), u32(0, 0), name]);
  const end = [u32(0x06054b50), u16(0, 0, 1, 1), u32(directory.length, entry.length), u16(0)];
  return Buffer.concat([entry, directory, ...end]);
}
