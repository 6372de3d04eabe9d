import { minuteMs } from '@petri/contract/berlinTime';
import { basename } from 'node:path';
import { ImportReport } from '../importing/report';
import { OperatorSource } from '../importing/source';
import { perApp, type AppContext } from '../platform/context';
import { withoutQuery } from '../platform/errors';
import { recurringJob } from '../platform/jobs';
import { importLevels } from './importLevels';
import { readLevelFile } from './levelFile';

const polling = perApp(({ settings }) => {
  const { LEVELS_SOURCE } = settings;
  return { source: LEVELS_SOURCE && new OperatorSource(LEVELS_SOURCE), stop: new AbortController() };
});

async function pollSource(context: AppContext): Promise<void> {
  const { source, stop } = polling(context);
  if (!source) return;
  const failures = await source.readChanged(async (path) => {
    const report = new ImportReport(() => stop.signal.throwIfAborted());
    await importLevels(context, readLevelFile(path, {}, report), report);
    context.log.info(report.describe(basename(path)));
  }, stop.signal);
  if (stop.signal.aborted) return;
  for (const { name, error } of failures) {
    context.log.warn({ source: name, err: withoutQuery(error) }, 'could not read level data');
  }
}

/** Federal gauges report every 15 minutes. */
export const pollLevels = recurringJob('levels.poll', 15 * minuteMs, pollSource);

export function stopPolling(context: AppContext): void {
  polling(context).stop.abort();
}
