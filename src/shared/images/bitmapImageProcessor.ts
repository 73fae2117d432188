import pLimit from 'p-limit';
import type {FileSystem} from '@/shared/services/fileSystem';
import {
  type ImageProcessor,
  type ImageSize,
  type JpegConversion,
  throwUnreadableImage,
} from '@/shared/services/imageProcessor';
import {readExif} from './exif';
import {fitLongEdge, getLongEdge} from './imageSize';

/** A decoded image. A subset of react-native-nitro-image's `Image`. */
export interface Bitmap extends Readonly<ImageSize> {
  resizeAsync(width: number, height: number): Promise<Bitmap>;
  mirrorHorizontallyAsync(): Promise<Bitmap>;
  /** `degrees` is clockwise. */
  rotateAsync(degrees: number): Promise<Bitmap>;
  saveToFileAsync(path: string, format: 'jpg', quality: number): Promise<void>;
  dispose(): void;
}

export interface BitmapDecoder {
  /** True on iOS. Android's decoder ignores the tag. */
  appliesExifOrientation: boolean;
  decodeFile(path: string): Promise<Bitmap>;
}

type Transform = (bitmap: Bitmap) => Promise<Bitmap>;

const mirror: Transform = bitmap => bitmap.mirrorHorizontallyAsync();

function rotateBy(degrees: number): Transform {
  return bitmap => bitmap.rotateAsync(degrees);
}

function resizeTo({width, height}: ImageSize): Transform {
  return bitmap => bitmap.resizeAsync(width, height);
}

/** The transforms that make pixels upright, by EXIF orientation. */
const ORIENTATION_TRANSFORMS: Record<number, Transform[]> = {
  2: [mirror],
  3: [rotateBy(180)],
  4: [mirror, rotateBy(180)],
  5: [mirror, rotateBy(270)],
  6: [rotateBy(90)],
  7: [mirror, rotateBy(90)],
  8: [rotateBy(270)],
};

/**
 * Shrinks by at most half in each step, because Android's bilinear filter aliases beyond that.
 * There is always a final step, because on iOS it is drawing that makes the pixels upright.
 */
function planResizes(size: ImageSize, maxLongEdge: number): Transform[] {
  const longEdges = [maxLongEdge];
  for (let edge = maxLongEdge * 2; edge < getLongEdge(size); edge *= 2) {
    longEdges.unshift(edge);
  }
  return longEdges.map(longEdge => resizeTo(fitLongEdge(size, longEdge)));
}

/** The phone's ImageProcessor, over any `decoder`. */
export function createBitmapImageProcessor(
  decoder: BitmapDecoder,
  fileSystem: FileSystem,
): ImageProcessor {
  // A decoded 12-megapixel photo takes 48 MB.
  const runSerially = pLimit(1);

  async function planOrientation(path: string): Promise<Transform[]> {
    if (decoder.appliesExifOrientation) {
      return [];
    }
    const {orientation} = await readExif(fileSystem, path);
    return ORIENTATION_TRANSFORMS[orientation] ?? [];
  }

  async function convertToJpeg({
    sourcePath,
    targetPath,
    maxLongEdge,
    quality,
  }: JpegConversion): Promise<ImageSize> {
    let bitmap = await decoder
      .decodeFile(sourcePath)
      .catch(throwUnreadableImage);
    // Disposed together, because a transform that changes nothing shares its input's pixels.
    const bitmaps = [bitmap];
    try {
      const transforms = [
        ...planResizes(bitmap, maxLongEdge),
        ...(await planOrientation(sourcePath)),
      ];
      for (const transform of transforms) {
        bitmap = await transform(bitmap);
        bitmaps.push(bitmap);
      }
      await bitmap.saveToFileAsync(targetPath, 'jpg', quality);
      return {width: bitmap.width, height: bitmap.height};
    } finally {
      bitmaps.forEach(usedBitmap => usedBitmap.dispose());
    }
  }

  return {convertToJpeg: conversion => runSerially(convertToJpeg, conversion)};
}
