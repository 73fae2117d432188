import {dedupeBy} from '@/shared/lib/array';
import {
  type DamageLocation,
  describeLocation,
  type VehicleSide,
} from '../damage';
import {
  type Bounds,
  clampPoint,
  getCenter,
  getDistance,
  type Point,
} from '../geometry';
import type {BodyType} from '../handover';
import {CAR_DRAWINGS} from './carDrawings';
import type {VehicleDrawings} from './drawing';
import {VAN_DRAWINGS} from './vanDrawings';

/** Stored marks are in these coordinates, so the layout of the views must not change. */
export const OUTLINE_SIZE = {width: 340, height: 336};

export const DRAWINGS = {car: CAR_DRAWINGS, van: VAN_DRAWINGS};

interface OutlineView {
  drawing: keyof VehicleDrawings;
  side: VehicleSide | null;
  origin: Point;
  /** -1 mirrors the drawing. */
  scaleX: 1 | -1;
}

export const VIEWS: OutlineView[] = [
  {drawing: 'top', side: null, origin: {x: 98, y: 242}, scaleX: 1},
  {drawing: 'front', side: null, origin: {x: 2, y: 242}, scaleX: 1},
  {drawing: 'rear', side: null, origin: {x: 250, y: 242}, scaleX: 1},
  {drawing: 'side', side: 'nearside', origin: {x: 0, y: 8}, scaleX: 1},
  {drawing: 'side', side: 'offside', origin: {x: 340, y: 126}, scaleX: -1},
];

interface Zone extends Pick<DamageLocation, 'side' | 'part'> {
  bounds: Bounds;
}

/** A `point` beside the vehicle moves to the nearest part. */
export function findNearestLocation(
  bodyType: BodyType,
  point: Point,
): DamageLocation {
  return listZones(bodyType)
    .map(({bounds, ...zone}) => ({...zone, ...clampPoint(point, bounds)}))
    .reduce((nearest, location) =>
      getDistance(point, location) < getDistance(point, nearest)
        ? location
        : nearest,
    );
}

/** One location for each part, for choosing without the outline. */
export function listLocations(bodyType: BodyType): DamageLocation[] {
  return dedupeBy(
    listZones(bodyType).map(({bounds, ...zone}) => ({
      ...zone,
      ...getCenter(bounds),
    })),
    describeLocation,
  );
}

function listZones(bodyType: BodyType): Zone[] {
  return VIEWS.flatMap(view =>
    DRAWINGS[bodyType][view.drawing].zones.map(([part, bounds]) => ({
      side: view.side,
      part,
      bounds: transformBounds(bounds, view),
    })),
  );
}

function transformBounds(
  [left, top, right, bottom]: Bounds,
  {origin, scaleX}: OutlineView,
): Bounds {
  const edges = [left, right].map(x => origin.x + x * scaleX);
  return [
    Math.min(...edges),
    origin.y + top,
    Math.max(...edges),
    origin.y + bottom,
  ];
}
