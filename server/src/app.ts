import type { AppContext } from './platform/context';
import { createHttpServer } from './platform/http/httpServer';
import type { Router } from './platform/http/router';
import { JobRunner } from './platform/jobRunner';
import { openContext, type Replacements } from './platform/openContext';
import type { Environment } from './platform/settings';
import { subjects } from './subjects';

export interface App {
  context: AppContext;
  router: Router;
  jobs: JobRunner;
  close(): Promise<void>;
}

/** Puts the server together. It neither listens nor runs jobs until told to. */
export async function openApp(env: Environment, replacements?: Replacements): Promise<App> {
  const { context, close: closeContext } = await openContext(env, replacements);
  const jobs = new JobRunner(
    context,
    subjects.flatMap((subject) => subject.jobs ?? []),
  );
  try {
    for (const subject of subjects) await subject.start?.(context);
    await jobs.registerRecurring();
    const router = await createHttpServer(context, subjects);
    await router.fastify.ready();
    const close = async (): Promise<void> => {
      await router.fastify.close();
      await Promise.all([jobs.stop(), ...subjects.map((subject) => subject.stop?.(context))]);
      await closeContext();
    };
    return { context, router, jobs, close };
  } catch (error) {
    await closeContext();
    throw error;
  }
}
