import {arrow, band, mat, wall, worktop} from '../drawing/props.js';
import {to, via} from '../drawing/skeleton.js';
import {ARMS, facing, flat, onBack, reps, seconds, standing} from './common.js';

export default [
  {
    key: 'pendulum',
    name: 'Pendulum',
    ...seconds(2, 30),
    equipment: [],
    instructions:
      'Lean forward with your good arm on a worktop and let the sore arm hang loose. Rock your body so that the arm swings gently forwards and back, then in small circles. Let the shoulder stay relaxed.',
    drawing: {
      works: ['arm'],
      props: [worktop(62)],
      start: {
        hip: [-12, 89],
        trunk: 122,
        arm: [-14, -14],
        farArm: to(66, 101, 90),
        leg: flat(-24),
        farLeg: flat(6),
      },
      end: {arm: [20, 20]},
      arrows: [arrow([26, 44], [52, 46], -3)],
    },
  },
  {
    key: 'assisted-arm-raise',
    name: 'Assisted arm raise',
    ...reps(2, 10),
    equipment: ['mat'],
    instructions:
      'Lie on your back and clasp your hands above your chest. Use your good arm to guide the sore one back over your head, as far as is comfortable. Pause, then bring both arms back.',
    drawing: {
      works: ARMS,
      props: [mat(-104, 72)],
      start: {...onBack, arm: [168, 172]},
      end: {arm: [232, 236]},
      arrows: [arrow([-52, 72], [-84, 62], -4)],
    },
  },
  {
    key: 'wall-slide',
    name: 'Wall slide',
    ...reps(2, 10),
    equipment: [],
    instructions:
      'Face a wall and rest your hand on it at shoulder height. Slide the hand up as far as is comfortable, without shrugging or arching your back. Pause, then slide it down slowly. A cloth under your hand helps it glide.',
    drawing: {
      works: ['arm'],
      props: [wall(44, 200)],
      start: {...standing, arm: to(40, 136, 175), farArm: standing.arm},
      end: {arm: to(40.5, 177, 178)},
      arrows: [arrow([35, 124], [35, 148])],
    },
  },
  {
    key: 'band-external-rotation',
    name: 'Band external rotation',
    ...reps(3, 12),
    equipment: ['band'],
    instructions:
      'Hold a band in both hands, with your elbows bent to a right angle and tucked into your sides. Turn your forearms outwards to stretch the band, keeping your elbows in. Return slowly.',
    drawing: {
      works: ARMS,
      above: 84,
      props: [band('arm', 'farArm')],
      start: {
        ...facing,
        arm: via([20, 113], [15, 111], -85),
        farArm: via([-20, 113], [-15, 111], 85),
      },
      end: {
        arm: via([20, 113], [41, 114]),
        farArm: via([-20, 113], [-41, 114]),
      },
      arrows: [arrow([32, 101], [52, 101]), arrow([-32, 101], [-52, 101])],
    },
  },
  {
    key: 'band-row',
    name: 'Band row',
    ...reps(3, 12),
    equipment: ['band'],
    instructions:
      'Fix a band firmly at waist height and hold an end in each hand. Draw your elbows back past your sides, squeezing your shoulder blades together. Keep your shoulders low, and let your arms straighten slowly.',
    drawing: {
      works: ARMS,
      props: [wall(92), band('arm', [92, 114])],
      start: {
        ...standing,
        hip: [0, 91],
        arm: [58, 72],
        leg: flat(-12),
        farLeg: flat(14),
      },
      end: {arm: [-38, 80]},
      arrows: [arrow([56, 130], [28, 130])],
    },
  },
  {
    key: 'band-pull-apart',
    name: 'Band pull-apart',
    ...reps(3, 12),
    equipment: ['band'],
    instructions:
      'Hold a band in front of your chest with your arms nearly straight. Open your arms out to the sides until the band comes close to your chest. Keep your shoulders away from your ears, and return slowly.',
    drawing: {
      works: ARMS,
      above: 60,
      props: [band('arm', 'farArm')],
      start: {
        ...facing,
        arm: via([23, 133], [22, 130], 200),
        farArm: via([-23, 133], [-22, 130], 160),
      },
      end: {arm: [80, 86], farArm: [-80, -86]},
      arrows: [arrow([44, 120], [68, 120]), arrow([-44, 120], [-68, 120])],
    },
  },
  {
    key: 'neck-side-stretch',
    name: 'Neck side stretch',
    ...seconds(2, 20),
    equipment: [],
    instructions:
      'Stand or sit tall with your shoulders relaxed. Looking straight ahead, tip one ear towards that shoulder until you feel a mild stretch on the other side. Stop if you feel dizzy or your arm tingles.',
    drawing: {
      works: ['neck'],
      above: 112,
      start: facing,
      end: {head: 150},
      arrows: [arrow([14, 182], [28, 168], 3)],
    },
  },
];
