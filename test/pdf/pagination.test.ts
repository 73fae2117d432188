import fc from 'fast-check';
import {buildSections} from '@/shared/pdf/blocks/sections';
import {buildTable} from '@/shared/pdf/blocks/table';
import type {Block} from '@/shared/pdf/document';
import {markup} from '@/shared/pdf/markup';
import {type Page, paginateBlocks} from '@/shared/pdf/paginate';
import {CONTENT_HEIGHT} from '@/shared/pdf/theme';

function buildBlock(height: number, marginTop = 0): Block {
  return {height, marginTop, render: () => markup``};
}

function getPageText(page: Page) {
  return page
    .map(({block}) =>
      block.render({getPageNumber: () => 1, getImageUri: () => null}),
    )
    .join(' ')
    .replace(/<[^>]*>/g, '');
}

function paginateTable(rowCount: number) {
  const blocks = buildTable({
    columns: [{title: 'Header', weight: 1}],
    rows: new Array(rowCount).fill(['Row']),
    totalRow: ['Total'],
  });
  return paginateBlocks(buildSections([{title: 'Legs', blocks}])).map(
    getPageText,
  );
}

const blockArbitrary = fc
  .tuple(fc.integer({min: 1, max: 600}), fc.nat(20))
  .map(([height, marginTop]) => buildBlock(height, marginTop));
const blocksArbitrary = fc
  .array(fc.record({title: fc.lorem(), blocks: fc.array(blockArbitrary)}))
  .map(buildSections);

test('blocks neither overlap nor leave the content area', () => {
  fc.assert(
    fc.property(blocksArbitrary, blocks => {
      for (const page of paginateBlocks(blocks)) {
        page.forEach(({top, block}, index) => {
          expect(top + block.height).toBeLessThanOrEqual(
            page[index + 1]?.top ?? CONTENT_HEIGHT,
          );
        });
      }
    }),
  );
});

test('every block is positioned once, in order', () => {
  fc.assert(
    fc.property(blocksArbitrary, blocks => {
      const indexes = paginateBlocks(blocks)
        .flat()
        .map(({block}) => blocks.indexOf(block))
        .filter(index => index !== -1);

      expect(indexes).toEqual([...blocks.keys()]);
    }),
  );
});

test('a heading never ends a page', () => {
  fc.assert(
    fc.property(blocksArbitrary, blocks => {
      for (const page of paginateBlocks(blocks)) {
        expect(page.at(-1)!.block.keepWithNext).toBeFalsy();
      }
    }),
  );
});

test('a table repeats its heading and header on the next page', () => {
  expect(paginateTable(40)[1]).toMatch(/^Legs \(continued\) Header Row/);
});

test('a total shares its page with the last two rows', () => {
  for (let rowCount = 2; rowCount <= 70; rowCount++) {
    expect(paginateTable(rowCount).at(-1)).toMatch(/Row Row Total$/);
  }
});

test('a block taller than a page is an error', () => {
  expect(() => paginateBlocks([buildBlock(CONTENT_HEIGHT + 1)])).toThrow(
    'exceeds CONTENT_HEIGHT',
  );
});
