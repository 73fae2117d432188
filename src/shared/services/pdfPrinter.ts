export interface PdfPrinter {
  /**
   * Prints self-contained `html` on A4 without margins. Calls must not overlap.
   * Resolves to the path of a temporary PDF, which the caller removes.
   */
  printHtml(html: string): Promise<string>;
}
