import PdfThumbnail from 'react-native-pdf-thumbnail';
import {
  EncryptedPdfError,
  type PdfRenderer,
} from '@/shared/services/pdfRenderer';
import {convertPathToUri, convertUriToPath} from './fileUri';

export const devicePdfRenderer: PdfRenderer = {
  getPageCount: path =>
    PdfThumbnail.getPageCount(convertPathToUri(path)).catch(
      (error: {code?: string}) => {
        throw error.code === 'PASSWORD_REQUIRED'
          ? new EncryptedPdfError()
          : error;
      },
    ),

  async renderPage({path, pageIndex, longEdge, quality}) {
    const {uri} = await PdfThumbnail.generate(
      convertPathToUri(path),
      pageIndex,
      quality,
      longEdge,
    );
    return convertUriToPath(uri);
  },
};
