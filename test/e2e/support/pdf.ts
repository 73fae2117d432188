import {readPdf} from '../../support/readPdf';
import type {Phone} from './phone';

const EXPORT_TIMEOUT_MS = 60_000;

/** Taps the button that opens the share sheet, and reads the PDF that the preview downloads. */
export async function downloadPdf(phone: Phone, buttonName = 'Export PDF') {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download', {timeout: EXPORT_TIMEOUT_MS}),
    phone.getButton(buttonName).click({timeout: EXPORT_TIMEOUT_MS}),
  ]);
  return {
    fileName: download.suggestedFilename(),
    ...(await readPdf(await download.path())),
  };
}
