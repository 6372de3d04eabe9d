import { resolve } from 'node:path';
import { errorCode, OperatorError } from '../platform/errors';
import type { CommandCall } from '../platform/subject';
import { FileRefused } from './errors';
import { ImportReport } from './report';

const unreadable: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EACCES: 'The server may not read this file.',
};

function refusalOf(error: unknown): string {
  const cause = error instanceof FileRefused ? error.message : unreadable[errorCode(error) ?? ''];
  if (cause === undefined) throw error;
  return cause;
}

/**
 * The body of `petri import ... FILE...`: shows progress and prints a report for each file.
 * A refused file, or one without a single usable row, fails the command once the others are done.
 */
export async function importFiles(
  call: CommandCall,
  importFile: (path: string, report: ImportReport) => Promise<unknown>,
): Promise<void> {
  const failures: string[] = [];
  for (const name of call.args) {
    const report = new ImportReport((share) => call.progress(name, share));
    const refusal = await importFile(resolve(call.cwd, name), report).then(() => undefined, refusalOf);
    const isUsed = report.added + report.updated + report.unchanged > 0;
    if (isUsed || !refusal) call.print(report.describe(name));
    if (refusal) failures.push(`${name}: ${refusal}`);
    else if (!isUsed) failures.push(`${name}: No row of this file could be used.`);
  }
  if (failures.length > 0) throw new OperatorError(failures.join('\n'));
}

/** The value of an option that takes one, if it is among the allowed ones. */
export function optionChoice<Choice extends string>(
  call: CommandCall,
  name: string,
  choices: readonly Choice[],
): Choice | undefined {
  const value = call.options[name];
  const choice = choices.find((it) => it === value);
  if (value !== undefined && !choice)
    throw new OperatorError(`--${name} must be one of ${choices.join(', ')}.`);
  return choice;
}

export function optionText(call: CommandCall, name: string): string | undefined {
  const value = call.options[name];
  return (typeof value === 'string' && value.trim()) || undefined;
}
