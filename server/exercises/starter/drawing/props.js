// A prop takes the figure's joints and gives a shape. It is drawn behind the
// figure unless it is marked `inFront`.
import {gripOf} from './figure.js';
import {between, direction, move} from './geometry.js';
import {box, colours, disc, group, line, placed, stroke} from './shapes.js';

const {furniture, metal} = colours;
const fixed =
  (...shapes) =>
  () =>
    group(shapes);
const inFront = (...shapes) => ({...group(shapes), inFront: true});

/** A point, or the name of a limb for its hand or the ball of its foot. */
function pointOf(joints, place) {
  if (Array.isArray(place)) {
    return place;
  }
  const limb = joints[place];
  return /arm/i.test(place)
    ? gripOf(limb)
    : move(move(limb.end, limb.tip, 11), limb.tip - 90, 7);
}

export const mat = (left, right, depth = 3) =>
  fixed(box([left, -depth], [right, 0.4], furniture));

export const wall = (left, height = 190) =>
  fixed(box([left, 0], [left + 7, height], furniture));

export const step = (left, right) =>
  fixed(box([left, 0], [right, 18], furniture));

export const pillow = (x, height) =>
  fixed(box([x - 16, 0], [x + 14, height], colours.white, 5));

export const roll = (x, radius) =>
  fixed(
    disc([x, radius], radius, colours.band),
    disc([x, radius], radius * 0.4, colours.ground),
  );

export const worktop = (left) =>
  fixed(
    box([left, 93], [left + 40, 98], furniture),
    box([left + 6, 0], [left + 34, 93], colours.cupboard, 0),
  );

/** A chair that faces right, or left when `facing` is -1. */
export function chair(x, facing = 1) {
  const post = (offset, height) => {
    const centre = x + offset * facing;
    return box([centre - 2, 0], [centre + 2, height], furniture);
  };
  const middle = x + 4 * facing;
  return fixed(
    box([middle - 21, 39.5], [middle + 21, 44], furniture),
    post(-15, 84),
    post(21, 42),
  );
}

export const bike = fixed(
  disc([58, 30], 21, furniture),
  stroke(
    'M-14,2H78M0,2L22,30L0,82M22,30H58L68,2M58,30L52,106H62',
    [[78, 0]],
    4,
    metal,
  ),
  box([-12, 80], [12, 85], metal, 2.5),
  disc([22, 30], 7, metal),
);

export const pedals = (joints) =>
  line([pointOf(joints, 'leg'), pointOf(joints, 'farLeg')], 2.5, metal);

export const band =
  (...places) =>
  (joints) =>
    inFront(
      line(
        places.map((place) => pointOf(joints, place)),
        1.8,
        colours.band,
      ),
    );

export const dumbbell =
  (arm, angle = 90) =>
  (joints) => {
    const ends = [-7, 7].map((by) => move(gripOf(joints[arm]), angle, by));
    const plate = (end) =>
      line([move(end, angle + 90, 3), move(end, angle - 90, 3)], 5, metal);
    return inFront(line(ends, 2.2, metal), ...ends.map(plate));
  };

/** Shows the movement. It bows to its own left by `bow` centimetres. */
export const arrow =
  (from, to, bow = 0) =>
  () => {
    const bend = move(
      between(from, to, 0.5),
      direction(from, to) + 90,
      bow * 2,
    );
    const heading = direction(bend, to);
    return inFront(
      stroke(
        `M${from}Q${bend} ${to}`,
        [from, move(to, heading, 5)],
        2,
        colours.motion,
      ),
      placed('M5,0L-2,4L-2,-4Z', to, heading, colours.motion),
    );
  };
