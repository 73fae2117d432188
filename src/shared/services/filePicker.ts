/** A temporary copy, which the caller moves or removes. */
export interface PickedDocument {
  path: string;
  fileName: string;
  mimeType: string | null;
}

/** A temporary copy with its EXIF data, which the caller moves or removes. */
export interface PickedImage {
  path: string;
}

export interface FilePicker {
  /** Resolves to an empty array on cancellation. */
  pickImages(maxCount: number): Promise<PickedImage[]>;
  /** Resolves to null on cancellation. */
  pickDocument(
    filter: 'pdfOrImage' | 'anyFile',
  ): Promise<PickedDocument | null>;
  /** Copies the file to a location that the user chooses. Resolves to false on cancellation. */
  saveDocument(path: string, mimeType: string): Promise<boolean>;
}
