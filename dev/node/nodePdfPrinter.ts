import {randomUUID} from 'node:crypto';
import type {FileSystem} from '@/shared/services/fileSystem';
import type {PdfPrinter} from '@/shared/services/pdfPrinter';
import {printWithChromium} from './printWithChromium';

export function createNodePdfPrinter(fileSystem: FileSystem): PdfPrinter {
  return {
    async printHtml(html) {
      const path = `${fileSystem.cacheDirectory}/${randomUUID()}.pdf`;
      await fileSystem.writeBytes(path, await printWithChromium(html));
      return path;
    },
  };
}
