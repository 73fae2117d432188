import {rmSync, statSync, writeFileSync} from 'node:fs';
import sharp from 'sharp';
import {ensureThumbnail, storeImage} from '@/shared/files/imageStorage';
import {
  type ImageProcessor,
  UnreadableImageError,
} from '@/shared/services/imageProcessor';
import {
  createImage,
  getImageStorage,
  listStoredImages,
  readQuadrants,
  UPRIGHT_QUADRANTS,
  writeTemporaryImage,
} from '../support/images';
import {openTestLogbook} from '../support/testDevice';

// The file store warns when a full disk prevents its bookkeeping.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

async function setUpStorage(image = createImage()) {
  const logbook = await openTestLogbook();
  return {
    logbook,
    storage: getImageStorage(logbook),
    sourcePath: await writeTemporaryImage(logbook, image),
  };
}

test('a large image is stored as a JPEG with a long edge of 2560 pixels', async () => {
  const {storage, sourcePath} = await setUpStorage(
    createImage(1000, 4000).png(),
  );

  const image = await storeImage(storage, sourcePath);

  const path = storage.fileStore.getAbsolutePath(image.filePath);
  const size = {width: 640, height: 2560};
  expect(await sharp(path).metadata()).toMatchObject({...size, format: 'jpeg'});
  expect(image).toMatchObject({...size, byteCount: statSync(path).size});
});

test('location data is removed', async () => {
  const {storage, sourcePath} = await setUpStorage(
    createImage().withExif({
      IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '53/1 47/1 0/1'},
    }),
  );

  const {filePath} = await storeImage(storage, sourcePath);

  expect(await sharp(sourcePath).metadata()).toHaveProperty('exif');
  expect(
    await sharp(storage.fileStore.getAbsolutePath(filePath)).metadata(),
  ).not.toHaveProperty('exif');
});

test('an unreadable image leaves no file', async () => {
  const {logbook, storage, sourcePath} = await setUpStorage();
  writeFileSync(sourcePath, 'not an image');

  await expect(storeImage(storage, sourcePath)).rejects.toBeInstanceOf(
    UnreadableImageError,
  );

  expect(listStoredImages(logbook)).toEqual([]);
});

test.each([
  ['image', 1],
  ['thumbnail', 2],
])(
  'a disk that fills while the %s is written leaves no file',
  async (_name, failingCallNumber) => {
    const {logbook, storage, sourcePath} = await setUpStorage();
    let callCount = 0;
    const imageProcessor: ImageProcessor = {
      async convertToJpeg(conversion) {
        if (++callCount === failingCallNumber) {
          writeFileSync(conversion.targetPath, 'partial');
          logbook.conditions.setState({isDiskFull: true});
        }
        return storage.imageProcessor.convertToJpeg(conversion);
      },
    };

    await expect(
      storeImage({...storage, imageProcessor}, sourcePath),
    ).rejects.toThrow('ENOSPC');

    expect(listStoredImages(logbook)).toEqual([]);
  },
);

test('a missing thumbnail is regenerated', async () => {
  const {storage, sourcePath} = await setUpStorage();
  const {filePath} = await storeImage(storage, sourcePath);
  rmSync(storage.fileStore.getThumbnailPath(filePath));

  const thumbnailPath = await ensureThumbnail(storage, filePath);

  expect(await readQuadrants(thumbnailPath!)).toEqual(UPRIGHT_QUADRANTS);
});

test('a surviving thumbnail does not hide that its image is missing', async () => {
  const {storage, sourcePath} = await setUpStorage();
  const {filePath} = await storeImage(storage, sourcePath);
  rmSync(storage.fileStore.getAbsolutePath(filePath));

  expect(await ensureThumbnail(storage, filePath)).toBeNull();
});
