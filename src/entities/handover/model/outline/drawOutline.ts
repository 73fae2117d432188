import type {Palette} from '@/components/ui/theme/tokens';
import {type NumberedMark, SIDE_LABELS} from '../damage';
import {buildCirclePath, type Point} from '../geometry';
import type {BodyType} from '../handover';
import {DRAWINGS, VIEWS} from './outline';

export const OUTLINE_FONT_SIZE = 13;

const CIRCLE_RADIUS = 10;
const DIAMOND_RADIUS = 13;
const NUMBER_BASELINE_OFFSET = 4.5;

const VIEW_LABELS = [
  {text: SIDE_LABELS.nearside, x: 168, y: 112},
  {text: `${SIDE_LABELS.offside} (driver)`, x: 172, y: 230},
  {text: 'Front', x: 46, y: 331},
  {text: 'Top', x: 170, y: 331},
  {text: 'Rear', x: 294, y: 331},
];

/** The attributes of an SVG path. */
interface OutlinePath {
  d: string;
  fill: string;
  stroke: string;
  transform?: string;
}

/** The point is the middle of the baseline. */
interface OutlineText extends Point {
  text: string;
  fill: string;
}

/** The shapes that both the screen and the PDF render, in painting order. */
export function drawOutline(
  bodyType: BodyType,
  marks: readonly NumberedMark[],
  palette: Palette,
): {paths: OutlinePath[]; texts: OutlineText[]} {
  return {
    paths: [
      ...drawVehicle(bodyType, palette),
      ...marks.map(mark => drawMark(mark, palette)),
    ],
    texts: [
      ...VIEW_LABELS.map(label => ({...label, fill: palette.muted})),
      ...marks.map(({number, stop, x, y}) => ({
        text: String(number),
        x,
        y: y + NUMBER_BASELINE_OFFSET,
        fill: palette[stop === 'pickup' ? 'on-primary' : 'on-solid'],
      })),
    ],
  };
}

function drawVehicle(bodyType: BodyType, palette: Palette): OutlinePath[] {
  return VIEWS.flatMap(({drawing, origin, scaleX}) => {
    const {tyres, body, glass, details} = DRAWINGS[bodyType][drawing];
    const transform = `translate(${origin.x} ${origin.y}) scale(${scaleX} 1)`;
    return [
      {d: tyres, fill: palette.outline},
      {d: body, fill: palette.page},
      {d: glass, fill: palette['primary-tint']},
      {d: details, fill: 'none'},
    ].map(path => ({...path, stroke: palette.muted, transform}));
  });
}

/** New damage is a diamond, so that it also differs from the pickup's circles in monochrome. */
function drawMark(mark: NumberedMark, palette: Palette): OutlinePath {
  const {x, y} = mark;
  if (mark.stop === 'pickup') {
    return {
      d: buildCirclePath(mark, CIRCLE_RADIUS),
      fill: palette.primary,
      stroke: palette.surface,
    };
  }
  return {
    d: `M${x} ${y - DIAMOND_RADIUS}L${x + DIAMOND_RADIUS} ${y}L${x} ${y + DIAMOND_RADIUS}L${x - DIAMOND_RADIUS} ${y}Z`,
    fill: palette['danger-solid'],
    stroke: palette.surface,
  };
}
