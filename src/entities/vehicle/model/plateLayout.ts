import type {ColorToken} from '@/components/ui/theme/tokens';
import {sumBy} from '@/shared/lib/array';
import {formatRegistration} from '@contract/registration';
import type {Vehicle} from './vehicle';

const VISIBLE_VIN_LENGTH = 7;

/** In view box units. */
const VIEW_BOX_HEIGHT = 40;
const CHARACTER_WIDTH = 15;
/** Other characters count as equal, so that most plates in a list are the same width. */
const WIDE_CHARACTER_WIDTHS: Partial<Record<string, number>> = {M: 17, W: 21};
const HORIZONTAL_PADDING = 12;

type VehicleIdentifiers = Pick<Vehicle, 'reg' | 'vin'>;

/** What the plate on a screen and the plate in a PDF have in common. */
interface PlateLayout {
  text: string;
  viewBox: {width: number; height: number};
  colors: Record<'fill' | 'stroke' | 'text', ColorToken>;
}

/** The registration, or the end of the VIN of an unregistered vehicle. */
export function getPlateText({reg, vin}: VehicleIdentifiers): string {
  return reg
    ? formatRegistration(reg)
    : `VIN ${vin.slice(-VISIBLE_VIN_LENGTH)}`;
}

export function getPlateLayout(vehicle: VehicleIdentifiers): PlateLayout {
  const text = getPlateText(vehicle);
  const textWidth = sumBy(
    [...text],
    character => WIDE_CHARACTER_WIDTHS[character] ?? CHARACTER_WIDTH,
  );
  return {
    text,
    viewBox: {
      width: textWidth + 2 * HORIZONTAL_PADDING,
      height: VIEW_BOX_HEIGHT,
    },
    colors: vehicle.reg
      ? {fill: 'plate', stroke: 'on-plate', text: 'on-plate'}
      : {fill: 'neutral-tint', stroke: 'outline', text: 'foreground'},
  };
}
