import type { Demo } from '../demo/demo';
import type { PhotoAccess } from '../media/access';
import type { AppContext } from './context';
import type { Router } from './http/router';
import type { JobHandler } from './jobs';

export interface CommandCall {
  /** The positional arguments. */
  args: string[];
  options: Record<string, string | string[] | boolean | undefined>;
  /** Where the operator typed the command. A running server may stand elsewhere, so resolve paths against it. */
  cwd: string;
  print(line: string): void;
  /** Moves the progress bar, with a share from 0 to 1. */
  progress(label: string, share: number): void;
}

/** A subcommand of `petri`. It fails by throwing an `OperatorError`. */
export interface Command {
  /** One or two words, such as "import waters". */
  name: string;
  description: string;
  /** In commander's notation, such as "<file...>". */
  arguments?: string;
  /** Descriptions by flag, such as "--until <time>". */
  options?: Record<string, string>;
  run(context: AppContext, call: CommandCall): Promise<void>;
}

/** All that one folder adds to the server. */
export interface Subject {
  routes?(router: Router, context: AppContext): void | Promise<void>;
  jobs?: JobHandler[];
  commands?: Command[];
  photoAccess?: PhotoAccess;
  /** Runs after the migrations, before the first request or command, on every node. */
  start?(context: AppContext): void | Promise<void>;
  stop?(context: AppContext): void | Promise<void>;
  /** Fields for `GET /health`. */
  health?(context: AppContext): Promise<Record<string, unknown>>;
  /** Adds this subject's samples to a new demo. */
  demo?(demo: Demo): Promise<void>;
}
