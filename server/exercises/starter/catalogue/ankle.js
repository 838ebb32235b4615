import {arrow, band, chair, mat, wall, worktop} from '../drawing/props.js';
import {to} from '../drawing/skeleton.js';
import {
  flat,
  LEGS,
  reps,
  seconds,
  sitting,
  supported,
  tiptoe,
} from './common.js';

const longSitting = {hip: [0, 10], leg: [87, 88, 195]};
const pointed = {leg: [88, 89.5, 122]};
const risen = {hip: [7, 101.5], leg: tiptoe(0), arm: to(28, 102, 85)};

export default [
  {
    key: 'ankle-pump',
    name: 'Ankle pump',
    ...reps(2, 20),
    equipment: ['mat'],
    instructions:
      'Sit or lie with your legs out straight. Pull your toes up towards you as far as they will go, then point them away. Keep a steady rhythm, and let the movement come from the ankle alone.',
    drawing: {
      works: LEGS,
      props: [mat(-48, 108)],
      start: {...longSitting, trunk: 200, head: 186, arm: to(-30, 3.5, -90)},
      end: pointed,
      arrows: [arrow([84, 34], [104, 25], 4)],
    },
  },
  {
    key: 'band-ankle-press',
    name: 'Band ankle press',
    ...reps(3, 15),
    equipment: ['band', 'mat'],
    instructions:
      'Sit with one leg straight. Loop a band round the ball of that foot and hold both ends. Point your foot away against the band, then let it come back slowly.',
    drawing: {
      works: ['leg'],
      props: [mat(-28, 108), band('arm', 'leg')],
      start: {...longSitting, arm: [12, 80]},
      end: pointed,
      arrows: [arrow([84, 34], [104, 25], 4)],
    },
  },
  {
    key: 'seated-heel-raise',
    name: 'Seated heel raise',
    ...reps(3, 15),
    equipment: ['chair'],
    instructions:
      'Sit with your feet flat and your knees above your ankles. Lift your heels as high as you can, pressing through your big toes. Lower them slowly. Lean on your knees to make it harder.',
    drawing: {
      works: LEGS,
      props: [chair(0)],
      start: {...sitting, leg: flat(38)},
      end: {leg: tiptoe(38), arm: to(22, 67, 92)},
      arrows: [arrow([66, 18], [66, 38])],
    },
  },
  {
    key: 'toe-raise',
    name: 'Toe raise',
    ...reps(2, 15),
    equipment: [],
    instructions:
      'Stand tall and hold a worktop. Lift the fronts of both feet so that you are on your heels, without sticking your bottom out. Lower your toes slowly.',
    drawing: {
      works: LEGS,
      props: [worktop(32)],
      start: {...supported, arm: to(32, 101, 90)},
      end: {hip: [-2, 93], leg: to(-3, 8.5, 120)},
      arrows: [arrow([26, 8], [22, 26], -2)],
    },
  },
  {
    key: 'calf-raise',
    name: 'Calf raise',
    ...reps(3, 12),
    equipment: [],
    instructions:
      'Rest your hands on a worktop, with your feet hip-width apart. Rise onto the balls of your feet as high as you can, keeping your knees straight. Take three seconds to lower your heels.',
    drawing: {
      works: LEGS,
      props: [worktop(26)],
      start: supported,
      end: risen,
      arrows: [arrow([-14, 8], [-14, 32])],
    },
  },
  {
    key: 'single-leg-calf-raise',
    name: 'Single-leg calf raise',
    ...reps(3, 8),
    equipment: [],
    instructions:
      'Stand on one leg with your fingertips on a worktop. Rise onto the ball of that foot, without letting the ankle roll outwards. Lower your heel slowly.',
    drawing: {
      works: ['leg'],
      props: [worktop(26)],
      start: {...supported, farLeg: [4, -75, 0]},
      end: risen,
      arrows: [arrow([-12, 6], [-12, 24])],
    },
  },
  {
    key: 'calf-stretch',
    name: 'Calf stretch',
    ...seconds(2, 30),
    equipment: [],
    instructions:
      'Put your hands on a wall and step one foot back, with its toes pointing at the wall. Keep that knee straight and the heel down. Bend the front knee until you feel a stretch in the back calf.',
    drawing: {
      works: ['leg'],
      props: [wall(58)],
      start: {
        hip: [4, 92],
        arm: to(54.5, 134, 178),
        leg: flat(4),
        farLeg: flat(8),
      },
      end: {
        hip: [4, 82],
        trunk: 160,
        head: 170,
        leg: flat(-36),
        farLeg: flat(22),
      },
      arrows: [arrow([-34, 98], [-14, 98])],
    },
  },
  {
    key: 'knee-to-wall',
    name: 'Knee to wall',
    ...reps(2, 10, 3),
    equipment: [],
    instructions:
      'Face a wall with one foot a few centimetres from it and the other behind. Keeping the front heel down, bend that knee towards the wall, straight over your toes. Move the foot further back as it gets easier.',
    drawing: {
      works: ['leg'],
      props: [wall(50)],
      start: {
        hip: [2, 89],
        arm: to(46.5, 130, 178),
        leg: flat(21),
        farLeg: flat(-20),
      },
      end: {hip: [14, 74]},
      arrows: [arrow([-24, 76], [-6, 76])],
    },
  },
];
