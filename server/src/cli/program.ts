import { Command as Program } from 'commander';
import packageInfo from '../../package.json';
import type { Command } from '../platform/subject';
import { commands } from './commands';
import type { CommandRequest } from './controlSocket';

/** Where the command was typed; npm runs scripts in the project's root. */
export const operatorFolder =
  (process.env.npm_lifecycle_event === 'petri' && process.env.INIT_CWD) || process.cwd();

function addCommand(
  program: Program,
  command: Command,
  run: (request: CommandRequest) => Promise<void>,
): void {
  const leaf = command.name
    .split(' ')
    .reduce(
      (parent, word) => parent.commands.find((child) => child.name() === word) ?? parent.command(word),
      program,
    );
  leaf.description(command.description);
  if (command.arguments) leaf.arguments(command.arguments);
  for (const [flags, description] of Object.entries(command.options ?? {})) leaf.option(flags, description);
  leaf.action(() => run({ name: command.name, args: leaf.args, options: leaf.opts(), cwd: operatorFolder }));
}

/** Lists "import waters" and its siblings, where commander would only list "import". */
function leavesOf(parent: Program): Program[] {
  return parent.commands.flatMap((child) => (child.commands.length > 0 ? leavesOf(child) : [child]));
}

function usageOf(command: Program): string {
  const group = command.parent?.parent ? `${command.parent.name()} ` : '';
  return `${group}${command.name()} ${command.usage().replace(/\[options\] ?/, '')}`.trim();
}

/** The `petri` command with every subject's subcommands. */
export function createProgram(run: (request: CommandRequest) => Promise<void>): Program {
  const program = new Program('petri')
    .description(
      'Runs and manages a Petri server. Settings are environment variables; see docs/operating.md.',
    )
    .version(packageInfo.version)
    .configureHelp({ visibleCommands: leavesOf, subcommandTerm: usageOf })
    .exitOverride();
  for (const command of commands) addCommand(program, command, run);
  return program;
}
