/** An upright bounding box in pixels, measured from the top left of the image. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextLine extends BoundingBox {
  text: string;
}

export interface TextRecognizer {
  /** Runs on the device. The image must have upright pixels. Lines are not in reading order. */
  recognizeLines(imagePath: string): Promise<TextLine[]>;
}
