import {sumBy} from '@/shared/lib/array';
import type {Block} from './document';
import {CONTENT_HEIGHT} from './theme';

interface PositionedBlock {
  block: Block;
  /** Measured from the top of the content area. */
  top: number;
}

export type Page = PositionedBlock[];

/** Throws if a run of blocks joined by `keepWithNext` is taller than a page. */
export function paginateBlocks(blocks: readonly Block[]): Page[] {
  const pages: Page[] = [];
  for (const run of splitIntoRuns(blocks)) {
    const page = pages.at(-1);
    const runHeight = sumBy(
      run,
      ({marginTop = 0, height}) => marginTop + height,
    );
    if (
      page &&
      !run[0]?.startsPage &&
      getBottom(page) + runHeight <= CONTENT_HEIGHT
    ) {
      appendBlocks(page, run);
    } else {
      pages.push(startPage(run));
    }
  }
  return pages;
}

/** Groups the blocks that must share a page. */
function splitIntoRuns(blocks: readonly Block[]): Block[][] {
  const runs: Block[][] = [];
  for (const block of blocks) {
    const run = runs.at(-1);
    if (run?.at(-1)?.keepWithNext) {
      run.push(block);
    } else {
      runs.push([block]);
    }
  }
  return runs;
}

function startPage(run: readonly Block[]): Page {
  const page: Page = [];
  appendBlocks(page, [...(run[0]?.continuationBlocks ?? []), ...run]);
  if (getBottom(page) > CONTENT_HEIGHT) {
    throw new Error(
      `Block height ${getBottom(page)} exceeds CONTENT_HEIGHT ${CONTENT_HEIGHT}`,
    );
  }
  return page;
}

function appendBlocks(page: Page, blocks: readonly Block[]): void {
  for (const block of blocks) {
    const top =
      page.length === 0 ? 0 : getBottom(page) + (block.marginTop ?? 0);
    page.push({block, top});
  }
}

function getBottom(page: Page): number {
  const last = page.at(-1);
  return last ? last.top + last.block.height : 0;
}
