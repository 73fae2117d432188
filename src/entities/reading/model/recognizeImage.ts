import type {ImageStorage} from '@/shared/files/imageStorage';
import type {ImageSize} from '@/shared/services/imageProcessor';
import type {TextLine, TextRecognizer} from '@/shared/services/textRecognizer';

/** About 220 pixels per inch on an A4 page. */
const RECOGNITION_FORMAT = {maxLongEdge: 2600, quality: 95};

export interface RecognitionServices extends ImageStorage {
  textRecognizer: TextRecognizer;
}

export interface RecognizedImage extends ImageSize {
  /** A temporary upright JPEG, to which the boxes of `lines` refer. */
  path: string;
  lines: TextLine[];
}

/** Recognizes the text of any image file. The caller removes both `sourcePath` and the result's `path`. */
export async function recognizeImage(
  {fileStore, fileSystem, imageProcessor, textRecognizer}: RecognitionServices,
  sourcePath: string,
): Promise<RecognizedImage> {
  const path = fileStore.createTemporaryPath('jpg');
  try {
    const size = await imageProcessor.convertToJpeg({
      sourcePath,
      targetPath: path,
      ...RECOGNITION_FORMAT,
    });
    return {...size, path, lines: await textRecognizer.recognizeLines(path)};
  } catch (error) {
    await fileSystem.removePath(path);
    throw error;
  }
}
