import {
  arrow,
  bike,
  chair,
  mat,
  pedals,
  roll,
  worktop,
} from '../drawing/props.js';
import {to} from '../drawing/skeleton.js';
import {
  flat,
  LEGS,
  metres,
  onBack,
  reps,
  seconds,
  sitting,
  standing,
  straightOnFloor,
  supported,
} from './common.js';

export default [
  {
    key: 'quad-set',
    name: 'Quad set',
    ...reps(2, 10, 5),
    equipment: ['mat', 'towel'],
    instructions:
      'Lie on your back with a small rolled towel under your knee. Pull your toes towards you and tighten the front of your thigh, pressing the knee down into the towel. Keep breathing while you hold, then let go fully.',
    drawing: {
      works: ['leg'],
      props: [mat(-88, 98), roll(43, 5)],
      start: {...onBack, leg: [97, 77, 145], farLeg: [97, 77, 145]},
      end: {leg: [93, 84, 188]},
      arrows: [arrow([45, 35], [45, 25])],
    },
  },
  {
    key: 'heel-slide',
    name: 'Heel slide',
    ...reps(2, 15),
    equipment: ['mat'],
    instructions:
      'Lie on your back with your legs straight. Slide one heel towards your bottom until you feel a gentle stretch in the knee. Pause, then slide it back. Keep the heel on the floor and the knee pointing at the ceiling.',
    drawing: {
      works: ['leg'],
      props: [mat(-88, 98)],
      start: {...onBack, leg: straightOnFloor, farLeg: straightOnFloor},
      end: {leg: to(40, 8, 105)},
      arrows: [arrow([78, 32], [52, 32])],
    },
  },
  {
    key: 'straight-leg-raise',
    name: 'Straight-leg raise',
    ...reps(3, 10),
    equipment: ['mat'],
    instructions:
      'Lie on your back with one knee bent and the other leg straight. Tighten the thigh of the straight leg and lift it to the height of the bent knee. Lower it slowly, keeping the knee straight all the way down.',
    drawing: {
      works: ['leg'],
      props: [mat(-88, 98)],
      start: {...onBack, leg: straightOnFloor},
      end: {leg: [124, 124]},
      arrows: [arrow([94, 14], [86, 46], -3)],
    },
  },
  {
    key: 'short-arc-quad',
    name: 'Short-arc quad',
    ...reps(3, 10, 3),
    equipment: ['mat', 'towel'],
    instructions:
      'Lie on your back with a thick rolled towel under your knee. Lift your heel until the knee is straight, keeping the back of the knee on the roll. Hold, then lower the heel slowly.',
    drawing: {
      works: ['leg'],
      props: [mat(-88, 98), roll(42, 9)],
      start: {...onBack, leg: [108, 66, 150], farLeg: [108, 66, 150]},
      end: {leg: [108, 106]},
      arrows: [arrow([97, 14], [96, 34], -2)],
    },
  },
  {
    key: 'seated-knee-extension',
    name: 'Seated knee extension',
    ...reps(3, 10),
    equipment: ['chair'],
    instructions:
      'Sit well back on a firm chair. Straighten one knee as far as you can, with your toes pulled towards you. Pause at the top, then take three seconds to lower the foot.',
    drawing: {
      works: ['leg'],
      props: [chair(0)],
      start: {...sitting, farLeg: flat(41)},
      end: {leg: [88, 88]},
      arrows: [arrow([70, 12], [86, 35], -3)],
    },
  },
  {
    key: 'hamstring-stretch',
    name: 'Hamstring stretch',
    ...seconds(2, 30),
    equipment: ['chair'],
    instructions:
      'Sit near the front of a chair with one leg straight and its heel on the floor. Keep your back long and lean forward from the hips until you feel a stretch behind the thigh. Stay there and breathe, without bouncing.',
    drawing: {
      works: ['leg'],
      props: [chair(-14)],
      start: {
        ...sitting,
        arm: to(18, 56, 60),
        leg: to(72, 8, 150),
        farLeg: flat(38),
      },
      end: {trunk: 145, arm: to(42, 44, 55)},
      arrows: [arrow([60, 118], [72, 96], 3)],
    },
  },
  {
    key: 'quad-stretch',
    name: 'Quad stretch',
    ...seconds(2, 30),
    equipment: [],
    instructions:
      'Stand with one hand on a worktop. Bend one knee and take hold of that ankle behind you. Keep your knees together and stand tall until you feel a stretch down the front of the thigh. Loop a towel round the ankle if it is hard to reach.',
    drawing: {
      works: ['leg'],
      props: [worktop(26)],
      start: {...standing, farArm: supported.arm, farLeg: flat(2)},
      end: {leg: [-6, -146, -110], arm: to(-25, 93, -30)},
      arrows: [arrow([-34, 36], [-46, 64], 4)],
    },
  },
  {
    key: 'stationary-bike',
    name: 'Stationary bike',
    ...metres(1, 3000),
    equipment: ['exercise bike'],
    instructions:
      'Set the saddle so that your knee is still slightly bent when the pedal is at its lowest. Start with little or no resistance and pedal in smooth circles, at a pace at which you could hold a conversation.',
    drawing: {
      works: LEGS,
      props: [bike, pedals],
      start: {
        hip: [-2, 94],
        trunk: 158,
        head: 170,
        arm: to(52, 110, 85),
        leg: to(20, 50, 90),
        farLeg: to(2, 24, 90),
      },
      end: {leg: to(2, 24, 90), farLeg: to(20, 50, 90)},
    },
  },
];
