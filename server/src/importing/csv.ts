import { pipeline } from 'node:stream';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { FileRefused, quoted, RowSkipped } from './errors';
import { Fields } from './fields';
import { headingKey, headingsOf, type Aliases } from './headings';
import type { ImportReport } from './report';
import { fileChunks, fileHead, withRecordLimit } from './streams';

export interface Columns<Name extends string> {
  required: readonly Name[];
  optional?: readonly Name[];
  aliases?: Aliases<Name>;
}

interface Layout<Name extends string> {
  delimiter: string;
  /** How many records precede the data: titles and the header. */
  skip: number;
  header: string[];
  positions: Map<Name, number>;
}

const delimiters = [',', ';', '\t', '|'];
const decimalMarks: Record<string, '.' | ','> = { ',': '.', ';': ',' };
const headerWithin = 30;
const dialect: Options = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  max_record_size: 65_536,
};

function positionsIn<Name extends string>(header: string[], columns: Columns<Name>): Map<Name, number> {
  const keys = header.map(headingKey);
  const positions = new Map<Name, number>();
  for (const name of [...columns.required, ...(columns.optional ?? [])]) {
    const key = headingsOf(name, columns.aliases).find((it) => keys.includes(it));
    if (key) positions.set(name, keys.indexOf(key));
  }
  return positions;
}

/** The separator is the one under which some early record holds the most of the wanted headings. */
function findLayout<Name extends string>(head: Buffer, columns: Columns<Name>): Layout<Name> {
  const [best] = delimiters
    .flatMap((delimiter) =>
      parseAtOnce(head, { ...dialect, delimiter, to: headerWithin, skip_records_with_error: true }).map(
        (header, index) => ({ delimiter, skip: index + 1, header, positions: positionsIn(header, columns) }),
      ),
    )
    .sort((a, b) => b.positions.size - a.positions.size);
  const missing = columns.required.filter((name) => !best?.positions.has(name));
  if (!best || missing.length > 0) {
    throw new FileRefused(
      `No column ${missing.join(', ')} in the first ${headerWithin} rows. The file must be CSV with a header such as: ${[...columns.required, ...(columns.optional ?? [])].join(',')}`,
    );
  }
  const keys = best.header.map(headingKey);
  const doubled = [...best.positions.values()].find((at) => keys.lastIndexOf(keys[at] ?? '') !== at);
  if (doubled !== undefined) {
    throw new FileRefused(`Two columns are headed ${quoted(best.header[doubled] ?? '')}. Rename one.`);
  }
  return best;
}

/**
 * Streams a CSV file as spreadsheets save it and yields what `readRow` makes of each row.
 * A `RowSkipped` from `readRow` goes to the report; a `FileRefused` ends the import.
 */
export async function* readCsv<const Name extends string, Row>(
  path: string,
  columns: Columns<Name>,
  report: ImportReport,
  readRow: (fields: Fields<Name>) => Row,
): AsyncGenerator<Row> {
  const { delimiter, skip, header, positions } = findLayout(await fileHead(path), columns);
  const parser = parse({ ...dialect, delimiter, from: skip + 1, info: true, raw: true });
  // The parser's own limit does not count empty cells.
  const { chunks, endRecord } = withRecordLimit(fileChunks(path, report.onProgress), 'Line', 1);
  endRecord(skip);
  // A read error destroys the parser, and so reaches the loop below.
  pipeline(chunks, parser, () => undefined);
  const records = parser as AsyncIterable<{ record: string[]; raw: string; info: { lines: number } }>;
  let cellsAbove = 0;
  try {
    for await (const { record, raw, info } of records) {
      endRecord(info.lines);
      const width = record.findLastIndex((cell) => cell.trim() !== '') + 1;
      if (width === 0 || record.every((cell, at) => cell === header[at])) continue;
      const place = `line ${info.lines}`;
      if (record.length < cellsAbove && !/[\r\n]\0?$/.test(raw)) {
        throw new FileRefused(`${place}: the file is cut off. If it is whole, end it with a line break.`);
      }
      cellsAbove = Math.min(cellsAbove || header.length, record.length);
      const row = report.attempt(place, () => {
        // An unquoted "3,5" in a comma-separated file shifts every later cell.
        if (width > header.length) throw new RowSkipped('more cells than headings', record.join(delimiter));
        return readRow(
          new Fields(place, (name) => record[positions.get(name) ?? -1], decimalMarks[delimiter]),
        );
      });
      if (row !== undefined) yield row;
    }
  } catch (error) {
    throw error instanceof CsvError ? new FileRefused(`This is not sound CSV. ${error.message}`) : error;
  }
}
