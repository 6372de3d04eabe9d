import proxyAddress from '@fastify/proxy-addr';
import { resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './errors';

export type Environment = Record<string, string | undefined>;

/** Reads environment variables. A bad one stops the start with its name; an empty one is unset. */
export function readSettings<Shape extends z.ZodType>(shape: Shape, env: Environment): z.output<Shape> {
  const result = shape.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)), {
    error: ({ input }) => (input === undefined ? 'must be set too' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `Setting ${String(issue.path[0])}: ${issue.message}`);
  throw new OperatorError(problems.join('\n'));
}

function isAddressList(list: string): boolean {
  try {
    return Boolean(proxyAddress.compile(list.split(',').map((address) => address.trim())));
  } catch {
    return false;
  }
}

const source = z
  .string()
  .refine(
    (location) => !location.includes('://') || (/^https?:/i.test(location) && URL.canParse(location)),
    'expected a folder, a file, or an address that starts with http:// or https://',
  )
  .optional();

const coreSettings = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected an address that starts with postgres://')
    .optional(),
  DATABASE_POOL: z.coerce.number().int().min(2).max(200).default(10),
  TRUSTED_PROXIES: z
    .string()
    .refine(isAddressList, 'expected addresses or ranges, such as 127.0.0.1,10.0.0.0/8')
    .optional(),
  WEATHER_SOURCE: source,
  LEVELS_SOURCE: source,
  RATE_LIMIT_FACTOR: z.coerce.number().positive().max(100_000).default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  PETRI_MODE: z.enum(['real', 'demo', 'test']).default('real'),
});
export type Settings = z.output<typeof coreSettings>;

export function readCoreSettings(env: Environment): Settings {
  return readSettings(coreSettings, env);
}
