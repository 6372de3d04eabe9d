import { dayMs } from '@petri/contract/berlinTime';
import { photoLimits } from '@petri/contract/media';
import { statfs } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeAll, expect, it, vi } from 'vitest';
import { blackPng } from '../../testing/pngFiles';
import { photoForm, testPhoto, useTestApp } from '../../testing/testApp';
import { fileNameOf } from './photoStore';
import { media } from './tables';

vi.mock('node:fs/promises', { spy: true });

const app = useTestApp();
let as;
beforeAll(async () => void (as = await app.createUser()));
const upload = (bytes, field) => app.request('POST', '/media', { as, body: photoForm(bytes, field) });

it('turns a photo upright, drops its metadata and makes each size', async () => {
  const original = await sharp(await testPhoto(4000, 3000))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(await sharp(original).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
  const key = await app.uploadPhoto(as, original);
  for (const [query, height] of [
    ['', 2048],
    ['?size=card', 960],
    ['?size=thumb', 256],
  ]) {
    const served = await sharp(await app.ok('GET', `/media/${key}${query}`, { as })).metadata();
    expect(served).toMatchObject({ format: 'jpeg', height, width: height * 0.75 });
    expect([served.exif, served.xmp, served.icc, served.orientation].filter(Boolean)).toEqual([]);
  }
});

it.each(['png', 'webp'])('takes a %s with transparency', async (format) => {
  expect(
    (
      await upload(
        await sharp(await testPhoto())
          .ensureAlpha(0.5)
          .toFormat(format)
          .toBuffer(),
      )
    ).status,
  ).toBe(200);
});

it('names the cause of each refusal', async () => {
  const whole = await testPhoto(1600, 1200);
  const cases = [
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, 'not a JPEG'],
    [Buffer.alloc(0), 415, 'not a JPEG'],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, 'HEIC'],
    [whole.subarray(0, whole.length / 2), 400, 'damaged'],
    [blackPng(9000, 8000), 413, '64 megapixels'],
    [blackPng(900_000, 7), 413, 'wider or higher'],
    [blackPng(8000, 8000, { interlaced: true }), 413, 'interlaced'],
    [Buffer.alloc(photoLimits.bytes + 1), 413, '20 MB'],
  ];
  for (const [bytes, status, cause] of cases) {
    expect(await upload(bytes)).toMatchObject({
      status,
      body: { error: { message: expect.stringContaining(cause) } },
    });
  }
  expect((await upload(whole, 'photo')).status).toBe(400);
  expect((await app.request('POST', '/media', { as, body: {} })).status).toBe(400);
});

it('serves an unattached upload to its uploader alone, and sweeps it after two days', async () => {
  const key = await app.uploadPhoto(as);
  const [attached] = (await app.publishCatch(as)).photoKeys;
  expect((await app.request('GET', `/media/${key}`, { as: await app.createUser() })).status).toBe(404);
  app.clock.advance(2 * dayMs + 1);
  await app.runJobs();
  expect(await app.context.storage.read(fileNameOf(key, 'thumb'))).toBeUndefined();
  expect((await app.request('GET', `/media/${attached}`)).status).toBe(200);
});

it('answers a full disk with 507 and keeps no part of the photo', async () => {
  const before = await app.db.$count(media);
  const write = vi.spyOn(app.context.storage, 'write');
  write.mockRejectedValueOnce(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));
  expect(await upload(await testPhoto())).toMatchObject({
    status: 507,
    body: { error: { code: 'storage_full' } },
  });
  expect(await app.db.$count(media)).toBe(before);
  for (const [name] of write.mock.calls) expect(await app.context.storage.read(name)).toBeUndefined();
});

it('leaves the last of a disk to the database', async () => {
  vi.mocked(statfs).mockResolvedValueOnce({ bsize: 4096, blocks: 2 ** 24, bavail: 2 ** 14 });
  expect((await upload(await testPhoto())).body.error.code).toBe('storage_full');
  expect((await upload(await testPhoto())).status).toBe(200);
});
