export interface Point {
  x: number;
  y: number;
}

export type Bounds = [left: number, top: number, right: number, bottom: number];

export function getCenter([left, top, right, bottom]: Bounds): Point {
  return {x: (left + right) / 2, y: (top + bottom) / 2};
}

/** Returns the point within `bounds` that is nearest to `point`. */
export function clampPoint(
  {x, y}: Point,
  [left, top, right, bottom]: Bounds,
): Point {
  return {
    x: Math.min(Math.max(x, left), right),
    y: Math.min(Math.max(y, top), bottom),
  };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns SVG path data. */
export function buildCirclePath({x, y}: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
