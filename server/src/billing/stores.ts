import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { perApp, type AppContext } from '../platform/context';
import { readSettings } from '../platform/settings';
import { createAppStore, type AppStore } from './appStore';
import { createGooglePlay } from './googlePlay';
import { serviceAccount } from './googlePlayApi';
import { refusal } from './refusals';
import { openSandbox, type Sandbox } from './sandbox';
import type { Store } from './store';

/** A setting that names a file, read at the start. */
function fileOf<Content>(what: string, read: (bytes: Buffer) => Content): z.ZodType<Content, string> {
  return z.string().transform((path, check) => {
    try {
      return read(readFileSync(path));
    } catch (error) {
      // A parser's message may quote the file, which holds a private key.
      const cause = error instanceof Error && 'syscall' in error ? ` (${error.message})` : '';
      check.addIssue({ code: 'custom', message: `${path} cannot be read as ${what}${cause}` });
      return z.NEVER;
    }
  });
}

const sharedSettings = z.object({ STORE_ENVIRONMENT: z.enum(['production', 'test']).default('production') });

const appStoreSettings = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_ROOT_CERTIFICATE: fileOf('a certificate', (bytes) => new X509Certificate(bytes)),
});

const googlePlaySettings = z.object({
  GOOGLE_PLAY_PACKAGE: z.string().regex(/^\w+(\.\w+)+$/, 'expected a name such as org.example.petri'),
  GOOGLE_PLAY_API_URL: z.url({ protocol: /^https?$/ }),
  GOOGLE_PLAY_SERVICE_ACCOUNT: fileOf("a service account's JSON key", (bytes) =>
    serviceAccount.parse(JSON.parse(bytes.toString())),
  ),
});

/** With none of its settings a store is off. With some, it needs them all. */
function readIfSet<Shape extends z.ZodObject>(
  shape: Shape,
  { env }: AppContext,
): z.output<Shape> | undefined {
  return Object.keys(shape.shape).some((name) => env[name]) ? readSettings(shape, env) : undefined;
}

interface Stores {
  app_store: AppStore | undefined;
  google_play: Store | undefined;
  sandbox: Sandbox | undefined;
}

export const storesOf = perApp(async (context): Promise<Stores> => {
  const testing = readSettings(sharedSettings, context.env).STORE_ENVIRONMENT === 'test';
  const apple = readIfSet(appStoreSettings, context);
  const google = readIfSet(googlePlaySettings, context);
  return {
    app_store:
      apple &&
      createAppStore({
        provider: 'app_store',
        root: apple.APP_STORE_ROOT_CERTIFICATE,
        bundleId: apple.APP_STORE_BUNDLE_ID,
        environment: testing ? 'Sandbox' : 'Production',
      }),
    google_play:
      google &&
      createGooglePlay(
        {
          apiUrl: google.GOOGLE_PLAY_API_URL,
          packageName: google.GOOGLE_PLAY_PACKAGE,
          account: google.GOOGLE_PLAY_SERVICE_ACCOUNT,
        },
        testing,
      ),
    sandbox: context.settings.PETRI_MODE === 'real' ? undefined : await openSandbox(context),
  };
});

export async function requireStore<Name extends keyof Stores>(
  context: AppContext,
  provider: Name,
): Promise<NonNullable<Stores[Name]>> {
  const store = (await storesOf(context))[provider];
  if (!store) throw refusal('store_not_offered');
  return store;
}
