import {PLATE_FONT_FAMILY} from '@/components/ui/theme/tokens';
import {getPlateLayout} from '@/entities/vehicle/model/plateLayout';
import type {Vehicle} from '@/entities/vehicle/model/vehicle';
import type {Column} from '@/shared/pdf/blocks/row';
import {markup} from '@/shared/pdf/markup';
import {COLORS} from '@/shared/pdf/theme';

const PLATE_HEIGHT = 58;

/** The Plate component's drawing, as inline SVG. */
export function buildPlateColumn(vehicle: Vehicle): Column {
  const {text, viewBox, colors} = getPlateLayout(vehicle);
  const svg = markup`
    <svg style="display: block" width="100%" height="${PLATE_HEIGHT}" viewBox="0 0 ${viewBox.width} ${viewBox.height}">
      <rect x="0.75" y="0.75" width="${viewBox.width - 1.5}" height="${viewBox.height - 1.5}" rx="5"
        fill="${COLORS[colors.fill]}" stroke="${COLORS[colors.stroke]}" stroke-width="1.2" />
      <text x="${viewBox.width / 2}" y="30" text-anchor="middle" font-family="${PLATE_FONT_FAMILY}"
        font-size="28" letter-spacing="1" fill="${COLORS[colors.text]}">${text}</text>
    </svg>`;
  return {
    width: (PLATE_HEIGHT * viewBox.width) / viewBox.height,
    lines: [{height: PLATE_HEIGHT, render: () => svg}],
  };
}
