import type { ImportReport } from '../importing/report';
import { fileChunks, fileHead } from '../importing/streams';
import { unpackKml } from './kmz';
import { readMosmix } from './mosmix';
import type { PointForecast } from './series';
import { readWeatherCsv } from './weatherCsv';

/** The forecasts in a KMZ, KML or CSV file. Its start tells which, since a URL need not have an extension. */
export async function* readWeatherFile(path: string, report: ImportReport): AsyncGenerator<PointForecast> {
  const head = new TextDecoder().decode(await fileHead(path)).trimStart();
  if (head.startsWith('PK\x03\x04')) yield* readMosmix(unpackKml(path, report.onProgress), report);
  else if (head.startsWith('<')) yield* readMosmix(fileChunks(path, report.onProgress), report);
  else yield* readWeatherCsv(path, report);
}
