import {readExif} from '@/shared/images/exif';
import type {ImageSize} from '@/shared/services/imageProcessor';
import type {Services} from '@/shared/services/services';
import rotatedPlate from './rotatedPlate.json';
import {assertEqual, assertRejects, type ServiceChecks} from './serviceCheck';

/** "AB12 CDE" in the centre of 320 by 96 pixels, stored sideways with EXIF orientation 6. */
const ROTATED_JPEG = Uint8Array.from(atob(rotatedPlate.jpegBase64), character =>
  character.charCodeAt(0),
);

const POSITION_TOLERANCE_PIXELS = 10;

async function convertImage(
  {fileSystem, imageProcessor}: Services,
  directory: string,
  bytes: Uint8Array,
): Promise<ImageSize & {path: string}> {
  const sourcePath = `${directory}/source.jpg`;
  const targetPath = `${directory}/target.jpg`;
  await fileSystem.writeBytes(sourcePath, bytes);
  const size = await imageProcessor.convertToJpeg({
    sourcePath,
    targetPath,
    maxLongEdge: 280,
    quality: 90,
  });
  return {...size, path: targetPath};
}

export const imageProcessorChecks: ServiceChecks = {
  'rotates and scales an image': async (services, directory) => {
    const {width, height} = await convertImage(
      services,
      directory,
      ROTATED_JPEG,
    );
    assertEqual([width, height], [280, 84]);
  },

  'removes the EXIF rotation': async (services, directory) => {
    const {path} = await convertImage(services, directory, ROTATED_JPEG);
    assertEqual((await readExif(services.fileSystem, path)).orientation, 1);
  },

  'rejects a file that is not an image': (services, directory) =>
    assertRejects(
      convertImage(services, directory, new Uint8Array(64)),
      /could not be opened/,
    ),
};

export const textRecognizerChecks: ServiceChecks = {
  'reads a line with its position': async (services, directory) => {
    const image = await convertImage(services, directory, ROTATED_JPEG);
    const lines = await services.textRecognizer.recognizeLines(image.path);
    const centeredLines = lines.filter(
      ({x, y, width, height}) =>
        Math.hypot(
          x + (width - image.width) / 2,
          y + (height - image.height) / 2,
        ) < POSITION_TOLERANCE_PIXELS,
    );
    assertEqual(
      centeredLines.map(line => line.text),
      ['AB12 CDE'],
    );
  },
};
