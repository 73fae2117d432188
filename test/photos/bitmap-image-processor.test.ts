import {writeFileSync} from 'node:fs';
import type {Sharp} from 'sharp';
import {createBitmapImageProcessor} from '@/shared/images/bitmapImageProcessor';
import {
  type JpegConversion,
  UnreadableImageError,
} from '@/shared/services/imageProcessor';
import {
  createImage,
  createOrientedImage,
  EXIF_ORIENTATIONS,
  readQuadrants,
  UPRIGHT_QUADRANTS,
  writeTemporaryImage,
} from '../support/images';
import {openTestLogbook} from '../support/testDevice';
import {createFakeBitmapDecoder} from './fakeBitmapDecoder';

async function setUpConversion(
  image: Sharp,
  platform: 'android' | 'ios' = 'android',
) {
  const logbook = await openTestLogbook();
  const fake = createFakeBitmapDecoder(platform);
  const processor = createBitmapImageProcessor(
    fake.decoder,
    logbook.services.fileSystem,
  );
  const paths = {
    sourcePath: await writeTemporaryImage(logbook, image),
    targetPath: logbook.fileStore.createTemporaryPath('jpg'),
  };
  const convertImage = (overrides: Partial<JpegConversion> = {}) =>
    processor.convertToJpeg({
      ...paths,
      maxLongEdge: 60,
      quality: 80,
      ...overrides,
    });
  return {...fake, ...paths, convertImage};
}

describe.each(['android', 'ios'] as const)('on %s', platform => {
  test.each(EXIF_ORIENTATIONS)(
    'EXIF orientation %i becomes upright',
    async orientation => {
      const {convertImage, targetPath} = await setUpConversion(
        createOrientedImage(orientation),
        platform,
      );

      expect(await convertImage()).toEqual({width: 60, height: 30});
      expect(await readQuadrants(targetPath)).toEqual(UPRIGHT_QUADRANTS);
    },
  );
});

test('an image without EXIF data is not rotated', async () => {
  const {convertImage, targetPath} = await setUpConversion(createImage().png());

  await convertImage();

  expect(await readQuadrants(targetPath)).toEqual(UPRIGHT_QUADRANTS);
});

test('a small image is not enlarged', async () => {
  const {convertImage} = await setUpConversion(createImage(40, 20));

  expect(await convertImage()).toEqual({width: 40, height: 20});
});

test('no resize step shrinks by more than half', async () => {
  const {convertImage, resizeFactors} = await setUpConversion(
    createImage(600, 300),
  );

  await convertImage();

  expect(resizeFactors).toEqual([1.25, 2, 2, 2]);
});

test('every bitmap is disposed when saving fails', async () => {
  const {convertImage, liveBitmaps, targetPath} = await setUpConversion(
    createOrientedImage(6),
  );

  await expect(
    convertImage({targetPath: `${targetPath}/missing/image.jpg`}),
  ).rejects.toThrow();

  expect(liveBitmaps.size).toBe(0);
});

test('a file that is not an image is rejected as unreadable', async () => {
  const {convertImage, sourcePath} = await setUpConversion(createImage());
  writeFileSync(sourcePath, 'not an image');

  await expect(convertImage()).rejects.toBeInstanceOf(UnreadableImageError);
});
