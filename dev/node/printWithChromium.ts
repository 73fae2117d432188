import {execFile} from 'node:child_process';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {findChromiumPath} from './chromium';

/** Chromium's sandbox does not start as root, which CI runs as. */
const SANDBOX_FLAGS = process.getuid?.() === 0 ? ['--no-sandbox'] : [];

/** Starts one Chromium process per call, so that callers have no browser to close. */
export async function printWithChromium(html: string): Promise<Buffer> {
  const directory = await fs.mkdtemp(path.join(tmpdir(), 'platebook-print-'));
  const htmlPath = path.join(directory, 'input.html');
  const pdfPath = path.join(directory, 'output.pdf');
  try {
    await fs.writeFile(htmlPath, html);
    await promisify(execFile)(findChromiumPath(), [
      '--headless',
      ...SANDBOX_FLAGS,
      '--disable-gpu',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-extensions',
      '--disable-pdf-tagging',
      '--no-first-run',
      '--no-pdf-header-footer',
      `--user-data-dir=${path.join(directory, 'profile')}`,
      `--print-to-pdf=${pdfPath}`,
      pathToFileURL(htmlPath).href,
    ]);
    return await fs.readFile(pdfPath);
  } finally {
    await fs.rm(directory, {recursive: true, maxRetries: 3});
  }
}
