import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {promisify} from 'node:util';
import type {FileSystem} from '@/shared/services/fileSystem';
import {
  EncryptedPdfError,
  type PdfRenderer,
} from '@/shared/services/pdfRenderer';

export function createNodePdfRenderer(fileSystem: FileSystem): PdfRenderer {
  return {
    getPageCount: async path => Number(await runRenderer(path)),
    async renderPage({path, pageIndex, longEdge, quality}) {
      const imagePath = `${fileSystem.cacheDirectory}/${randomUUID()}.jpg`;
      await fileSystem.writeBytes(
        imagePath,
        await runRenderer(path, pageIndex, longEdge, quality),
      );
      return imagePath;
    },
  };
}

async function runRenderer(...args: (string | number)[]): Promise<Buffer> {
  try {
    const {stdout} = await promisify(execFile)(
      process.execPath,
      [`${__dirname}/renderPdf.mjs`, ...args.map(String)],
      {encoding: 'buffer', maxBuffer: Infinity},
    );
    return stdout;
  } catch (error) {
    throw String(error).includes('No password given')
      ? new EncryptedPdfError()
      : error;
  }
}
