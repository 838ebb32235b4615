import {arrow, mat} from '../drawing/props.js';
import {to, via} from '../drawing/skeleton.js';
import {onAllFours, onBack, reps, seconds} from './common.js';

export default [
  {
    key: 'pelvic-tilt',
    name: 'Pelvic tilt',
    ...reps(2, 10, 3),
    equipment: ['mat'],
    instructions:
      'Lie on your back with your knees bent. Gently tighten your stomach and roll your pelvis so that your lower back flattens onto the floor. Hold without holding your breath, then relax. The movement is small.',
    drawing: {
      works: ['trunk'],
      props: [mat(-88, 72)],
      start: {...onBack, curve: -5, arm: via([-33, 23], [-45, 24], 275)},
      end: {curve: 0},
      arrows: [arrow([-12, 44], [-12, 29])],
    },
  },
  {
    key: 'knee-to-chest',
    name: 'Knee to chest',
    ...seconds(2, 20),
    equipment: ['mat'],
    instructions:
      'Lie on your back with your knees bent. Hold one knee with both hands and draw it towards your chest until you feel an easy stretch in your lower back or buttock. Let your head and shoulders rest on the floor.',
    drawing: {
      works: ['leg'],
      props: [mat(-88, 72)],
      start: onBack,
      end: {leg: [218, 92, 160], arm: to(-20, 44, 150)},
      arrows: [arrow([2, 62], [-24, 62], -3)],
    },
  },
  {
    key: 'cat-cow',
    name: 'Cat and cow',
    ...reps(2, 10),
    equipment: ['mat'],
    instructions:
      'Kneel with your hands under your shoulders and your knees under your hips. Breathe in, let your back sink and look ahead. Breathe out, round your back towards the ceiling and let your head drop. Move slowly between the two.',
    drawing: {
      works: ['trunk'],
      props: [mat(-66, 84)],
      start: {...onAllFours, curve: -6, head: 128},
      end: {curve: 10, head: 48},
      arrows: [arrow([23, 78], [23, 91])],
    },
  },
  {
    key: 'childs-pose',
    name: 'Child’s pose',
    ...seconds(2, 30),
    equipment: ['mat'],
    instructions:
      'Start on your hands and knees. Leave your hands where they are and sit back towards your heels, letting your chest sink. Breathe slowly into your back. Put a cushion behind your knees if they feel tight.',
    drawing: {
      works: ['trunk'],
      props: [mat(-66, 84)],
      start: onAllFours,
      end: {
        hip: [-35, 27],
        trunk: 86,
        curve: 6,
        head: 76,
        leg: [60, -90, -80],
        farLeg: [60, -90, -80],
        arm: to(65, 3, 90),
        farArm: to(65, 3, 90),
      },
      arrows: [arrow([-4, 56], [-32, 48], -3)],
    },
  },
  {
    key: 'prone-press-up',
    name: 'Back extension on elbows',
    ...reps(2, 8, 5),
    equipment: ['mat'],
    instructions:
      'Lie on your front with your forearms on the floor beside you. Push up onto your elbows, leaving your hips down and your back relaxed. Hold, then lower. Stop if pain spreads further down your leg.',
    drawing: {
      works: ['trunk'],
      props: [mat(-106, 90)],
      start: {
        hip: [0, 10],
        trunk: 91,
        head: 96,
        leg: [-84, -90, -80],
        arm: [-76, 88, 90],
      },
      end: {trunk: 118, curve: -4, head: 145, arm: [0, 88, 90]},
      arrows: [arrow([14, 34], [19, 52], 2)],
    },
  },
];
