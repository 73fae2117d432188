import {fitLongEdge} from '@/shared/images/imageSize';
import {
  type ImageProcessor,
  throwUnreadableImage,
} from '@/shared/services/imageProcessor';
import type {BrowserFileSystem} from './browserFileSystem';

export function createBrowserImageProcessor(
  fileSystem: BrowserFileSystem,
): ImageProcessor {
  /** The browser applies the EXIF orientation. */
  async function decodeFile(path: string): Promise<ImageBitmap> {
    const blob = fileSystem.readBlob(path);
    return createImageBitmap(
      path.endsWith('.svg') ? await loadSvg(blob) : blob,
    );
  }

  return {
    async convertToJpeg({sourcePath, targetPath, maxLongEdge, quality}) {
      const bitmap = await decodeFile(sourcePath).catch(throwUnreadableImage);
      const {width, height} = fitLongEdge(bitmap, maxLongEdge);
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) {
        throw new Error('OffscreenCanvas has no 2D context');
      }
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'medium';
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();
      await fileSystem.writeBlob(
        targetPath,
        await canvas.convertToBlob({
          type: 'image/jpeg',
          quality: quality / 100,
        }),
      );
      return {width, height};
    },
  };
}

/** The sample photos are SVG, which a browser decodes only through an element. */
async function loadSvg(blob: Blob): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(await blob.text())}`;
  await image.decode();
  return image;
}
