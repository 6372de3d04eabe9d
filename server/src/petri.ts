import { CommanderError } from 'commander';
import { dispatchCommand } from './cli/commands';
import { explain } from './cli/explain';
import { createProgram } from './cli/program';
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

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof CommanderError)) printFailure(explain(error));
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
}
