import {arrow, mat, pillow, worktop} from '../drawing/props.js';
import {to, via} from '../drawing/skeleton.js';
import {
  facing,
  flat,
  LEGS,
  onBack,
  onSide,
  reps,
  seconds,
  supported,
} from './common.js';

const bridge = {hip: [-5, 32], trunk: 296};

export default [
  {
    key: 'glute-bridge',
    name: 'Glute bridge',
    ...reps(3, 12),
    equipment: ['mat'],
    instructions:
      'Lie on your back with your knees bent and your feet flat. Squeeze your buttocks and lift your hips until your shoulders, hips and knees are in line. Lower slowly. Try not to arch your lower back.',
    drawing: {
      works: LEGS,
      props: [mat(-88, 72)],
      start: onBack,
      end: bridge,
      arrows: [arrow([-8, 48], [-8, 64])],
    },
  },
  {
    key: 'single-leg-bridge',
    name: 'Single-leg bridge',
    ...reps(3, 8),
    equipment: ['mat'],
    instructions:
      'Lie on your back with one knee bent and the other leg held straight in the air. Push through the foot on the floor to lift your hips. Keep both sides of your pelvis level, then lower slowly.',
    drawing: {
      works: ['leg'],
      props: [mat(-88, 82)],
      start: {...onBack, farLeg: [128, 128]},
      end: {...bridge, farLeg: [118, 118]},
      arrows: [arrow([-10, 48], [-10, 64])],
    },
  },
  {
    key: 'clamshell',
    name: 'Clamshell',
    ...reps(3, 12),
    equipment: ['mat'],
    instructions:
      'Lie on your side with your knees bent and your feet together. Keeping your feet touching, lift the top knee as far as you can without your hips rolling backwards. Lower it slowly.',
    drawing: {
      works: ['leg'],
      props: [mat(-92, 78, 22), pillow(-74, 11)],
      start: {
        ...onSide,
        leg: via([31, 1], [62, 14], 70),
        farLeg: via([28, -11], [62, 6], 60),
      },
      end: {leg: via([31, 46], [62, 14], 70)},
      arrows: [arrow([31, 6], [31, 26])],
    },
  },
  {
    key: 'side-lying-leg-raise',
    name: 'Side-lying leg raise',
    ...reps(3, 10),
    equipment: ['mat'],
    instructions:
      'Lie on your side with your top leg straight and in line with your body. Lift it towards the ceiling with the toes pointing forwards, then lower it slowly. Bend the lower knee if you need more balance.',
    drawing: {
      works: ['leg'],
      props: [mat(-92, 98), pillow(-74, 11)],
      start: onSide,
      end: {leg: [118, 118]},
      arrows: [arrow([92, 20], [86, 48], -3)],
    },
  },
  {
    key: 'standing-side-leg-raise',
    name: 'Standing side leg raise',
    ...reps(2, 10),
    equipment: [],
    instructions:
      'Stand side-on to a worktop with one hand on it. Lift the outer leg out to the side, with the knee straight and the toes pointing forwards. Stay upright rather than leaning away, then lower it slowly.',
    drawing: {
      works: ['leg'],
      props: [worktop(-76)],
      start: {
        ...facing,
        farLeg: [0, 0],
        farArm: to(-40, 101, -90, 1),
        arm: to(18, 102, -40, 1),
      },
      end: {leg: [28, 28]},
      arrows: [arrow([16, 8], [34, 11], -1)],
    },
  },
  {
    key: 'standing-hip-extension',
    name: 'Standing hip extension',
    ...reps(2, 10),
    equipment: [],
    instructions:
      'Stand tall and hold a worktop. Squeeze one buttock to take that leg a little way behind you, keeping the knee straight. Do not lean forward or arch your back. Bring the leg back slowly.',
    drawing: {
      works: ['leg'],
      props: [worktop(26)],
      start: {...supported, farLeg: flat(2)},
      end: {leg: [-27, -27, 70]},
      arrows: [arrow([-36, 46], [-54, 54], 2)],
    },
  },
  {
    key: 'hip-flexor-stretch',
    name: 'Hip flexor stretch',
    ...seconds(2, 30),
    equipment: ['mat'],
    instructions:
      'Kneel on one knee with the other foot flat in front of you. Tuck your tailbone under and ease your hips forward until you feel a stretch at the front of the kneeling hip. Keep your body upright.',
    drawing: {
      works: ['leg'],
      props: [mat(-66, 72)],
      start: {
        hip: [0, 48.5],
        arm: to(22, 60, 85),
        leg: [0, -90, -80],
        farLeg: flat(46),
      },
      end: {hip: [18, 44.5], leg: [-25, -90, -80], arm: to(42, 58, 90)},
      arrows: [arrow([-22, 52], [-2, 52])],
    },
  },
];
