import { CommanderError } from 'commander';
import { resolve } from 'node:path';
import { restoreBackup } from './backup/restore';
import { dispatchCommand } from './cli/commands';
import { explain } from './cli/explain';
import { createProgram, operatorFolder } from './cli/program';
import { serve } from './cli/serve';
import { serveDemo } from './cli/serveDemo';
import { printFailure, terminal } from './cli/terminal';

const program = createProgram((request) => dispatchCommand(process.env, request, terminal));
program
  .command('serve')
  .description('Serve the API and the web app')
  .action(() => serve(process.env));
program
  .command('demo')
  .description('Serve a sample community from a data folder of its own')
  .action(() => serveDemo(process.env));
program
  .command('restore <file>')
  .description('Load a backup into an empty database')
  .action((file: string) => restoreBackup(process.env, resolve(operatorFolder, file), terminal.print));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommanderError)) printFailure(explain(error));
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
}
