// Turns a pose into joints. A pose has the hip's position, the angles of the
// `trunk` and `head`, the spine's `curve`, and four limbs: `arm` and `leg`
// nearest the viewer, `farArm` and `farLeg` behind. The figure faces right, or
// the viewer when `front` is set. A limb is the angles of its two bones and of
// its hand or foot, or comes from `to` or `via`.
import {arcCosine, direction, distance, move} from './geometry.js';

const TRUNK = 50;
const BONES = {arm: [29, 25], leg: [43, 42]};
const HALF_WIDTH = {arm: 16.5, leg: 7.5};
// Knees point forwards and elbows backwards.
const BEND = {arm: -1, leg: 1};

/** A limb whose wrist or ankle is planted at a point. */
export const to = (x, y, tip, bend) => ({end: [x, y], tip, bend});

/** A limb that points at the viewer, and so looks shorter than it is. */
export const via = (middle, end, tip) => ({middle, end, tip});

function solveLimb(kind, root, limb) {
  const [upper, lower] = BONES[kind];
  if (Array.isArray(limb)) {
    const middle = move(root, limb[0], upper);
    return {root, middle, end: move(middle, limb[1], lower), tip: limb[2]};
  }
  if (limb.middle) {
    return {root, ...limb};
  }
  const span = distance(root, limb.end);
  const opening = arcCosine(
    (upper ** 2 + span ** 2 - lower ** 2) / (2 * upper * span),
  );
  const angle = direction(root, limb.end) + opening * (limb.bend ?? BEND[kind]);
  const lowerAngle = direction(move(root, angle, upper), limb.end);
  return solveLimb(kind, root, [angle, lowerAngle, limb.tip]);
}

export function solve(pose) {
  const {hip, trunk = 180, head = trunk, curve = 0, front = false} = pose;
  const shoulder = move(hip, trunk, TRUNK);

  // A far limb that the pose leaves out does what the near one does.
  const twin = (limb) =>
    front ? limb.map((angle) => 2 * (trunk - 180) - angle) : limb;

  const place = (kind, limb, side) => {
    const centre = kind === 'arm' ? shoulder : hip;
    const root = move(centre, trunk - 90, front ? side * HALF_WIDTH[kind] : 0);
    const joints = solveLimb(kind, root, limb ?? twin(pose[kind]));
    const footTurn = front ? side * 58 : 90;
    const restingTip =
      direction(joints.middle, joints.end) + (kind === 'leg' ? footTurn : 0);
    return {...joints, tip: joints.tip ?? restingTip};
  };

  return {
    hip,
    shoulder,
    trunk,
    head,
    curve,
    front,
    arm: place('arm', pose.arm, 1),
    farArm: place('arm', pose.farArm, -1),
    leg: place('leg', pose.leg, 1),
    farLeg: place('leg', pose.farLeg, -1),
  };
}
