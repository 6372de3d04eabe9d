import { photoLimits } from '@petri/contract/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { captureOf } from './capture';
import {
  fittedSize,
  PhotoError,
  type ChosenPhoto,
  type CompressedPhoto,
  type PhotoChoice,
  type PhotoSource,
} from './photoTypes';

// Full quality here, since the one lossy step comes after shrinking.
const options: Picker.ImagePickerOptions = { mediaTypes: 'images', exif: true, quality: 1 };

async function compress(asset: Picker.ImagePickerAsset): Promise<CompressedPhoto> {
  const context = ImageManipulator.manipulate(asset.uri);
  const rendered = [];
  try {
    // The picker's width and height may be those before turning, so measure the decoded picture.
    const upright = await context.renderAsync().catch((cause: unknown) => {
      throw new PhotoError(/hei[cf]$/i.test(asset.mimeType ?? asset.uri) ? 'heic' : 'unreadable', cause);
    });
    rendered.push(upright);
    const fitted = await context.resize(fittedSize(upright)).renderAsync();
    rendered.push(fitted);
    const { uri } = await fitted
      .saveAsync({ format: SaveFormat.JPEG, compress: photoLimits.jpegQuality })
      .catch((cause: unknown) => {
        throw new PhotoError('diskFull', cause);
      });
    return { uri, data: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
  } finally {
    for (const held of [context, ...rendered]) held.release();
  }
}

function photosOf(result: Picker.ImagePickerResult): ChosenPhoto[] {
  return (result.assets ?? []).map((asset) => ({
    capture: async () => captureOf(asset.exif ?? {}),
    compress: () => compress(asset),
  }));
}

/** Opens camera or gallery. Cancelling gives no photos. */
export async function choosePhotos(source: PhotoSource, limit: number): Promise<PhotoChoice> {
  if (source === 'camera' && (await Picker.requestCameraPermissionsAsync()).granted) {
    return { source, photos: photosOf(await Picker.launchCameraAsync(options)) };
  }
  const result = await Picker.launchImageLibraryAsync({
    ...options,
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return { source: 'gallery', photos: photosOf(result) };
}

/** What was chosen just before Android ended the app to make room for the camera. */
export async function interruptedPhotos(): Promise<ChosenPhoto[]> {
  const result = await Picker.getPendingResultAsync();
  return result && 'assets' in result ? photosOf(result) : [];
}
