import {PLATE_FONT_FAMILY} from '@/components/ui/theme/tokens';
import {listVisibleMarks} from '@/entities/handover/model/damage';
import type {Handover} from '@/entities/handover/model/handover';
import {
  drawOutline,
  OUTLINE_FONT_SIZE,
} from '@/entities/handover/model/outline/drawOutline';
import {OUTLINE_SIZE} from '@/entities/handover/model/outline/outline';
import {
  SIGNATURE_SIZE,
  SIGNATURE_STROKE_WIDTH,
} from '@/entities/handover/model/signature';
import type {Stop} from '@/entities/job/model/job';
import type {Line} from '@/shared/pdf/blocks/lines';
import {type Markup, markup} from '@/shared/pdf/markup';
import {COLORS} from '@/shared/pdf/theme';
import type {ImageSize} from '@/shared/services/imageProcessor';

const OUTLINE_HEIGHT = 270;
const SIGNATURE_HEIGHT = 84;

export function buildOutlineDrawing(handover: Handover, stop: Stop): Line {
  const {paths, texts} = drawOutline(
    handover.bodyType,
    listVisibleMarks(handover, stop),
    COLORS,
  );
  return buildDrawing(OUTLINE_SIZE, OUTLINE_HEIGHT, [
    ...paths.map(
      ({d, fill, stroke, transform = ''}) =>
        markup`<path d="${d}" fill="${fill}" stroke="${stroke}" transform="${transform}"/>`,
    ),
    ...texts.map(
      ({text, x, y, fill}) => markup`
        <text x="${x}" y="${y}" fill="${fill}" text-anchor="middle"
          font-family="${PLATE_FONT_FAMILY}" font-size="${OUTLINE_FONT_SIZE}">${text}</text>`,
    ),
  ]);
}

export function buildSignatureDrawing(pathData: string): Line {
  return buildDrawing(SIGNATURE_SIZE, SIGNATURE_HEIGHT, [
    markup`<path d="${pathData}" fill="none" stroke="${COLORS.foreground}" stroke-width="${SIGNATURE_STROKE_WIDTH}"/>`,
  ]);
}

function buildDrawing(
  viewBox: ImageSize,
  height: number,
  shapes: readonly Markup[],
): Line {
  const width = (height * viewBox.width) / viewBox.height;
  return {
    height,
    render: () => markup`
      <svg style="display: block" width="${width}" height="${height}" viewBox="0 0 ${viewBox.width} ${viewBox.height}"
        stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`,
  };
}
