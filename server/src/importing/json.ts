import { pipeline, Readable } from 'node:stream';
import { pick } from 'stream-json/filters/pick.js';
import { streamArray } from 'stream-json/streamers/stream-array.js';
import { FileRefused } from './errors';
import { Fields } from './fields';
import { headingKey, headingsOf, type Aliases } from './headings';
import type { ImportReport } from './report';
import { fileHead, fileText, withRecordLimit } from './streams';

export type JsonObject = Record<string, unknown>;

/** The outline of the largest lake takes a few MB, and 8 levels. */
export const recordLimits = { megabytes: 16, depth: 64 } as const;

/** Anything but an object reads as an empty one, so that a path into it simply finds nothing. */
export function objectOf(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

export function listOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Whether a file holds a JSON list, a JSON object or something else. */
export async function jsonShape(path: string): Promise<'list' | 'object' | undefined> {
  const start = (await fileHead(path)).toString().trimStart();
  return /^\[\s*[{\]]/.test(start) ? 'list' : /^\{\s*["}]/.test(start) ? 'object' : undefined;
}

/** The plain values of a record, found like CSV columns: by any of their names, in any letter case. */
export function fieldsOf<Name extends string>(
  place: string,
  record: JsonObject,
  aliases?: Aliases<Name>,
): Fields<Name> {
  const values = new Map<string, string>();
  for (const [key, value] of Object.entries(record)) {
    if (typeof value !== 'object' && value !== undefined) values.set(headingKey(key), String(value));
  }
  const cell = (name: Name): string | undefined =>
    values.get(headingsOf(name, aliases).find((key) => values.has(key)) ?? name);
  return new Fields(place, cell, '.');
}

/** Streams the records of a JSON list, or of the list that an object holds under one of `listKeys`. */
export async function* readJsonRecords(
  path: string,
  listKeys: readonly string[],
  report: ImportReport,
): AsyncGenerator<{ place: string; record: JsonObject }> {
  const options = { streamValues: false, maxDepth: recordLimits.depth };
  const isList = (await jsonShape(path)) === 'list';
  const records = isList ? streamArray.withParserAsStream(options) : streamArray.asStream();
  const filter = new RegExp(`^(${listKeys.join('|')})$`);
  const stages = isList ? [] : [pick.withParserAsStream({ ...options, filter })];
  const text = withRecordLimit(fileText(path, 'utf-8', report.onProgress), 'Record', recordLimits.megabytes);
  // An error in any stage destroys `records`, and so reaches the loop below.
  pipeline([Readable.from(text.chunks), ...stages, records], () => undefined);
  let count = 0;
  try {
    for await (const { value } of records as AsyncIterable<{ value: unknown }>) {
      text.endRecord((count += 1));
      yield { place: `record ${count}`, record: objectOf(value) };
    }
  } catch (error) {
    if (error instanceof FileRefused) throw error;
    throw new FileRefused(`This is not sound JSON after record ${count}. ${String(error)}`);
  }
  if (count === 0 && !isList)
    throw new FileRefused(`The JSON has no records under ${listKeys.join(' or ')}.`);
}
