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
  /** Writes a JPEG with upright pixels and no metadata, and resolves to its dimensions. */
  convertToJpeg(conversion: JpegConversion): Promise<ImageSize>;
}
