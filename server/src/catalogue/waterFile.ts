import type { Position } from '@petri/contract/geo';
import { waterTypes, type WaterType } from '@petri/contract/water';
import { readCsv } from '../importing/csv';
import { RowSkipped } from '../importing/errors';
import type { Fields } from '../importing/fields';
import type { Aliases } from '../importing/headings';
import { fieldsOf, jsonShape, objectOf, readJsonRecords, type JsonObject } from '../importing/json';
import type { ImportReport } from '../importing/report';
import { readGaugeId } from '../levels/gaugeId';
import { regionName } from '../towns/states';
import { linesOf, middleOf, type Lines } from './geometry';
import { isFlowing, typeOfName, typeOfWord } from './waterTypes';

export const waterColumns = ['name', 'type', 'lat', 'lng', 'region', 'gaugeId'] as const;
export type WaterColumn = (typeof waterColumns)[number];

export interface WaterFileOptions {
  /** The file's own name for a column. */
  fields?: Partial<Record<WaterColumn, string>>;
  /** For a water whose record and name give no type. */
  type?: WaterType;
  credit?: string;
}

/** A water as a file states it. */
export interface ListedWater extends Position {
  /** Set where the id must be the same on every server. */
  id?: string;
  name: string;
  type: WaterType;
  /** A guessed type does not replace a stored one. */
  typeIsStated: boolean;
  region: string | null;
  gaugeId: string | null;
  credit: string | null;
  /** Set on a piece of a river or canal, which is joined with the others of its name. */
  course?: Lines;
}

const usualNames: Record<WaterColumn, string[]> = {
  name: ['Bezeichnung', 'Gewässer', 'Gewässername'],
  type: ['Typ', 'Art', 'Gewässertyp', 'Gewässerart'],
  lat: ['latitude', 'Breite', 'Breitengrad'],
  lng: ['lon', 'long', 'longitude', 'Längengrad'],
  region: ['state', 'Bundesland'],
  gaugeId: ['gauge', 'Pegel', 'Pegelnummer'],
};
const mapCredit = '© OpenStreetMap contributors, ODbL';
const maxLength = { name: 400, region: 80 };

function isNearGermany({ lat, lng }: Position): boolean {
  return lat >= 46 && lat <= 56.5 && lng >= 3 && lng <= 17;
}

function readName(fields: Fields<WaterColumn>): string {
  const name = fields.text('name');
  if (name.length > maxLength.name) throw new RowSkipped(`name is over ${maxLength.name} characters`, name);
  if (!/[\p{L}\p{N}]/u.test(name)) throw new RowSkipped('no name');
  return name;
}

function readWater(
  fields: Fields<WaterColumn>,
  options: WaterFileOptions,
  { lines = [], mapType }: { lines?: Lines; mapType?: WaterType } = {},
): ListedWater {
  const name = readName(fields);
  const word = mapType ? null : fields.optionalText('type');
  const stated = word === null ? undefined : typeOfWord(word);
  if (word !== null && !stated && !options.type) {
    throw new RowSkipped(`type is none of ${waterTypes.join(', ')}`, word);
  }
  const type = mapType ?? stated ?? typeOfName(name) ?? options.type;
  if (!type) throw new RowSkipped('no type; set one for such waters with --type', name);

  const possible = lines.map((line) => line.filter(isNearGermany)).filter((line) => line.length > 0);
  const { lat, lng } =
    lines.length > 0
      ? middleOf((possible.length > 0 ? possible : lines).flat())
      : {
          lat: fields.number('lat', { min: -90, max: 90 }),
          lng: fields.number('lng', { min: -180, max: 180 }),
        };
  if (!isNearGermany({ lat, lng })) throw new RowSkipped('position is far from Germany', `${lat}, ${lng}`);

  const region = fields.optionalText('region');
  const gaugeId = fields.optionalText('gaugeId') === null ? null : readGaugeId(fields);
  // A line with a gauge of its own is a stretch already.
  const isPiece = !gaugeId && possible.some((line) => mapType !== undefined || line.length > 1);
  return {
    name,
    type,
    typeIsStated: stated !== undefined,
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    region: region && regionName(region.slice(0, maxLength.region)),
    gaugeId,
    credit: options.credit ?? (mapType ? mapCredit : null),
    course: isFlowing(type) && isPiece ? possible : undefined,
  };
}

/** The type of an OpenStreetMap feature, or none for a record from elsewhere. */
function typeOfTags(tags: JsonObject, isElement: boolean, fallback: WaterType): WaterType | undefined {
  const { waterway, water, natural, landuse, leisure, name } = tags;
  if (!isElement && !waterway && !natural && !landuse) return undefined;
  const type = typeOfWord(String(water ?? waterway ?? natural ?? landuse));
  if (type) return type;
  const isStill = natural === 'water' || leisure === 'fishing';
  if (isStill && water !== 'wastewater') return typeOfName(String(name)) ?? fallback;
  throw new RowSkipped('not a water to fish in', String(water ?? waterway ?? natural ?? landuse ?? name));
}

/** Streams the waters of a CSV, GeoJSON or Overpass file, or of a plain JSON list. */
export async function* readWaterFile(
  path: string,
  options: WaterFileOptions,
  report: ImportReport,
): AsyncGenerator<ListedWater> {
  const aliases: Aliases<WaterColumn> = {};
  for (const column of waterColumns) {
    aliases[column] = [options.fields?.[column] ?? column, column, ...usualNames[column]];
  }
  if (!(await jsonShape(path))) {
    const columns = {
      required: ['name', 'lat', 'lng'],
      optional: ['type', 'region', 'gaugeId'],
      aliases,
    } as const;
    return yield* readCsv(path, columns, report, (fields) => readWater(fields, options));
  }
  for await (const { place, record } of readJsonRecords(path, ['features', 'elements'], report)) {
    const isElement = ['node', 'way', 'relation'].includes(String(record.type));
    const own = record.type === 'Feature' ? objectOf(record.properties) : isElement ? {} : record;
    const tags = { ...own, ...objectOf(record.tags ?? own.tags) };
    const water = report.attempt(place, () => {
      const fields = fieldsOf(place, tags, aliases);
      readName(fields);
      const mapType = typeOfTags(tags, isElement, options.type ?? 'lake');
      const lines = linesOf(record);
      if (isElement && lines.length === 0)
        throw new RowSkipped('no position; query with "out center" or "out geom"');
      return readWater(fields, options, { lines, mapType });
    });
    if (water) yield water;
  }
}
