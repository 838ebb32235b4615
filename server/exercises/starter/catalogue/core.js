import {arrow, mat} from '../drawing/props.js';
import {to, via} from '../drawing/skeleton.js';
import {onAllFours, onBack, reps, seconds} from './common.js';

export default [
  {
    key: 'bird-dog',
    name: 'Bird dog',
    ...reps(2, 8, 3),
    equipment: ['mat'],
    instructions:
      'Start on your hands and knees with your back flat. Reach one arm forward and the opposite leg back, no higher than your body. Hold without letting your hips tip, then return and change sides.',
    drawing: {
      works: ['leg', 'farArm'],
      props: [mat(-70, 84)],
      start: onAllFours,
      end: {leg: [-92, -92, -25], farArm: [102, 102]},
      arrows: [arrow([-66, 14], [-72, 32], 2), arrow([94, 28], [102, 52], -2)],
    },
  },
  {
    key: 'dead-bug',
    name: 'Dead bug',
    ...reps(2, 8),
    equipment: ['mat'],
    instructions:
      'Lie on your back with your arms pointing up and your knees bent above your hips. Slowly lower one arm and the opposite leg, going only as far as you can with your lower back still on the floor. Return and change sides.',
    drawing: {
      works: ['leg', 'farArm'],
      props: [mat(-100, 88)],
      start: {
        ...onBack,
        arm: [178, 178],
        farArm: [186, 186],
        leg: [176, 90],
        farLeg: [182, 94],
      },
      end: {leg: [102, 98], farArm: [243, 246]},
      arrows: [arrow([60, 66], [78, 48], 3), arrow([-70, 68], [-92, 52], -3)],
    },
  },
  {
    key: 'curl-up',
    name: 'Curl-up',
    ...reps(2, 10),
    equipment: ['mat'],
    instructions:
      'Lie on your back with your knees bent. Breathe out and reach towards your knees until your shoulder blades just leave the floor. Keep a small gap under your chin, then lower slowly.',
    drawing: {
      works: ['trunk'],
      props: [mat(-88, 72)],
      start: onBack,
      end: {trunk: 246, curve: 4, head: 228, arm: [98, 100]},
      arrows: [arrow([-78, 14], [-76, 32], 2)],
    },
  },
  {
    key: 'plank',
    name: 'Plank',
    ...seconds(3, 20),
    equipment: ['mat'],
    instructions:
      'Rest on your forearms and knees, with your elbows under your shoulders. Lift your knees so that your body makes one straight line from head to heels. Keep breathing, and come down when your hips start to sag.',
    drawing: {
      works: ['trunk'],
      props: [mat(-96, 92)],
      start: {
        hip: [1, 21],
        trunk: 104,
        head: 100,
        arm: [0, 88, 90],
        leg: [-69, -109, 0],
      },
      end: {hip: [0, 28], trunk: 96, leg: [-84, -84, 0]},
      arrows: [arrow([-14, 42], [-14, 57])],
    },
  },
  {
    key: 'side-plank',
    name: 'Side plank',
    ...seconds(3, 15),
    equipment: ['mat'],
    instructions:
      'Lie on your side, propped on your forearm with the elbow under your shoulder. Lift your hips until your body is in a straight line, and hold. To make it easier, bend your knees and leave them on the floor.',
    drawing: {
      works: ['trunk'],
      props: [mat(-80, 96)],
      start: {
        front: true,
        hip: [-2, 15],
        trunk: 232,
        head: 220,
        curve: 3,
        arm: [52, 50],
        farArm: via([-52, 4], [-38, 3.5], 90),
        leg: [84, 84, 100],
        farLeg: [88, 88, 90],
      },
      end: {
        hip: [0, 35],
        trunk: 254,
        head: 250,
        curve: 0,
        arm: [73, 73],
        leg: to(82, 13, 95),
        farLeg: to(80, 5, 90),
      },
      arrows: [arrow([0, 4], [0, 13])],
    },
  },
];
