import { usePhotoText } from '@/locales/photos';
import { api } from '../api';
import { choosePhotos } from './choosePhotos';
import { PhotoError, type CompressedPhoto, type PhotoSource } from './photoTypes';
import { sendPhoto } from './sendPhoto';

/** Lets the user choose one photo and compresses it. Null if they cancel. */
export async function pickPhoto(source: PhotoSource): Promise<CompressedPhoto | null> {
  const [chosen] = (await choosePhotos(source, 1)).photos;
  return chosen ? chosen.compress() : null;
}

/** Gives the key by which the photo is attached to something. */
export function uploadPhoto(photo: CompressedPhoto): Promise<string> {
  return sendPhoto(api, photo.data);
}

/** Why a picture could not be taken over, or null for any other error. */
export function photoProblemText(error: unknown): string | null {
  return error instanceof PhotoError ? usePhotoText.now(error.problem) : null;
}
