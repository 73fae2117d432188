import type {BrowserFileSystem} from './browserFileSystem';

/** The browser's equivalent of the share sheet and the save dialog. */
export function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export function downloadFile(
  fileSystem: BrowserFileSystem,
  path: string,
  mimeType: string,
): void {
  downloadBlob(
    new Blob([fileSystem.readBlob(path)], {type: mimeType}),
    path.slice(path.lastIndexOf('/') + 1),
  );
}
