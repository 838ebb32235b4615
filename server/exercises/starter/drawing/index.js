import {DRAWING} from '../../../../domain/media/urls.js';
import {drawFigure} from './figure.js';
import {boundsOf} from './geometry.js';
import {colours, group} from './shapes.js';
import {solve} from './skeleton.js';

const PANEL = {width: DRAWING.width / 2, height: DRAWING.height, margin: 46};
const THUMB = {width: 240, height: 240, margin: 14};

// `above` makes a close-up of the body above that height.
function drawScene({works, props = [], above = -Infinity}, pose, extras = []) {
  const joints = solve(pose);
  const shapes = [...props, ...extras].map((prop) => prop(joints));
  const {svg, points} = group([
    ...shapes.filter((shape) => !shape.inFront),
    drawFigure(joints, works),
    ...shapes.filter((shape) => shape.inFront),
  ]);
  return {svg, points: points.map(([x, y]) => [x, Math.max(y, above)])};
}

function frame(scene, points, {width, height, margin}, x = 0) {
  const {left, right, bottom, top} = boundsOf(points);
  const scale = Math.min(
    (width - 2 * margin) / (right - left),
    (height - 2 * margin) / (top - bottom),
  );
  const originX = (width - (left + right) * scale) / 2;
  const floorY = (height + (top + bottom) * scale) / 2;
  return `<svg x="${x}" width="${width}" height="${height}">
    <rect x="${margin * 0.7}" y="${floorY}" width="${width - margin * 1.4}" height="${2.4 * scale}" rx="${1.2 * scale}" fill="${colours.floor}"/>
    <g transform="translate(${originX},${floorY}) scale(${scale},${-scale})">${scene.svg}</g>
  </svg>`;
}

const picture = (width, height, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${colours.ground}"/>${content}
  </svg>`;

/** A drawing's two poses. The end names only what differs from the start. */
export const posesOf = ({start, end}) => [start, {...start, ...end}];

/** The start and end positions side by side at one scale, as SVG. */
export function drawPositions(drawing) {
  const [startPose, endPose] = posesOf(drawing);
  const start = drawScene(drawing, startPose);
  const end = drawScene(drawing, endPose, drawing.arrows);
  const points = [...start.points, ...end.points];
  return picture(
    PANEL.width * 2,
    PANEL.height,
    `${frame(start, points, PANEL)}${frame(end, points, PANEL, PANEL.width)}
    <g transform="translate(${PANEL.width},${PANEL.height / 2})">
      <circle r="26" fill="${colours.white}"/>
      <path d="M-4,-11L7,0L-4,11" fill="none" stroke="${colours.working}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
    </g>`,
  );
}

/** The end position alone in a square, as SVG. */
export function drawThumbnail(drawing) {
  const end = drawScene(drawing, posesOf(drawing)[1]);
  return picture(THUMB.width, THUMB.height, frame(end, end.points, THUMB));
}
