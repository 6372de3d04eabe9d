import type { Wording } from '@petri/contract/language';
import { photoEdges, photoLimits, photoSizes, type PhotoSize } from '@petri/contract/media';
import fastq from 'fastq';
import sharp from 'sharp';
import { ApiError } from '../platform/errors';

// libvips would also open SVG, TIFF and more, each a parser that strangers could reach.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

/** Progressive files cannot be read row by row. This is a JPEG of 50 megapixels. */
const mostBytesDecodedWhole = 300 * 2 ** 20;
const heifBrand = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/;

function unsupported(upload: Buffer): ApiError {
  const wording = heifBrand.test(upload.toString('latin1', 4, 12))
    ? {
        en: 'This photo is in HEIC format. Save it as JPEG and try again.',
        de: 'Dieses Foto ist im HEIC-Format. Speichere es als JPEG und versuche es erneut.',
      }
    : {
        en: 'The file is not a JPEG, PNG or WebP photo.',
        de: 'Die Datei ist kein JPEG-, PNG- oder WebP-Foto.',
      };
  return new ApiError(415, 'unsupported_photo', wording);
}

const tooLarge = (wording: Wording): ApiError => new ApiError(413, 'photo_too_large', wording);

async function assertWithinLimits(upload: Buffer): Promise<void> {
  const size = await Promise.resolve()
    .then(() => sharp(upload, { limitInputPixels: false }).metadata())
    .catch(() => Promise.reject(unsupported(upload)));
  const pixels = size.width * size.height;
  const megapixels = photoLimits.pixels / 1e6;
  if (pixels > photoLimits.pixels) {
    throw tooLarge({
      en: `The photo has more than ${megapixels} megapixels.`,
      de: `Das Foto hat mehr als ${megapixels} Megapixel.`,
    });
  }
  // Decoders hold many whole rows, so a thin strip within the pixel limit would take gigabytes.
  if (Math.max(size.width, size.height) > photoLimits.edge) {
    throw tooLarge({
      en: `The photo is wider or higher than ${photoLimits.edge} pixels.`,
      de: `Das Foto ist breiter oder höher als ${photoLimits.edge} Pixel.`,
    });
  }
  const bytesPerSample = size.format === 'jpeg' || size.depth === 'ushort' ? 2 : 1;
  if (size.isProgressive && pixels * size.channels * bytesPerSample > mostBytesDecodedWhole) {
    throw tooLarge({
      en: 'The photo is too large for a progressive or interlaced file. Save it smaller.',
      de: 'Das Foto ist für eine progressive Datei zu groß. Speichere es kleiner.',
    });
  }
}

const fitting = (size: PhotoSize) =>
  ({ width: photoEdges[size], height: photoEdges[size], fit: 'inside', withoutEnlargement: true }) as const;

/** Called when it is the upload's turn. */
export type ReadUpload = () => Promise<Buffer>;
type Renditions = [PhotoSize, Buffer][];

async function render(read: ReadUpload): Promise<Renditions> {
  const upload = await read();
  await assertWithinLimits(upload);
  const { data, info } = await sharp(upload, { failOn: 'error', autoOrient: true })
    .resize(fitting('full'))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw new ApiError(400, 'damaged_photo', {
        en: 'The photo is damaged or incomplete.',
        de: 'Das Foto ist beschädigt oder unvollständig.',
      });
    });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const encode = (size: PhotoSize): Promise<Buffer> =>
    sharp(data, { raw })
      .resize(fitting(size))
      .jpeg({ quality: photoLimits.jpegQuality * 100 })
      .toBuffer();
  const renditions: Renditions = [];
  for (const size of photoSizes) renditions.push([size, await encode(size)]);
  return renditions;
}

// More would multiply the memory, and take all four threads that Node also reads files with.
const rendering = fastq.promise(render, 2);

/** The JPEG of each size: upright, in sRGB, and made from bare pixels so that no metadata survives. */
export function makeRenditions(read: ReadUpload): Promise<Renditions> {
  return rendering.push(read);
}
