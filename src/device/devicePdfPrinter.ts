import {generatePDF} from 'react-native-html-to-pdf';
import type {PdfPrinter} from '@/shared/services/pdfPrinter';

const A4_POINTS = {width: 595, height: 842};

export const devicePdfPrinter: PdfPrinter = {
  async printHtml(html) {
    const {filePath} = await generatePDF({
      html,
      ...A4_POINTS,
      // The iOS defaults are 10 points of padding and a beige page.
      padding: 0,
      bgColor: '#FFFFFF',
    });
    return filePath;
  },
};
