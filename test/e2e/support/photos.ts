import type {Locator} from '@playwright/test';
import type {Phone} from './phone';

export function getPhotoTiles(container: Locator) {
  return container.getByRole('button', {name: /^\S+ photo, /});
}

export async function takePhotos(phone: Phone, photoCount: number) {
  for (let index = 0; index < photoCount; index++) {
    await phone.tapButton('Take photo');
  }
}

export async function pickImages(phone: Phone, images: readonly Buffer[]) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Pick from library');
  await (
    await fileChooser
  ).setFiles(
    images.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

/** Blocks image conversion until the returned function is called. */
export async function pauseImageProcessor({page}: Phone) {
  const resume = await page.evaluateHandle(() => {
    const {imageProcessor} = platebookDev.runtime.services;
    const {convertToJpeg} = imageProcessor;
    let resolveResumed = () => {};
    const resumed = new Promise<void>(resolve => (resolveResumed = resolve));
    imageProcessor.convertToJpeg = conversion =>
      resumed.then(() => convertToJpeg(conversion));
    return resolveResumed;
  });
  return () => resume.evaluate(resolveResumed => resolveResumed());
}

/** The absolute path of each photo's file, oldest first. */
export function listPhotoPaths({page}: Phone) {
  return page.evaluate(async () => {
    const {database, fileStore} = await platebookDev.runtime.getLogbook();
    const rows = await database.query<{filePath: string}>(
      'SELECT filePath FROM photos ORDER BY rowid',
    );
    return rows.map(({filePath}) => fileStore.getAbsolutePath(filePath));
  });
}
