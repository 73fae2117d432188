import {chunkArray} from '@/shared/lib/array';
import type {Block, Bookmark} from '../document';
import {markup} from '../markup';
import {buildPageNumberLine, type Line, renderLine} from './lines';
import {buildRow, getEqualColumnWidth} from './row';
import {buildHeading} from './text';

const CONTENTS_COLUMN_COUNT = 3;

/** A section without blocks is omitted. */
export interface Section {
  /** Unique within its chapter, and short enough for one line of the contents. */
  title: string;
  startsPage?: boolean;
  blocks: readonly Block[];
}

export function buildSections(sections: readonly Section[]): Block[] {
  return sections.filter(hasBlocks).flatMap(buildSection);
}

/** A list of `sections` with their page numbers, followed by the sections. Once per document. */
export function buildSectionsWithContents(
  sections: readonly Section[],
): Block[] {
  const listedSections = sections.filter(hasBlocks);
  const columns = chunkArray(
    listedSections.map(({title}) => buildContentsLine(title)),
    Math.ceil(listedSections.length / CONTENTS_COLUMN_COUNT),
  ).map(lines => ({width: getEqualColumnWidth(CONTENTS_COLUMN_COUNT), lines}));

  return [
    ...buildSections([
      {title: 'Contents', blocks: buildRow(columns, {marginTop: 8})},
    ]),
    ...listedSections.flatMap(section =>
      addBookmark(buildSection(section), {
        id: section.title,
        title: section.title,
      }),
    ),
  ];
}

/** Attaches `bookmark` to the first of `blocks`. */
export function addBookmark(
  blocks: readonly Block[],
  bookmark: Bookmark,
): Block[] {
  return blocks.map((block, index) =>
    index === 0 ? {...block, bookmark} : block,
  );
}

function hasBlocks({blocks}: Section): boolean {
  return blocks.length > 0;
}

function buildSection({title, startsPage, blocks}: Section): Block[] {
  const continuedHeading = buildHeading(`${title} (continued)`);
  return [
    ...buildHeading(title).map(block => ({...block, startsPage})),
    ...blocks.map(({continuationBlocks = [], ...block}) => ({
      ...block,
      continuationBlocks: [...continuedHeading, ...continuationBlocks],
    })),
  ];
}

function buildContentsLine(title: string): Line {
  const pageNumberLine = buildPageNumberLine(title);
  return {
    height: pageNumberLine.height,
    render: context =>
      markup`<div class="contents-entry">${renderLine(title, 'body')}<div class="leader"></div>${pageNumberLine.render(context)}</div>`,
  };
}
