import { captureOf } from './capture';

test.each([
  [{ DateTimeOriginal: '2026:06:14 06:35:12' }, '2026-06-14T04:35:00.000Z'],
  [{ DateTimeOriginal: '2026:01:14 06:35:12' }, '2026-01-14T05:35:00.000Z'],
  [{ DateTimeOriginal: '2026:06:14 06:35:12', OffsetTimeOriginal: '-05:00' }, '2026-06-14T11:35:00.000Z'],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
  [{}, null],
])('%j was taken at %s', (tags, takenAt) => {
  expect(captureOf(tags).takenAt).toBe(takenAt);
});

test.each([
  [
    { GPSLatitude: 40.4, GPSLongitude: 3.7, GPSLongitudeRef: 'W' },
    { lat: 40.4, lng: -3.7 },
  ],
  [
    { GPSLatitude: 40.4, GPSLongitude: -3.7, GPSLongitudeRef: 'W' },
    { lat: 40.4, lng: -3.7 },
  ],
  [{ GPSLatitude: 0, GPSLongitude: 0 }, null],
  [{ GPSLatitude: NaN, GPSLongitude: 13 }, null],
  [{ GPSLatitude: 52 }, null],
])('%j lies at %j', (tags, position) => {
  expect(captureOf(tags).position).toEqual(position);
});
