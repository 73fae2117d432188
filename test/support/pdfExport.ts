import {readdirSync} from 'node:fs';
import type {Report} from '@/entities/report/model/report';
import {buildJobReport} from '@/features/pdf-export/model/jobReport';
import type {Block} from '@/shared/pdf/document';
import {CONTENT_WIDTH, SIDE_MARGIN} from '@/shared/pdf/theme';
import {exportReport} from '../../dev/node/exportReport';
import {type ParsedPdf, readPdf} from './readPdf';
import type {openTestLogbook} from './testDevice';

const POINTS_PER_PIXEL = 0.75;
const ROUNDING_TOLERANCE_POINTS = 2;

export type TestLogbook = Awaited<ReturnType<typeof openTestLogbook>>;
export type JobPdf = Awaited<ReturnType<typeof exportJobPdf>>;

/** Prints the job's PDF with Chromium, and reads it back. */
export async function exportJobPdf(logbook: TestLogbook, jobId: string) {
  const file = await exportReport(logbook, context =>
    buildJobReport(jobId, context),
  );
  return {...file, ...(await readPdf(file.path))};
}

export async function buildTestReport(
  blocksByChapter: Block[][],
): Promise<Report> {
  return {
    baseName: 'test',
    title: 'Test',
    imageSettings: 'fitEmail',
    chapters: blocksByChapter.map(blocks => ({
      title: 'Test',
      loadBlocks: async () => blocks,
    })),
  };
}

export function listCachedFiles({services}: TestLogbook) {
  return readdirSync(services.fileSystem.cacheDirectory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}

/** Expects A4 sheets with "Page n of m", and no text beyond the right margin or below the footer. */
export function expectWellFormedPages({pages}: ParsedPdf) {
  const maxRight =
    (SIDE_MARGIN + CONTENT_WIDTH) * POINTS_PER_PIXEL +
    ROUNDING_TOLERANCE_POINTS;
  pages.forEach(({runs, size}, pageIndex) => {
    const footer = runs.find(
      run => run.text === `Page ${pageIndex + 1} of ${pages.length}`,
    );
    const overflowingRuns = runs
      .filter(run => run.text !== 'Free version')
      .filter(run => run.right > maxRight || run.baseline < footer!.baseline);

    expect([size.width, size.height].map(Math.round)).toEqual([595, 842]);
    expect(overflowingRuns).toEqual([]);
  });
}

/** Expects the contents to list exactly `titles`, each with the page that has its heading. */
export function expectAccurateContents(
  {pages, outline}: ParsedPdf,
  titles: string[],
) {
  // The first page also has the title in the contents, so the heading is the last match.
  const entries = titles.map(title => ({
    title,
    pageNumber:
      pages.findLastIndex(page => page.runs.some(run => run.text === title)) +
      1,
  }));
  const contents = entries
    .map(({title, pageNumber}) => `${title} ${pageNumber}`)
    .join(' ');

  expect(pages[0]!.text).toContain(`Contents ${contents} ${titles[0]}`);
  expect(outline).toEqual(entries);
}
