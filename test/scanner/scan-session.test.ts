import {copyFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import type {ScanMode} from '@/entities/reading/model/readScan';
import {createScanSession} from '@/features/scanner/model/scanSession';
import {getSampleImagePath} from '../../dev/sampleData/sampleImages';
import {openTestLogbook} from '../support/testDevice';

/** Scans a camera whose frames are recognized as `frames`, and aborts during the frame after them. */
async function scanFrames(mode: ScanMode, frames: (string | Error)[]) {
  const {services, fileStore} = await openTestLogbook();
  const controller = new AbortController();
  const framePaths: string[] = [];

  async function capturePhoto() {
    const capturePath = fileStore.createTemporaryPath('jpg');
    copyFileSync(getSampleImagePath('plate-dealer-print.jpg'), capturePath);
    return capturePath;
  }

  async function recognizeLines(imagePath: string) {
    const frame = frames[framePaths.length];
    framePaths.push(imagePath);
    if (frame instanceof Error) {
      throw frame;
    }
    if (frame === undefined) {
      controller.abort();
    }
    return [{text: frame ?? '', x: 0, y: 0, width: 300, height: 20}];
  }

  function listTemporaryFiles() {
    const directory = path.dirname(framePaths[0]!);
    return readdirSync(directory).map(name => path.join(directory, name));
  }

  const session = createScanSession(
    {...services, fileStore, textRecognizer: {recognizeLines}},
    mode,
    '2027-01-20',
  );
  await session.scanCamera({capturePhoto}, controller.signal);
  return {
    session,
    results: session.results.getState(),
    framePaths,
    listTemporaryFiles,
  };
}

test('no frame of a document is kept, whether it is read, fails or is aborted', async () => {
  const {listTemporaryFiles} = await scanFrames('document', [
    'Reg: AB12 CDE',
    new Error('Recognition failed'),
  ]);

  expect(listTemporaryFiles()).toEqual([]);
});

test('a frame that finishes after the abort is not counted', async () => {
  const {results} = await scanFrames('document', []);

  expect(results.frameCount).toBe(0);
});

test('scanning continues after two consecutive failures', async () => {
  const error = new Error('Recognition failed');

  const {results} = await scanFrames('document', [
    error,
    error,
    'Reg: AB12 CDE',
  ]);

  expect(results.reading.reg?.[0]?.value).toBe('AB12CDE');
});

test('scanning rejects after three consecutive failures', async () => {
  const error = new Error('Recognition failed');

  await expect(scanFrames('document', [error, error, error])).rejects.toBe(
    error,
  );
});

test('a receipt keeps only the last frame that shows the offered total', async () => {
  const {framePaths, listTemporaryFiles} = await scanFrames('receipt', [
    'TOTAL £12.40',
    'TOTAL £12.40',
    'TOTAL £72.40',
    '',
  ]);

  expect(listTemporaryFiles()).toEqual([framePaths[1]]);
});

test('a receipt without a total keeps the last frame that shows an amount', async () => {
  const {framePaths, results} = await scanFrames('receipt', [
    'Coffee £3.10',
    '',
  ]);

  expect(results.receipt?.imagePath).toBe(framePaths[0]);
});

test('newly seen amounts are appended to the earlier ones', async () => {
  const {results} = await scanFrames('receipt', [
    'Coffee £3.10',
    'Parking £8.00',
  ]);

  expect(results.receipt?.amounts).toEqual([310, 800]);
});

test('clearing the results removes the receipt’s frame', async () => {
  const {session, listTemporaryFiles} = await scanFrames('receipt', [
    'TOTAL £12.40',
  ]);

  await session.clearResults();

  expect(listTemporaryFiles()).toEqual([]);
});
