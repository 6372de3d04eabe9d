import { FileRefused, RowSkipped } from '../importing/errors';
import { fieldsOf, listOf, objectOf, readJsonRecords, type JsonObject } from '../importing/json';
import type { ImportReport } from '../importing/report';
import { readGaugeId } from './gaugeId';
import {
  seriesOf,
  seriesRange,
  seriesReading,
  type LevelFileOptions,
  type Reading,
  type Series,
  type Station,
} from './readings';

function readMeasurement(place: string, record: JsonObject, gaugeId: string, series: Series): Reading {
  const fields = fieldsOf<'timestamp' | 'value'>(place, record);
  return seriesReading(
    series,
    gaugeId,
    fields.time('timestamp'),
    fields.number('value', seriesRange(series)),
  );
}

function readStation(place: string, record: JsonObject, id: string): Station {
  const fields = fieldsOf<'latitude' | 'longitude'>(place, record);
  const lat = fields.optionalNumber('latitude', { min: -90, max: 90 });
  const lng = fields.optionalNumber('longitude', { min: -180, max: 180 });
  if (lat === null || lng === null) throw new RowSkipped('station has no position to link it by', id);
  const waterName = fieldsOf<'longname'>(place, objectOf(record.water)).optionalText('longname') ?? '';
  return { id, waterName, lat, lng };
}

/** A station, then the current value of each of its series that we keep. */
function* stationEntries(
  place: string,
  record: JsonObject,
  report: ImportReport,
): Generator<Station | Reading | undefined> {
  const id = report.attempt(place, () =>
    readGaugeId(fieldsOf<'gaugeId'>(place, record, { gaugeId: ['number'] })),
  );
  if (id === undefined) return;
  yield report.attempt(place, () => readStation(place, record, id));
  for (const { shortname, unit, currentMeasurement } of listOf(record.timeseries).map(objectOf)) {
    if (!currentMeasurement) continue;
    yield report.attempt(place, () => {
      const series = seriesOf(String(shortname), String(unit));
      if (!series)
        throw new RowSkipped('series is neither water level nor water temperature', String(shortname));
      return readMeasurement(place, objectOf(currentMeasurement), id, series);
    });
  }
}

/** Streams the federal gauge service's JSON: a list of stations, or the measurements of one series. */
export async function* readStationJson(
  path: string,
  { gauge, series }: LevelFileOptions,
  report: ImportReport,
): AsyncGenerator<Station | Reading> {
  const column = series === 'temperature' ? 'waterTempC' : 'levelCm';
  for await (const { place, record } of readJsonRecords(path, ['stations'], report)) {
    if (!('timestamp' in record)) {
      for (const entry of stationEntries(place, record, report)) if (entry) yield entry;
      continue;
    }
    if (!gauge) throw new FileRefused('These measurements name no gauge. Name it with --gauge NUMBER.');
    const reading = report.attempt(place, () => readMeasurement(place, record, gauge, { column, factor: 1 }));
    if (reading) yield reading;
  }
}
