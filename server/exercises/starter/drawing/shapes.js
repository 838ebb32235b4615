// A shape is its SVG, and the points that the picture must leave room for.
import {arcCosine, direction, distance, move} from './geometry.js';

export const colours = {
  ground: '#E6F2FB',
  floor: '#C6DCEE',
  body: '#6DB1E3',
  farBody: '#A6CEEE',
  working: '#005A9C',
  farWorking: '#2585C9',
  hair: '#123A5C',
  furniture: '#AEC1D2',
  cupboard: '#D0DEEA',
  metal: '#44566A',
  band: '#1E9E5A',
  motion: '#E2711D',
  white: '#FFFFFF',
};

export const group = (shapes, attributes = '') => ({
  svg: `<g ${attributes}>${shapes.map(({svg}) => svg).join('')}</g>`,
  points: shapes.flatMap(({points}) => points),
});

export const disc = ([x, y], radius, fill = 'inherit') => ({
  svg: `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`,
  points: [
    [x - radius, y - radius],
    [x + radius, y + radius],
  ],
});

export const box = ([left, bottom], [right, top], fill, radius = 1.5) => ({
  svg: `<rect x="${left}" y="${bottom}" width="${right - left}" height="${top - bottom}" rx="${radius}" fill="${fill}"/>`,
  points: [
    [left, bottom],
    [right, top],
  ],
});

export const stroke = (path, points, width, colour) => ({
  svg: `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`,
  points,
});

export const line = (points, width, colour) =>
  stroke(`M${points.join('L')}`, points, width, colour);

/** A path drawn pointing right from the origin, set at a point and turned. */
export const placed = (path, at, angle, fill = 'inherit') => ({
  svg: `<path d="${path}" fill="${fill}" transform="translate(${at}) rotate(${angle - 90})"/>`,
  points: [at],
});

function taper([from, fromRadius], [to, toRadius]) {
  const along = direction(from, to);
  const spread = arcCosine((fromRadius - toRadius) / distance(from, to));
  const corners = [
    move(from, along + spread, fromRadius),
    move(to, along + spread, toRadius),
    move(to, along - spread, toRadius),
    move(from, along - spread, fromRadius),
  ];
  return {svg: `<path d="M${corners.join('L')}Z"/>`, points: []};
}

/** A smooth solid through `[point, radius]` knots, such as a leg. */
export const tube = (knots) =>
  group([
    ...knots.map(([point, radius]) => disc(point, radius)),
    ...knots.slice(1).map((knot, index) => taper(knots[index], knot)),
  ]);
