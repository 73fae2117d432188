import {chunkArray} from '@/shared/lib/array';
import type {Block, DocumentImage} from '../document';
import {markup} from '../markup';
import {buildLines, type Line} from './lines';
import {buildRow, getEqualColumnWidth} from './row';

const CAPTION_GAP = 5;
const PLACEHOLDER_PADDING = 12;

const GRID_LAYOUTS = {
  // Three rows fit on a page, even if each has a heading and a caption.
  largePhotos: {columnCount: 2, frameHeight: 232},
  smallPhotos: {columnCount: 3, frameHeight: 160},
  receipts: {columnCount: 3, frameHeight: 284},
};

export type GridLayoutName = keyof typeof GRID_LAYOUTS;

export interface GridItem {
  image: DocumentImage;
  caption: string;
  /** Smaller text below the caption. */
  detail: string;
}

/** Each image is scaled to fit its frame, and is never cropped. */
export function buildImageGrid(
  items: readonly GridItem[],
  layoutName: GridLayoutName,
): Block[] {
  const {columnCount, frameHeight} = GRID_LAYOUTS[layoutName];
  const width = getEqualColumnWidth(columnCount);

  return chunkArray(items, columnCount).flatMap(rowItems => {
    const columns = rowItems.map(({image, caption, detail}) => ({
      width,
      lines: [
        buildFrame(image, width, frameHeight),
        ...buildLines(caption, 'body', width),
        ...buildLines(detail, 'label', width),
      ],
    }));
    const images = rowItems.map(item => item.image);
    // Any later block holds only the rest of a long caption.
    return buildRow(columns, {marginTop: 10}).map((block, index) =>
      index === 0 ? {...block, images} : block,
    );
  });
}

function buildFrame(image: DocumentImage, width: number, height: number): Line {
  const style = `height: ${height}px; margin-bottom: ${CAPTION_GAP}px`;
  return {
    height: height + CAPTION_GAP,
    render(context) {
      const uri = context.getImageUri(image);
      if (uri !== null) {
        return markup`<img class="frame" style="${style}" alt="${image.name}" src="${uri}">`;
      }
      const textWidth = width - 2 * PLACEHOLDER_PADDING;
      const lines = [
        ...buildLines('File missing or unreadable', 'strong', textWidth),
        ...buildLines(image.name, 'label', textWidth),
      ];
      return markup`<div class="frame placeholder" style="${style}">${lines.map(line => line.render(context))}</div>`;
    },
  };
}
