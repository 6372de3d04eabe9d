import { minuteMs } from '@petri/contract/berlinTime';
import { weatherRules } from '@petri/contract/weather';
import { eq, lte } from 'drizzle-orm';
import { basename } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { FileRefused } from '../importing/errors';
import { ImportReport } from '../importing/report';
import { OperatorSource } from '../importing/source';
import { perApp, type AppContext } from '../platform/context';
import { importWeatherFile } from './importWeather';
import { importSampleWeather } from './sampleWeather';
import { newerIsHeld } from './storing';
import { weatherRefresh } from './tables';

const timing = {
  /** A claim lapses after this long unless its process lives to renew it. */
  claimMs: minuteMs,
  retryMs: 5 * minuteMs,
  /** How long a request with nothing to show waits for a running refresh. */
  patienceMs: 5000,
  pollMs: 100,
} as const;

/** Keeps the cache fresh. However many requests and processes ask, one of them reads the source. */
class Refresher {
  private readonly source?: OperatorSource;
  private readonly stopping = new AbortController();
  private claiming?: Promise<void>;
  private reading?: Promise<void>;
  /** Spares busy hours a statement for each request. */
  private dueAt = 0;

  constructor(private readonly context: AppContext) {
    const location = context.settings.WEATHER_SOURCE;
    if (location) this.source = new OperatorSource(location);
  }

  get hasSource(): boolean {
    return this.source !== undefined || this.context.settings.PETRI_MODE === 'demo';
  }

  /** Resolves once a refresh that is due has begun, here or elsewhere. */
  async startIfDue(): Promise<void> {
    const isDue = this.hasSource && this.context.now().getTime() >= this.dueAt;
    if (!isDue || this.reading || this.stopping.signal.aborted) return;
    await (this.claiming ??= this.claim().finally(() => (this.claiming = undefined)));
  }

  /** Waits a few seconds for a running refresh. */
  async waitBriefly(): Promise<void> {
    for (let waited = 0; waited < timing.patienceMs; waited += timing.pollMs) {
      const [state] = await this.context.db.select().from(weatherRefresh);
      if (!state?.running) return;
      await pause(timing.pollMs);
    }
  }

  async finished(): Promise<void> {
    await this.claiming;
    await this.reading;
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.finished();
  }

  private after(delayMs: number): Date {
    return new Date(this.context.now().getTime() + delayMs);
  }

  private async claim(): Promise<void> {
    const { db, log } = this.context;
    const claim = { dueAt: this.after(timing.claimMs), running: true };
    const won = await db
      .insert(weatherRefresh)
      .values(claim)
      .onConflictDoUpdate({
        target: weatherRefresh.only,
        set: claim,
        setWhere: lte(weatherRefresh.dueAt, this.context.now()),
      })
      .returning();
    this.dueAt = this.after(timing.claimMs).getTime();
    if (won.length === 0) return;
    this.reading = this.readAndRelease()
      .catch((err: unknown) => log.error({ err }, 'could not refresh the weather'))
      .finally(() => (this.reading = undefined));
  }

  private async readAndRelease(): Promise<void> {
    const { db, log } = this.context;
    let renewed: Promise<unknown> = Promise.resolve();
    const renewal = setInterval(() => {
      renewed = db
        .update(weatherRefresh)
        .set({ dueAt: this.after(timing.claimMs) })
        .catch((err: unknown) => log.warn({ err }, 'could not renew the claim on the weather source'));
    }, timing.claimMs / 3);
    let failed = true;
    try {
      failed = !(await this.read());
    } finally {
      clearInterval(renewal);
      await renewed;
      const dueAt = this.after(failed ? timing.retryMs : weatherRules.refreshAfterMs);
      await db.update(weatherRefresh).set({ dueAt, running: false, failed });
    }
  }

  private async read(): Promise<boolean> {
    const { context, source } = this;
    const { signal } = this.stopping;
    if (!source) return importSampleWeather(context, signal).then(() => true);
    const failures = await source.readChanged(async (path) => {
      const report = new ImportReport();
      await importWeatherFile(context, path, { report, signal });
      const summary = report.describe(basename(path));
      const isUsed = report.added + report.updated + report.unchanged > 0 || report.reasons.has(newerIsHeld);
      if (!isUsed) throw new FileRefused(summary);
      context.log.info(summary);
    }, signal);
    for (const { name, error } of failures) {
      context.log.warn({ err: error, source: name }, 'could not read the weather source');
    }
    return failures.length === 0;
  }
}

export const refresherOf = perApp((context) => new Refresher(context));

/** Makes the source due, as after a restart, which may have changed it. A running refresh is left alone. */
export async function markSourceDue({ db }: AppContext): Promise<void> {
  await db
    .update(weatherRefresh)
    .set({ dueAt: new Date(0) })
    .where(eq(weatherRefresh.running, false));
}
