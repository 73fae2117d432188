import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import type {FilePicker} from '@/shared/services/filePicker';
import {convertPathToUri, convertUriToPath} from './fileUri';

const DEFAULT_FILE_NAME = 'document';

/** The document picker rejects on cancellation. Returns an empty selection for it. */
function handleCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const deviceFilePicker: FilePicker = {
  async pickImages(maxCount) {
    // No resizing, which would drop the EXIF capture time, and no `includeExtra`, which would
    // need the photo library permission on iOS.
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(errorMessage ?? `Image picker error: ${errorCode}`);
    }
    return assets.flatMap(({uri}) =>
      uri ? {path: convertUriToPath(uri)} : [],
    );
  },

  async pickDocument(filter) {
    const [document] = await pick({
      mode: 'import',
      type:
        filter === 'pdfOrImage' ? [types.pdf, types.images] : types.allFiles,
    }).catch(handleCancellation);
    if (!document) {
      return null;
    }
    const [copy] = await keepLocalCopy({
      // The original name may contain `#` or `?`, which react-native-fs parses as URI syntax.
      files: [{uri: document.uri, fileName: DEFAULT_FILE_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(copy.copyError);
    }
    return {
      path: convertUriToPath(copy.localUri),
      fileName: document.name ?? DEFAULT_FILE_NAME,
      mimeType: document.type,
    };
  },

  async saveDocument(path, mimeType) {
    const [result] = await saveDocuments({
      sourceUris: [convertPathToUri(path)],
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      // Without this, iOS moves the file.
      copy: true,
    }).catch(handleCancellation);
    if (result?.error) {
      throw new Error(result.error);
    }
    return result !== undefined;
  },
};
