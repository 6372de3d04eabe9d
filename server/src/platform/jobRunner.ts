import { hourMs } from '@petri/contract/berlinTime';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { AppContext } from './context';
import type { Event } from './events';
import type { JobHandler } from './jobs';
import { jobs } from './tables';

const jobsQueued: Event<null> = { name: 'jobs.queued' };
const pollMs = 5000;
/** A claimed job returns to the queue after this long, unless its node is alive to renew the claim. */
const leaseMs = 30_000;
/** So that a long import does not hold up notifications. */
const lanes = 4;

type JobRow = typeof jobs.$inferSelect;

export class JobRunner {
  private readonly handlers: Map<string, JobHandler>;
  private readonly running = new Set<Promise<void>>();
  private timer?: NodeJS.Timeout;
  private stopped = false;
  private wokenWhileBusy = false;

  constructor(
    private readonly context: AppContext,
    handlers: JobHandler[],
  ) {
    this.handlers = new Map(handlers.map((handler) => [handler.name, handler]));
  }

  async registerRecurring(): Promise<void> {
    const recurring = [...this.handlers.values()].filter((handler) => handler.everyMs);
    const rows = recurring.map(({ name }) => ({ id: name, name }));
    await this.context.db.insert(jobs).values(rows).onConflictDoNothing();
  }

  start(): void {
    this.context.events.on(jobsQueued, () => this.wake());
    this.timer = setInterval(() => this.wake(), pollMs);
    this.wake();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.timer);
    await Promise.all(this.running);
  }

  /** Runs jobs until none is due. */
  async drain(onClaim?: () => void): Promise<void> {
    while (!this.stopped) {
      const job = await this.claim();
      if (!job) return;
      onClaim?.();
      await this.run(job);
    }
  }

  private wake(): void {
    this.wokenWhileBusy = this.running.size >= lanes;
    if (this.wokenWhileBusy || this.stopped) return;
    const lane = this.drain(() => this.wake())
      .catch((err: unknown) => this.context.log.error({ err }, 'could not reach the job queue'))
      .finally(() => {
        this.running.delete(lane);
        if (this.wokenWhileBusy) this.wake();
      });
    this.running.add(lane);
  }

  private after(delayMs: number): Date {
    return new Date(this.context.now().getTime() + delayMs);
  }

  private async claim(): Promise<JobRow | undefined> {
    const { db } = this.context;
    const next = db
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(lte(jobs.runAt, this.context.now()), inArray(jobs.name, [...this.handlers.keys()])))
      .orderBy(jobs.runAt)
      .limit(1)
      .for('update', { skipLocked: true });
    const [job] = await db
      .update(jobs)
      .set({ runAt: this.after(leaseMs), attempts: sql`${jobs.attempts} + 1` })
      .where(eq(jobs.id, next))
      .returning();
    return job;
  }

  private async run(job: JobRow): Promise<void> {
    const { db, log } = this.context;
    const handler = this.handlers.get(job.name);
    const postpone = (delayMs: number, attempts = job.attempts): Promise<unknown> =>
      db
        .update(jobs)
        .set({ runAt: this.after(delayMs), attempts })
        .where(eq(jobs.id, job.id));
    const report = (err: unknown): void =>
      log.error({ err, job: job.name, attempt: job.attempts }, 'a job failed');
    const renewal = setInterval(() => void postpone(leaseMs).catch(report), leaseMs / 3);
    try {
      await handler?.run(this.context, job.payload as never).finally(() => clearInterval(renewal));
      await (handler?.everyMs ? postpone(handler.everyMs, 0) : db.delete(jobs).where(eq(jobs.id, job.id)));
    } catch (error) {
      report(error);
      await postpone(Math.min(1000 * 2 ** job.attempts, handler?.everyMs ?? 6 * hourMs));
    }
  }
}
