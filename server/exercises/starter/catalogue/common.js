// The positions and doses that the starter exercises build on.
import {to, via} from '../drawing/skeleton.js';

export const reps = (sets, targetReps, holdSeconds) => ({
  measure: 'reps',
  defaultDose: {sets, targetReps, ...(holdSeconds && {holdSeconds})},
});

export const seconds = (sets, targetSeconds) => ({
  measure: 'time',
  defaultDose: {sets, targetSeconds},
});

export const metres = (sets, targetMetres) => ({
  measure: 'distance',
  defaultDose: {sets, targetMetres},
});

export const LEGS = ['leg', 'farLeg'];
export const ARMS = ['arm', 'farArm'];

/** A foot flat on the floor, or on something `height` above it. */
export const flat = (x, height = 0) => to(x, height + 7, 90);
/** The same foot with its heel lifted. */
export const tiptoe = (x) => to(x + 8.5, 16.5, 50);

export const straightOnFloor = [87, 87.5, 165];

export const standing = {hip: [0, 92], arm: [-2, 6], leg: flat(0)};
export const supported = {...standing, arm: to(27, 101, 90)};
export const facing = {front: true, hip: [0, 92], arm: [9, 4], leg: [1, 0]};
export const sitting = {hip: [0, 53], arm: to(22, 64, 85), leg: flat(43)};

export const onBack = {
  hip: [0, 10],
  trunk: 270,
  head: 267,
  arm: [78, 88, 90],
  leg: flat(44),
  farLeg: flat(44),
};

export const onSide = {
  front: true,
  hip: [0, 15],
  trunk: 263,
  head: 270,
  arm: to(-10, 33, 60, 1),
  farArm: via([-44, 4], [-58, 4]),
  leg: [84, 84],
  farLeg: [88, 90, 80],
};

export const onAllFours = {
  hip: [0, 48.5],
  trunk: 99,
  arm: to(50, 3, 90),
  farArm: to(50, 3, 90),
  leg: [0, -90, -80],
  farLeg: [0, -90, -80],
};

export const striding = {
  hip: [0, 89],
  leg: to(26, 8.5, 105),
  farLeg: to(-30, 15, 58),
  arm: [-22, -6],
  farArm: [18, 48],
};

export const nextStride = {
  leg: striding.farLeg,
  farLeg: striding.leg,
  arm: striding.farArm,
  farArm: striding.arm,
};
