// Drawings are measured in centimetres, with y rising from the floor. An angle
// is a direction in degrees: 0 down, 90 right, 180 up, 270 (or -90) left.

const DEGREE = Math.PI / 180;

export const move = ([x, y], angle, length) => [
  x + Math.sin(angle * DEGREE) * length,
  y - Math.cos(angle * DEGREE) * length,
];

export const direction = (from, to) =>
  Math.atan2(to[0] - from[0], from[1] - to[1]) / DEGREE;

export const distance = (from, to) =>
  Math.hypot(to[0] - from[0], to[1] - from[1]);

export const between = (from, to, share) =>
  from.map((value, axis) => value + (to[axis] - value) * share);

/** Clamped, so that a limb which can't quite reach is simply straight. */
export const arcCosine = (ratio) =>
  Math.acos(Math.max(-1, Math.min(1, ratio))) / DEGREE;

export function boundsOf(points) {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    bottom: Math.min(...ys),
    top: Math.max(...ys),
  };
}
