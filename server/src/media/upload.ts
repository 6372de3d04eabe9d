import { photoLimits } from '@petri/contract/media';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { perApp, type AppContext } from '../platform/context';
import { ApiError, invalidField } from '../platform/errors';
import { storePhoto } from './photoStore';

const mostOpenUploads = 100;
const formLimits = { fileSize: photoLimits.bytes, files: 1, fields: 10, fieldSize: 1024 };
const formBytes = 65_536;
const megabytes = photoLimits.bytes / 2 ** 20;

const openUploads = perApp(() => new Map<string, number>());

function noFile(): ApiError {
  return invalidField('file', {
    en: 'Send one photo as the multipart field "file".',
    de: 'Sende ein Foto im Multipart-Feld „file“.',
  });
}

function tooLarge(): ApiError {
  return new ApiError(413, 'photo_too_large', {
    en: `The photo is larger than ${megabytes} MB.`,
    de: `Das Foto ist größer als ${megabytes} MB.`,
  });
}

async function* chunksOf(request: FastifyRequest): AsyncGenerator<Buffer> {
  if (Number(request.headers['content-length']) > photoLimits.bytes + formBytes) throw tooLarge();
  const part = await request.file({ limits: formLimits }).catch(() => undefined);
  if (part?.fieldname !== 'file') throw noFile();
  try {
    yield* part.file;
  } catch {
    throw noFile();
  }
  if (part.file.truncated) throw tooLarge();
}

/** The file loses its name at once, so not even a kill leaves a photo with its position behind. */
async function withScratchFile<Result>(use: (file: FileHandle) => Promise<Result>): Promise<Result> {
  const path = join(tmpdir(), `petri-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    return await use(file);
  } finally {
    await file.close();
  }
}

async function contentOf(file: FileHandle): Promise<Buffer> {
  const { size } = await file.stat();
  return (await file.read(Buffer.alloc(size), 0, size, 0)).buffer;
}

/** Stores the photo of a multipart request. It waits on disk, so memory does not grow with the number of uploads. */
export async function storeUpload(
  context: AppContext,
  ownerId: string,
  request: FastifyRequest,
): Promise<string> {
  const counts = openUploads(context);
  const count = (): number => counts.get(ownerId) ?? 0;
  if (count() >= mostOpenUploads * context.settings.RATE_LIMIT_FACTOR) {
    const wording = { en: 'Too many uploads at once.', de: 'Zu viele Uploads auf einmal.' };
    throw new ApiError(429, 'rate_limited', wording, { retryAfterSeconds: 10 });
  }
  counts.set(ownerId, count() + 1);
  try {
    return await withScratchFile(async (file) => {
      for await (const chunk of chunksOf(request)) await file.appendFile(chunk);
      return storePhoto(context, ownerId, () => contentOf(file));
    });
  } finally {
    if (count() > 1) counts.set(ownerId, count() - 1);
    else counts.delete(ownerId);
  }
}
