import type {FilePicker} from '@/shared/services/filePicker';
import type {BrowserFileSystem} from './browserFileSystem';
import {downloadFile} from './downloadFile';

export function createBrowserFilePicker(
  fileSystem: BrowserFileSystem,
): FilePicker {
  return {
    async pickImages(maxCount) {
      const files = await chooseFiles('image/*', maxCount > 1);
      return Promise.all(
        files.slice(0, maxCount).map(async file => ({
          path: await fileSystem.writeTemporaryBlob(file, file.name),
        })),
      );
    },
    // Ignores the filter, as some Android document providers do.
    async pickDocument() {
      const [file] = await chooseFiles('', false);
      if (!file) {
        return null;
      }
      return {
        path: await fileSystem.writeTemporaryBlob(file, file.name),
        fileName: file.name,
        mimeType: file.type || null,
      };
    },
    async saveDocument(path, mimeType) {
      downloadFile(fileSystem, path, mimeType);
      return true;
    },
  };
}

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      accept,
      multiple,
    });
    function handleClose(): void {
      resolve([...(input.files ?? [])]);
      input.remove();
    }
    input.onchange = handleClose;
    input.oncancel = handleClose;
    document.body.append(input);
    input.click();
  });
}
