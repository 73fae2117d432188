import type {VehiclePart} from '../damage';
import {type Bounds, buildCirclePath, type Point} from '../geometry';

/** One view of a vehicle: SVG path data for each layer, in the view's own coordinates. */
interface Drawing {
  tyres: string;
  body: string;
  glass: string;
  details: string;
  /** Where zones overlap, the first one applies. */
  zones: [VehiclePart, Bounds][];
}

/** `side` is 340 by 104 and `top` 144 by 74, both facing left. `front` and `rear` are 88 by 74. */
export type VehicleDrawings = Record<
  'side' | 'front' | 'top' | 'rear',
  Drawing
>;

export function buildCircles(
  centers: readonly Point[],
  radius: number,
): string {
  return centers.map(center => buildCirclePath(center, radius)).join('');
}
