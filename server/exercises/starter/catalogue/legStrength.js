import {arrow, chair, dumbbell, step, wall, worktop} from '../drawing/props.js';
import {to} from '../drawing/skeleton.js';
import {flat, LEGS, reps, seconds, standing, supported} from './common.js';

export default [
  {
    key: 'sit-to-stand',
    name: 'Sit to stand',
    ...reps(3, 10),
    equipment: ['chair'],
    instructions:
      'Sit near the front of a firm chair that cannot slide, with your feet a little behind your knees. Lean forward and push through your feet to stand tall. Sit down again slowly. Use your hands only if you need to.',
    drawing: {
      works: LEGS,
      props: [chair(-42)],
      start: {
        hip: [-33, 53],
        trunk: 158,
        head: 168,
        arm: [70, 85],
        leg: flat(0),
      },
      end: {...standing, trunk: 180, head: 180},
      arrows: [arrow([28, 86], [28, 120])],
    },
  },
  {
    key: 'mini-squat',
    name: 'Mini squat',
    ...reps(3, 10),
    equipment: [],
    instructions:
      'Hold a worktop and stand with your feet hip-width apart. Push your hips back and bend your knees a little, as if starting to sit. Keep your heels down and your knees in line with your toes, then stand up again.',
    drawing: {
      works: LEGS,
      props: [worktop(26)],
      start: supported,
      end: {hip: [-17, 78], trunk: 156, head: 170},
      arrows: [arrow([-38, 104], [-38, 80])],
    },
  },
  {
    key: 'wall-squat',
    name: 'Wall squat',
    ...seconds(3, 30),
    equipment: [],
    instructions:
      'Lean your back on a wall with your feet a good step in front of you. Slide down as far as is comfortable, but no lower than a chair. Hold with your knees above your ankles, then push through your heels to slide up.',
    drawing: {
      works: LEGS,
      props: [wall(-18)],
      start: {hip: [0, 83], arm: [2, 10], leg: flat(38)},
      end: {hip: [0, 58], arm: to(22, 66, 75)},
      arrows: [arrow([32, 128], [32, 98])],
    },
  },
  {
    key: 'hamstring-curl',
    name: 'Hamstring curl',
    ...reps(3, 10),
    equipment: [],
    instructions:
      'Stand tall and hold a worktop. Bend one knee to bring the heel up towards your bottom, keeping your thighs side by side. Lower the foot slowly.',
    drawing: {
      works: ['leg'],
      props: [worktop(26)],
      start: {...supported, farLeg: flat(2)},
      end: {leg: [-4, -100, -25]},
      arrows: [arrow([-20, 10], [-42, 28], 4)],
    },
  },
  {
    key: 'step-up',
    name: 'Step-up',
    ...reps(3, 10),
    equipment: ['step'],
    instructions:
      'Face a low step, near a rail or wall, and place one foot fully on it. Push down through that heel until you are standing on the step. Come back down slowly. Keep your knee pointing the same way as your toes.',
    drawing: {
      works: ['leg'],
      props: [step(22, 66)],
      start: {
        hip: [6, 91],
        trunk: 174,
        arm: [-8, 10],
        leg: flat(36, 18),
        farLeg: flat(-2),
      },
      end: {hip: [36, 110], trunk: 180, farLeg: [0, -32, 55]},
      arrows: [arrow([66, 100], [66, 132])],
    },
  },
  {
    key: 'step-down',
    name: 'Step-down',
    ...reps(3, 8),
    equipment: ['step'],
    instructions:
      'Stand on a low step, near a rail or wall. Bend one knee slowly to lower the other heel to the floor in front. Touch down lightly and come back up. Keep your hips level, and do not let the bent knee drift inwards.',
    drawing: {
      works: ['leg'],
      props: [step(-24, 20)],
      start: {...standing, hip: [0, 110], leg: flat(0, 18)},
      end: {
        hip: [-4, 86],
        trunk: 162,
        head: 172,
        arm: [55, 75],
        farLeg: to(32, 9, 110),
      },
      arrows: [arrow([54, 58], [54, 30])],
    },
  },
  {
    key: 'split-squat',
    name: 'Split squat',
    ...reps(3, 8),
    equipment: ['dumbbells'],
    instructions:
      'Take a long step forward and let your back heel lift. Bend both knees to lower straight down, keeping your body upright. Push through the front foot to rise. Begin without weights until you feel steady.',
    drawing: {
      works: ['leg'],
      props: [dumbbell('arm')],
      start: {
        hip: [0, 83],
        arm: [0, 0],
        leg: flat(36),
        farLeg: to(-46, 18.5, 30),
      },
      end: {hip: [-3, 55], farLeg: to(-48, 19, 10)},
      arrows: [arrow([30, 122], [30, 92])],
    },
  },
  {
    key: 'goblet-squat',
    name: 'Goblet squat',
    ...reps(3, 10),
    equipment: ['dumbbells'],
    instructions:
      'Hold one dumbbell against your chest, with your feet a little wider than your hips. Sit down between your heels, keeping your chest up and your feet flat. Go as low as you can control, then stand.',
    drawing: {
      works: LEGS,
      props: [dumbbell('arm', 0)],
      start: {...standing, arm: [12, 150]},
      end: {hip: [-23, 50], trunk: 148, head: 168, arm: [10, 145]},
      arrows: [arrow([-42, 104], [-42, 74])],
    },
  },
  {
    key: 'romanian-deadlift',
    name: 'Romanian deadlift',
    ...reps(3, 10),
    equipment: ['dumbbells'],
    instructions:
      'Stand with the weights in front of your thighs and your knees soft. Push your hips back and let the weights travel down close to your legs, keeping your back long. Stop when the backs of your thighs feel tight, then squeeze your buttocks to stand.',
    drawing: {
      works: LEGS,
      props: [dumbbell('arm')],
      start: {...standing, arm: [10, 14]},
      end: {hip: [-20, 87], trunk: 108, head: 114, arm: [-8, -8]},
      arrows: [arrow([-34, 88], [-52, 86])],
    },
  },
];
