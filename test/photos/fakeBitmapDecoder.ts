import sharp, {type Sharp} from 'sharp';
import type {Bitmap, BitmapDecoder} from '@/shared/images/bitmapImageProcessor';

/** Behaves as react-native-nitro-image's source does on `platform`, and tracks undisposed bitmaps. */
export function createFakeBitmapDecoder(platform: 'android' | 'ios') {
  const liveBitmaps = new Set<Bitmap>();
  const resizeFactors: number[] = [];

  async function createBitmap(image: Sharp): Promise<Bitmap> {
    const {data, info} = await image.raw().toBuffer({resolveWithObject: true});
    const openPixels = () => sharp(data, {raw: info});
    const bitmap: Bitmap = {
      width: info.width,
      height: info.height,
      resizeAsync(width, height) {
        resizeFactors.push(info.width / width);
        return createBitmap(openPixels().resize(width, height, {fit: 'fill'}));
      },
      mirrorHorizontallyAsync: () => createBitmap(openPixels().flop()),
      rotateAsync: degrees => createBitmap(openPixels().rotate(degrees)),
      async saveToFileAsync(path, _format, quality) {
        await openPixels().jpeg({quality}).toFile(path);
      },
      dispose: () => liveBitmaps.delete(bitmap),
    };
    liveBitmaps.add(bitmap);
    return bitmap;
  }

  const decoder: BitmapDecoder = {
    appliesExifOrientation: platform === 'ios',
    decodeFile: path =>
      createBitmap(sharp(path, {autoOrient: platform === 'ios'})),
  };
  return {decoder, liveBitmaps, resizeFactors};
}
