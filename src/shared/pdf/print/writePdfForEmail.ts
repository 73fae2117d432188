import {throwIfAborted} from '@/shared/lib/abort';
import {sumBy} from '@/shared/lib/array';
import type {ImageSettings} from '../document';
import {COMPACT_IMAGE_SETTINGS, MAX_EMAIL_BYTE_COUNT} from '../limits';
import {measureSizeRatio} from './images';
import type {DocumentPlan} from './planDocument';
import type {PrintTask} from './printTask';
import {type PdfFile, writePdf} from './writePdf';

/** A document with more images always uses COMPACT_IMAGE_SETTINGS. */
const MAX_FULL_SIZE_IMAGE_COUNT = 100;
const SAMPLE_COUNT = 3;

/** Largest first. Null embeds the stored files unchanged. */
const CANDIDATE_SETTINGS: (ImageSettings | null)[] = [
  null,
  ...[2560, 2320, 2080, 1840].map(maxLongEdge => ({
    ...COMPACT_IMAGE_SETTINGS,
    maxLongEdge,
  })),
];

/**
 * Prints with the largest images that keep the file within MAX_EMAIL_BYTE_COUNT, or else with
 * COMPACT_IMAGE_SETTINGS. A candidate is printed only if a sample of the images predicts a fit.
 */
export async function writePdfForEmail(
  plan: DocumentPlan,
  task: PrintTask,
): Promise<PdfFile> {
  const paths = await listImagePaths(plan);
  if (paths.length > MAX_FULL_SIZE_IMAGE_COUNT) {
    return writePdf(plan, COMPACT_IMAGE_SETTINGS, task);
  }
  const storedByteCount = await sumFileSizes(paths, task);
  const stride = Math.ceil(paths.length / SAMPLE_COUNT);
  const samplePaths = paths.filter((_, index) => index % stride === 0);

  for (const settings of CANDIDATE_SETTINGS) {
    throwIfAborted(task.signal);
    const ratio = settings
      ? await measureSizeRatio(samplePaths, settings, task)
      : 1;
    if (ratio * storedByteCount <= MAX_EMAIL_BYTE_COUNT) {
      const file = await writePdf(plan, settings, task);
      if (file.byteCount <= MAX_EMAIL_BYTE_COUNT) {
        return file;
      }
      await task.fileSystem.removePath(file.path);
    }
  }
  return writePdf(plan, COMPACT_IMAGE_SETTINGS, task);
}

async function listImagePaths({document}: DocumentPlan): Promise<string[]> {
  const paths: string[] = [];
  for (const chapter of document.chapters) {
    for (const {images = []} of await chapter.loadBlocks()) {
      paths.push(...images.map(image => image.path));
    }
  }
  return paths;
}

async function sumFileSizes(
  paths: readonly string[],
  {fileSystem}: PrintTask,
): Promise<number> {
  const fileSizes = await Promise.all(
    paths.map(path => fileSystem.getFileSize(path)),
  );
  return sumBy(fileSizes, fileSize => fileSize ?? 0);
}
