import { photoLimits } from '@petri/contract/media';
import { captureOf, type Capture } from './capture';
import {
  fittedSize,
  PhotoError,
  type ChosenPhoto,
  type CompressedPhoto,
  type PhotoChoice,
  type PhotoSource,
} from './photoTypes';

const largestOriginalBytes = 100 * 1024 * 1024;

async function capture(file: File): Promise<Capture> {
  try {
    const { load } = await import('exifreader');
    const { exif, gps } = load(await file.arrayBuffer(), { expanded: true });
    return captureOf({
      DateTimeOriginal: exif?.DateTimeOriginal?.description,
      OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
      GPSLatitude: gps?.Latitude,
      GPSLongitude: gps?.Longitude,
    });
  } catch {
    // Missing or damaged metadata is no reason to refuse a photo.
    return captureOf({});
  }
}

// expo-image-manipulator resamples in JavaScript on the web and freezes the page for seconds a photo.
async function compress(file: File): Promise<CompressedPhoto> {
  if (file.size > largestOriginalBytes) throw new PhotoError('tooLarge');
  const upright = await createImageBitmap(file).catch(async (cause: unknown) => {
    const isHeic = /^ftyp(hei|hev|mif1|msf1)/.test(await file.slice(4, 12).text());
    throw new PhotoError(isHeic ? 'heic' : 'unreadable', cause);
  });
  const { width, height } = fittedSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new PhotoError('tooLarge');
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  const data = await canvas.convertToBlob({ type: 'image/jpeg', quality: photoLimits.jpegQuality });
  return { uri: URL.createObjectURL(data), data };
}

// expo-image-picker drops the whole selection if the browser knows no type for one file, as with HEIC on Windows.
export function choosePhotos(source: PhotoSource, limit: number): Promise<PhotoChoice> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: source === 'gallery' && limit > 1,
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const files = [...(input.files ?? [])];
      input.remove();
      resolve({
        source,
        photos: files.map((file) => ({ capture: () => capture(file), compress: () => compress(file) })),
      });
    };
    input.click();
  });
}

/** A browser hands nothing to a page that it has ended. */
export async function interruptedPhotos(): Promise<ChosenPhoto[]> {
  return [];
}
