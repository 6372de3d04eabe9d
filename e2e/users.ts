import { register, type SignedIn } from '@petri/contract/accounts';
import { saveCatch, type Catch, type CatchInput } from '@petri/contract/catches';
import { uploadMedia } from '@petri/contract/media';
import { searchWaters } from '@petri/contract/waters';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import type { ApiClient } from '../mobile/services/apiClient';

// To Node the app is a CommonJS package, whose exports an ES module cannot import by name.
const { createApiClient }: typeof import('../mobile/services/apiClient') = createRequire(import.meta.url)(
  '../mobile/services/apiClient',
);

export interface User extends SignedIn {
  id: string;
  email: string;
  password: string;
  /** The app's own client, signed in as this user. */
  api: ApiClient;
}

export function clientFor(serverUrl: string, token: string | null = null): ApiClient {
  return createApiClient({ serverUrl, token: async () => token, language: () => 'en' });
}

export async function registerUser(serverUrl: string, displayName = 'Anna Angler'): Promise<User> {
  const credentials = { email: `${randomUUID()}@example.org`, password: 'tight lines 1' };
  const session = await clientFor(serverUrl)(register, { body: { ...credentials, displayName } });
  return { ...credentials, ...session, id: session.profile.id, api: clientFor(serverUrl, session.token) };
}

export async function findWater(api: ApiClient, name: string) {
  return (await api(searchWaters, { query: { q: name } })).items[0]!;
}

/** A drawn JPEG. */
export function drawPhoto(width = 800, height = 600): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 80 60" width="${width}" height="${height}" preserveAspectRatio="none"><path d="M0 0h80v60H0z" fill="#2b5d6b"/><path d="M70 30Q45 10 22 28L10 20v20l12-8q23 18 48-2" fill="#b9c98a"/></svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

export async function uploadPhoto(user: User): Promise<string> {
  const form = new FormData();
  form.append('file', new Blob([await drawPhoto()], { type: 'image/jpeg' }), 'photo.jpg');
  return (await user.api(uploadMedia, {}, { form })).key;
}

export async function publishCatch(user: User, facts: Partial<CatchInput> = {}): Promise<Catch> {
  const photoKeys = facts.photoKeys ?? [await uploadPhoto(user)];
  const body = { species: 'pike', caughtAt: new Date().toISOString(), ...facts, photoKeys };
  return user.api(saveCatch, { params: { id: randomUUID() }, body });
}
