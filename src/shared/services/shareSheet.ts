export interface ShareSheet {
  /**
   * `path` must be in the cache directory. Resolves when the sheet closes, also on cancellation.
   * The receiving app may read the file after that, so the caller must not remove it.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
