import {arrow, chair, dumbbell, mat, wall} from '../drawing/props.js';
import {to} from '../drawing/skeleton.js';
import {
  ARMS,
  facing,
  flat,
  metres,
  nextStride,
  reps,
  standing,
  striding,
} from './common.js';

const dumbbells = [dumbbell('arm'), dumbbell('farArm')];
const hanging = {arm: [0, 0], farArm: [0, 0]};

export default [
  {
    key: 'wall-press-up',
    name: 'Wall press-up',
    ...reps(3, 10),
    equipment: [],
    instructions:
      'Stand a little more than arm’s length from a wall, with your hands on it at chest height. Bend your elbows to bring your chest towards the wall, keeping your body straight. Push back to the start.',
    drawing: {
      works: ARMS,
      props: [wall(72)],
      start: {
        hip: [10, 91.4],
        trunk: 173,
        arm: to(68.5, 132, 178),
        leg: flat(0),
      },
      end: {hip: [26, 88], trunk: 162},
      arrows: [arrow([0, 142], [22, 138])],
    },
  },
  {
    key: 'press-up',
    name: 'Press-up',
    ...reps(3, 8),
    equipment: ['mat'],
    instructions:
      'Start on your hands and toes, with your hands just wider than your shoulders. Lower your chest towards the floor with your body in one line, then push back up. Put your knees down if your hips start to sag.',
    drawing: {
      works: ARMS,
      props: [mat(-94, 88)],
      start: {
        hip: [0, 43],
        trunk: 106,
        arm: to(44, 3, 90),
        leg: to(-82, 19, 5),
      },
      end: {hip: [3, 22], trunk: 92},
      arrows: [arrow([6, 60], [6, 44])],
    },
  },
  {
    key: 'side-arm-raise',
    name: 'Side arm raise',
    ...reps(3, 10),
    equipment: ['dumbbells'],
    instructions:
      'Stand with a light weight in each hand. Lift your arms out to the sides and slightly forwards, stopping at shoulder height. Keep your neck relaxed, and take three seconds to lower them.',
    drawing: {
      works: ARMS,
      props: [dumbbell('arm', 20), dumbbell('farArm', -20)],
      start: {...facing, arm: [12, 8]},
      end: {arm: [84, 90]},
      arrows: [arrow([48, 92], [70, 120], -4), arrow([-48, 92], [-70, 120], 4)],
    },
  },
  {
    key: 'overhead-press',
    name: 'Overhead press',
    ...reps(3, 10),
    equipment: ['dumbbells'],
    instructions:
      'Stand tall with the weights just above your shoulders. Tighten your stomach and press them up until your arms are straight, without leaning back. Lower them slowly to your shoulders.',
    drawing: {
      works: ARMS,
      props: dumbbells,
      start: {...facing, arm: [48, 178]},
      end: {arm: [166, 180]},
      arrows: [arrow([46, 154], [46, 184]), arrow([-46, 154], [-46, 184])],
    },
  },
  {
    key: 'biceps-curl',
    name: 'Biceps curl',
    ...reps(3, 12),
    equipment: ['dumbbells'],
    instructions:
      'Stand with a weight in each hand and your elbows by your sides. Bend your elbows to bring the weights towards your shoulders, without swinging your body. Lower them until your arms are straight.',
    drawing: {
      works: ARMS,
      props: [dumbbell('arm')],
      start: standing,
      end: {arm: [4, 135]},
      arrows: [arrow([24, 88], [38, 118], -5)],
    },
  },
  {
    key: 'single-arm-row',
    name: 'Single-arm row',
    ...reps(3, 10),
    equipment: ['dumbbells', 'chair'],
    instructions:
      'Lean forward with one hand on the seat of a firm chair and your back flat. Let the weight hang from the other hand. Pull it up to your lower ribs with your elbow close to your side, then lower it slowly.',
    drawing: {
      works: ['arm'],
      props: [chair(62, -1), dumbbell('arm')],
      start: {
        hip: [-24, 86],
        trunk: 102,
        head: 108,
        arm: [-4, -4],
        farArm: to(44, 47, 90),
        leg: flat(-38),
        farLeg: flat(-6),
      },
      end: {arm: [-100, 5]},
      arrows: [arrow([16, 40], [16, 62])],
    },
  },
  {
    key: 'farmers-carry',
    name: 'Farmer’s carry',
    ...metres(3, 20),
    equipment: ['dumbbells'],
    instructions:
      'Hold a weight in each hand and stand tall. Walk with short, even steps, keeping your shoulders level and the weights still. Bend your knees to put them down.',
    drawing: {
      works: ARMS,
      props: [dumbbell('arm')],
      start: {...striding, ...hanging},
      end: {...nextStride, ...hanging},
      arrows: [arrow([26, 116], [52, 116])],
    },
  },
];
