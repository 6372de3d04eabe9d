import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { FileRefused, quoted, RowSkipped } from '../importing/errors';
import { Fields } from '../importing/fields';
import type { ImportReport } from '../importing/report';
import { fileText, withRecordLimit } from '../importing/streams';
import { readGaugeId } from './gaugeId';
import { seriesOf, seriesRange, seriesReading, type LevelFileOptions, type Reading } from './readings';

/** Keyword and value are written without a separator, so only known keywords can be told apart. */
const keyword = /^(SANR|CNAME|CUNIT|TZ|RINVAL|LAYOUT)(.*)$/;
const stampParts = /^(\d{8})(\d\d)(\d\d)(\d\d)?$/;
const germanZone = /^(Europe\/Berlin)?$/i;

type Header = Map<string, string>;
type LineReader = (line: string, place: string) => Reading;

/** ZRXP's "MEZ" is UTC+1 all year. */
function zoneSuffix(zone: string): string {
  if (germanZone.test(zone)) return '';
  if (/^(MES?Z|CES?T|UTC|GMT)$/i.test(zone)) return zone;
  const offset = /^(?:UTC|GMT)([+-]?)(\d{1,2})(?::?(\d\d))?$/i.exec(zone);
  if (!offset) throw new FileRefused(`The time zone ${quoted(zone)} is not known. Export with UTC or MEZ.`);
  return `${offset[1] || '+'}${offset[2]?.padStart(2, '0')}:${offset[3] ?? '00'}`;
}

/** Reads the lines of one block, or says why the block is of no use. */
function lineReader(header: Header, options: LevelFileOptions): LineReader | string {
  const [name, unit] = [header.get('CNAME') ?? 'W', header.get('CUNIT') ?? ''];
  const series = seriesOf(name, unit);
  if (!series) {
    const content = /^(Q|Abfluss|Durchfluss)/i.test(name) || unit.endsWith('/s') ? 'discharge' : 'a series';
    return `${content} (${quoted(name)} in ${quoted(unit)}), not water level in cm or m, or water temperature`;
  }
  const gauge = header.get('SANR') ?? options.gauge;
  if (!gauge) throw new FileRefused('The file names no gauge (SANR). Name it with --gauge NUMBER.');
  const zone = zoneSuffix(header.get('TZ') ?? '');
  const gap = Number(header.get('RINVAL') ?? -777);
  const layout: string[] = (header.get('LAYOUT') ?? 'timestamp,value').toLowerCase().match(/\w+/g) ?? [];
  return (line, place) => {
    const cells = line.split(/\s+/);
    const value = cells[layout.indexOf('value')];
    if (Number(value) === gap) throw new RowSkipped('marked as a gap');
    const time = cells[layout.indexOf('timestamp')]?.replace(
      stampParts,
      (_, day, hour, minute, second = '00') => `${day} ${hour}:${minute}:${second} ${zone}`,
    );
    const values = { gaugeId: gauge, time, value };
    const fields = new Fields<keyof typeof values>(place, (name) => values[name], '.');
    return seriesReading(
      series,
      readGaugeId(fields),
      fields.time('time'),
      fields.number('value', seriesRange(series)),
    );
  };
}

/** Streams a ZRXP export: blocks of "#" header lines, each followed by the values of one series. */
export async function* readZrxp(
  path: string,
  options: LevelFileOptions,
  report: ImportReport,
): AsyncGenerator<Reading> {
  const { chunks, endRecord } = withRecordLimit(fileText(path, 'latin1', report.onProgress), 'Line', 1);
  const input = Readable.from(chunks);
  let header: Header = new Map();
  let read: LineReader | string | undefined;
  let hasUsableBlock = false;
  let number = 0;
  try {
    for await (const text of createInterface({ input, crlfDelay: Infinity })) {
      endRecord((number += 1));
      const line = text.replace(/^ï»¿/, '').trim();
      if (line === '' || line.startsWith('##')) continue;
      if (line.startsWith('#')) {
        if (read) [header, read] = [new Map(), undefined];
        for (const entry of line.slice(1).split(/[|;]\*[|;]/)) {
          const [, key, value] = keyword.exec(entry.trim()) ?? [];
          if (key && value) header.set(key, value.trim());
        }
        continue;
      }
      const reader = (read ??= lineReader(header, options));
      if (typeof reader === 'string') {
        report.skip('series is neither water level nor water temperature');
        continue;
      }
      hasUsableBlock = true;
      const place = `line ${number}`;
      const reading = report.attempt(place, () => reader(line, place));
      if (reading) yield reading;
    }
  } finally {
    input.destroy();
  }
  if (!hasUsableBlock)
    throw new FileRefused(`The file holds ${typeof read === 'string' ? read : 'no readings'}.`);
}
