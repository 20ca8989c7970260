/** The geometry of the photo viewer. Every point is measured from the middle of its frame. */

export const MOST_ZOOM = 6;

export interface Point {
  x: number;
  y: number;
}

/** The photo's size against the frame's, and where its middle is. */
interface Zoom extends Point {
  scale: number;
}

/** Where the fingers are: their middle, and how far apart two of them are. */
export interface Grip extends Point {
  spread: number;
}

/** Magnifies by `factor`, and brings the spot that was at `from` to `to`. */
export interface Move {
  factor?: number;
  from?: Point;
  to?: Point;
}

/** The frame's size, and the width over the height of the photo that is fitted into it. */
interface Fit {
  width: number;
  height: number;
  aspect: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

export function gripOf(first: Point, second = first): Grip {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** It goes only as far as the photo's edges, so that the photo never leaves the frame. */
export function moved(
  zoom: Zoom,
  { width, height, aspect }: Fit,
  { factor = 1, from = WHOLE, to = from }: Move,
): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MOST_ZOOM);
  const fittedWidth = Math.min(width, height * aspect);

  function along(axis: keyof Point, frameSide: number, photoSide: number) {
    const overhang = Math.max(0, photoSide * scale - frameSide) / 2;
    const middle = to[axis] + ((zoom[axis] - from[axis]) * scale) / zoom.scale;
    return clamp(middle, -overhang, overhang);
  }
  return { scale, x: along('x', width, fittedWidth), y: along('y', height, fittedWidth / aspect) };
}
