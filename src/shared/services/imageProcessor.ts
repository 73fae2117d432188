import {UserFacingError} from '@/shared/lib/errors';

export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegConversion {
  sourcePath: string;
  targetPath: string;
  /** In pixels. A smaller image is not enlarged. */
  maxLongEdge: number;
  /** From 0 to 100. */
  quality: number;
}

export interface ImageProcessor {
  /**
   * Writes a JPEG with upright pixels and no metadata, and resolves to its dimensions.
   * Rejects with an UnreadableImageError if `sourcePath` cannot be decoded.
   */
  convertToJpeg(conversion: JpegConversion): Promise<ImageSize>;
}

export class UnreadableImageError extends UserFacingError {
  constructor(readonly decoderError: unknown) {
    super('That picture could not be opened. Try another one.');
  }
}

/** The rejection handler of an ImageProcessor's decoding step. */
export function throwUnreadableImage(decoderError: unknown): never {
  throw new UnreadableImageError(decoderError);
}
