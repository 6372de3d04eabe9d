import { openApp } from '../app';
import { backupCommand } from '../backup/backup';
import type { AppContext } from '../platform/context';
import { assertHasDatabase } from '../platform/dataFolder';
import { OperatorError } from '../platform/errors';
import { createLog } from '../platform/log';
import { readCoreSettings, type Environment } from '../platform/settings';
import type { Command } from '../platform/subject';
import { subjects } from '../subjects';
import { reachRunningServer, sendCommand, type CommandRequest, type Output } from './controlSocket';

export const commands: Command[] = [...subjects.flatMap((subject) => subject.commands ?? []), backupCommand];

export async function runCommand(
  context: AppContext,
  request: CommandRequest,
  output: Output,
): Promise<void> {
  const command = commands.find(({ name }) => name === request.name);
  if (!command) throw new OperatorError(`The running server does not know "${request.name}". Restart it.`);
  await command.run(context, { ...request, ...output });
}

/** Hands a command to the server that holds the embedded database, or else opens the database itself. */
export async function dispatchCommand(
  env: Environment,
  request: CommandRequest,
  output: Output,
): Promise<void> {
  const settings = readCoreSettings(env);
  const socket = settings.DATABASE_URL ? undefined : await reachRunningServer(settings.DATA_DIR);
  if (socket) return sendCommand(socket, request, output);
  if (request.name === backupCommand.name && !settings.DATABASE_URL) assertHasDatabase(settings.DATA_DIR);
  const app = await openApp(env, { log: createLog('warn', process.stderr) });
  await runCommand(app.context, request, output).finally(app.close);
}
