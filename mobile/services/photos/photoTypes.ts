import { photoEdges } from '@petri/contract/media';
import type { Capture } from './capture';

export type PhotoSource = 'camera' | 'gallery';

/** A JPEG as a multipart field takes it: its bytes on the web, its place on a phone. */
export type PhotoData = Blob | { uri: string; name: string; type: string };

/** An upright JPEG of at most 2048 px without metadata. It lasts until the app ends. */
export interface CompressedPhoto {
  uri: string;
  data: PhotoData;
}

/** A picture as the angler chose it. Compressing takes a while and much memory, so do one at a time. */
export interface ChosenPhoto {
  capture(): Promise<Capture>;
  compress(): Promise<CompressedPhoto>;
}

export interface PhotoChoice {
  photos: ChosenPhoto[];
  /** Where they came from, which is the gallery if the camera was denied. */
  source: PhotoSource;
}

export type PhotoProblem = 'heic' | 'unreadable' | 'tooLarge' | 'diskFull';

export class PhotoError extends Error {
  constructor(
    readonly problem: PhotoProblem,
    cause?: unknown,
  ) {
    super(`Photo refused: ${problem}`, { cause });
  }
}

/** The size to which a picture shrinks. A small one is never enlarged. */
export function fittedSize({ width, height }: { width: number; height: number }): {
  width: number;
  height: number;
} {
  const scale = Math.min(1, photoEdges.full / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
