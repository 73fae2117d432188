export interface PdfPageRequest {
  path: string;
  pageIndex: number;
  /** In pixels. The page is scaled up or down to it. */
  longEdge: number;
  /** From 0 to 100. */
  quality: number;
}

export interface PdfRenderer {
  /** Rejects with an EncryptedPdfError if the file needs a password. */
  getPageCount(path: string): Promise<number>;
  /** Resolves to the path of a temporary JPEG on a white background, which the caller removes. */
  renderPage(request: PdfPageRequest): Promise<string>;
}

export class EncryptedPdfError extends Error {
  constructor() {
    super('The PDF requires a password');
  }
}
