import { dayMs, hourMs } from '@petri/contract/berlinTime';
import { inArray } from 'drizzle-orm';
import { starterWaterId } from '../catalogue/starter';
import type { Demo } from '../demo/demo';
import { ImportReport } from '../importing/report';
import { waters } from '../waters/tables';
import { importLevels } from './importLevels';
import type { Reading } from './readings';
import { gauges } from './tables';

const showcase = ['Rhein bei Düsseldorf', 'Rhein bei Köln', 'Elbe bei Dresden', 'Müritz', 'Bodensee'];
const yearMs = 365.25 * dayMs;

/** Two years of made-up readings: high in late winter, with waves of a few days on top. */
function* sampleReadings(demo: Demo, gaugeId: string, isRiver: boolean): Generator<Reading> {
  const now = Math.floor(demo.context.now().getTime() / hourMs) * hourMs;
  const usual = 180 + 150 * demo.random();
  const shift = demo.random() * yearMs;
  const swing = isRiver ? 70 : 12;
  const wave = (time: number, period: number): number => Math.cos((2 * Math.PI * time) / period);
  for (let age = 0; age < 2 * yearMs; age += age < 31 * dayMs ? 3 * hourMs : dayMs) {
    const time = now - age;
    const season = wave(time - 40 * dayMs, yearMs);
    const weather = 0.5 * wave(time + shift, 23 * dayMs) + 0.2 * wave(time + shift, 6.4 * dayMs);
    yield {
      gaugeId,
      measuredAt: new Date(time),
      levelCm: Math.round(usual + swing * (season + weather)),
      waterTempC: isRiver ? Math.round(125 - 85 * season) / 10 : null,
    };
  }
}

export async function addSampleLevels(demo: Demo): Promise<void> {
  const { db } = demo.context;
  const ids = [...demo.waterIds, ...showcase.map(starterWaterId)];
  const rows = await db.select().from(waters).where(inArray(waters.id, ids)).orderBy(waters.id);
  for (const { gaugeId, type } of rows) {
    if (!gaugeId) continue;
    await importLevels(demo.context, sampleReadings(demo, gaugeId, type === 'river'), new ImportReport());
    await db
      .insert(gauges)
      .values({ id: gaugeId, sample: true })
      .onConflictDoUpdate({ target: gauges.id, set: { sample: true } });
  }
}
