import { readCsv } from '../importing/csv';
import { RowSkipped } from '../importing/errors';
import { jsonShape } from '../importing/json';
import type { ImportReport } from '../importing/report';
import { fileHead } from '../importing/streams';
import { readGaugeId } from './gaugeId';
import { levelRange, temperatureRange, type LevelFileOptions, type Reading, type Station } from './readings';
import { readStationJson } from './stationJson';
import { readZrxp } from './zrxp';

const zrxpHeader = /^\s*#.*[|;]\*[|;]/m;
const aliases = {
  gaugeId: ['gauge', 'Pegel', 'Pegelnummer'],
  measuredAt: ['time', 'timestamp', 'Zeit', 'Zeitpunkt'],
  levelCm: ['Wasserstand cm'],
  waterTempC: ['Wassertemperatur', 'Wassertemperatur °C'],
};

function readLevelCsv(
  path: string,
  { gauge }: LevelFileOptions,
  report: ImportReport,
): AsyncGenerator<Reading> {
  const required = gauge ? (['measuredAt'] as const) : (['gaugeId', 'measuredAt'] as const);
  const columns = { required, optional: ['gaugeId', 'levelCm', 'waterTempC'] as const, aliases };
  return readCsv(path, columns, report, (fields) => {
    const reading = {
      gaugeId: gauge && fields.optionalText('gaugeId') === null ? gauge : readGaugeId(fields),
      measuredAt: fields.time('measuredAt'),
      levelCm: fields.optionalNumber('levelCm', levelRange),
      waterTempC: fields.optionalNumber('waterTempC', temperatureRange),
    };
    if (reading.levelCm === null && reading.waterTempC === null)
      throw new RowSkipped('no levelCm or waterTempC');
    return reading;
  });
}

/** Streams a file of level data. Its content tells the format, since a download may have no extension. */
export async function* readLevelFile(
  path: string,
  options: LevelFileOptions,
  report: ImportReport,
): AsyncGenerator<Reading | Station> {
  if (await jsonShape(path)) yield* readStationJson(path, options, report);
  else if (zrxpHeader.test((await fileHead(path)).toString())) yield* readZrxp(path, options, report);
  else yield* readLevelCsv(path, options, report);
}
