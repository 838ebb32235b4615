import {arrow, worktop} from '../drawing/props.js';
import {to} from '../drawing/skeleton.js';
import {
  facing,
  flat,
  LEGS,
  metres,
  nextStride,
  reps,
  seconds,
  standing,
  striding,
  supported,
} from './common.js';

const heelToToe = {hip: [0, 91], leg: flat(11), farLeg: flat(-14)};

export default [
  {
    key: 'single-leg-balance',
    name: 'Single-leg balance',
    ...seconds(3, 20),
    equipment: [],
    instructions:
      'Stand at a worktop and fix your eyes on something ahead. Lift one foot and balance on the other. When you feel steady, raise your hands just above the worktop, ready to hold on again.',
    drawing: {
      works: ['leg'],
      props: [worktop(26)],
      start: supported,
      end: {farLeg: [14, -70, 10], arm: to(28, 112, 90)},
    },
  },
  {
    key: 'heel-to-toe-stand',
    name: 'Heel-to-toe stand',
    ...seconds(3, 20),
    equipment: [],
    instructions:
      'Hold a worktop and put one foot directly in front of the other, heel touching toes. Look ahead and stay as still as you can. Lighten your grip when you feel steady. Change feet for each set.',
    drawing: {
      works: LEGS,
      props: [worktop(28)],
      start: supported,
      end: {...heelToToe, arm: to(28, 110, 90)},
    },
  },
  {
    key: 'heel-to-toe-walk',
    name: 'Heel-to-toe walk',
    ...metres(4, 5),
    equipment: [],
    instructions:
      'Stand beside a worktop or wall that you can reach. Walk slowly along a straight line, placing each heel just in front of the other foot’s toes. Look ahead rather than down, and turn round in small steps.',
    drawing: {
      works: LEGS,
      start: {...heelToToe, arm: [14, 40]},
      end: {leg: heelToToe.farLeg, farLeg: heelToToe.leg},
      arrows: [arrow([28, 40], [54, 40])],
    },
  },
  {
    key: 'marching',
    name: 'Marching on the spot',
    ...seconds(2, 30),
    equipment: [],
    instructions:
      'Stand tall, near something that you can hold. Lift one knee towards hip height, put the foot down softly, then lift the other. Go slowly, so that you spend a moment on each leg.',
    drawing: {
      works: LEGS,
      start: {...standing, farLeg: flat(2)},
      end: {leg: [80, -4, 80], arm: [-28, 10], farArm: [26, 100]},
      arrows: [arrow([66, 52], [66, 80])],
    },
  },
  {
    key: 'side-step',
    name: 'Side step',
    ...reps(2, 10),
    equipment: [],
    instructions:
      'Face a worktop, with your feet together and your knees soft. Step to the side, then bring the other foot to meet the first. Keep your toes pointing forwards. Take a few steps one way, then come back.',
    drawing: {
      works: LEGS,
      start: facing,
      end: {hip: [18, 89.5], leg: [15, 13], arm: [20, 16]},
      arrows: [arrow([52, 52], [76, 52])],
    },
  },
  {
    key: 'easy-walk',
    name: 'Easy walk',
    ...metres(1, 500),
    equipment: [],
    instructions:
      'Walk on level ground in supportive shoes, at a pace at which you can talk. Land on your heel and push off your toes, with steps of equal length. Use your stick or crutches if you have been given them.',
    drawing: {
      works: LEGS,
      start: striding,
      end: nextStride,
      arrows: [arrow([38, 66], [62, 66])],
    },
  },
];
