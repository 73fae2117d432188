import {readFileSync} from 'node:fs';
import path from 'node:path';
import type {Reading} from '@/entities/reading/model/candidate';
import {readScan, type ScanMode} from '@/entities/reading/model/readScan';
import type {TextLine} from '@/shared/services/textRecognizer';

export const TODAY = '2027-01-08';

const CHARACTER_WIDTH = 12;
const TEXT_HEIGHT = 22;
const LINE_PITCH = 36;

/** Returns the upright boxes of monospaced `rows` on a tilted page. Two spaces or more separate lines. */
export function typesetLines(
  rows: readonly string[],
  tiltDegrees = 0,
): TextLine[] {
  const slope = Math.tan((tiltDegrees * Math.PI) / 180);
  return rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({0: text, index}) => {
      const x = index * CHARACTER_WIDTH;
      const y = rowIndex * LINE_PITCH;
      const width = text.length * CHARACTER_WIDTH;
      return {
        text,
        x: x - slope * y,
        y: y + Math.min(slope * x, slope * (x + width)),
        width,
        height: TEXT_HEIGHT + Math.abs(slope) * width,
      };
    }),
  );
}

export function readRows(
  rows: readonly string[],
  mode: ScanMode = 'document',
  tiltDegrees = 0,
): Reading {
  const lines = typesetLines(rows, tiltDegrees);
  return readScan({mode, width: 1200, height: 1600, lines}, TODAY);
}

/** Maps each field to the value of its first candidate. */
export function getBestValues(reading: Reading): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(reading).map(([field, [best]]) => [field, best!.value]),
  );
}

/** `fixturePath` is relative to test/fixtures. */
export function loadJsonLines<Item>(fixturePath: string): Item[] {
  return readFileSync(path.join(__dirname, '../fixtures', fixturePath), 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
