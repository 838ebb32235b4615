// Each item is an exercise's key with [sets, first amount, weekly rise, highest
// amount], in the exercise's own measure. None has a load or a side.

const MON_WED_FRI = [1, 3, 5];
const TUE_THU_SAT = [2, 4, 6];

export const starterTemplates = [
  {
    key: 'knee',
    title: 'Knee: movement and strength',
    weeks: 6,
    workouts: [
      {
        name: 'Knee strength',
        weekdays: MON_WED_FRI,
        items: {
          'straight-leg-raise': [2, 8, 1, 12],
          'glute-bridge': [2, 8, 1, 12],
          'sit-to-stand': [2, 6, 1, 10],
          'wall-squat': [2, 15, 3, 30],
          'step-up': [2, 6, 1, 10],
        },
      },
      {
        name: 'Knee mobility',
        weekdays: TUE_THU_SAT,
        items: {
          'heel-slide': [2, 10, 1, 15],
          'quad-set': [2, 10],
          'hamstring-stretch': [2, 30],
          'easy-walk': [1, 500, 100, 1000],
        },
      },
    ],
  },
  {
    key: 'shoulder',
    title: 'Shoulder: reach and control',
    weeks: 6,
    workouts: [
      {
        name: 'Shoulder strength',
        weekdays: MON_WED_FRI,
        items: {
          'band-row': [2, 8, 1, 12],
          'band-external-rotation': [2, 8, 1, 12],
          'wall-press-up': [2, 6, 1, 10],
          'band-pull-apart': [2, 6, 1, 10],
        },
      },
      {
        name: 'Shoulder mobility',
        weekdays: TUE_THU_SAT,
        items: {
          pendulum: [2, 30],
          'assisted-arm-raise': [2, 8, 1, 12],
          'wall-slide': [2, 6, 1, 10],
          'neck-side-stretch': [2, 20],
        },
      },
    ],
  },
  {
    key: 'low-back',
    title: 'Low back: ease and support',
    weeks: 6,
    workouts: [
      {
        name: 'Trunk strength',
        weekdays: MON_WED_FRI,
        items: {
          'glute-bridge': [2, 8, 1, 12],
          'bird-dog': [2, 5, 1, 10],
          'dead-bug': [2, 5, 1, 10],
          'side-plank': [2, 10, 2, 20],
        },
      },
      {
        name: 'Back mobility',
        weekdays: TUE_THU_SAT,
        items: {
          'pelvic-tilt': [2, 10],
          'knee-to-chest': [2, 20],
          'cat-cow': [2, 6, 1, 10],
          'easy-walk': [1, 800, 150, 1550],
        },
      },
    ],
  },
  {
    key: 'ankle',
    title: 'Ankle: movement and stability',
    weeks: 6,
    workouts: [
      {
        name: 'Ankle strength',
        weekdays: MON_WED_FRI,
        items: {
          'band-ankle-press': [2, 10, 1, 15],
          'calf-raise': [2, 8, 1, 12],
          'toe-raise': [2, 8, 1, 12],
          'single-leg-balance': [3, 15, 3, 30],
        },
      },
      {
        name: 'Ankle mobility',
        weekdays: TUE_THU_SAT,
        items: {
          'ankle-pump': [2, 20],
          'knee-to-wall': [2, 6, 1, 10],
          'calf-stretch': [2, 30],
          'easy-walk': [1, 500, 100, 1000],
        },
      },
    ],
  },
  {
    key: 'balance',
    title: 'Balance: steadier on your feet',
    weeks: 8,
    workouts: [
      {
        name: 'Balance and legs',
        weekdays: MON_WED_FRI,
        items: {
          marching: [2, 20, 3, 40],
          'sit-to-stand': [2, 5, 1, 10],
          'standing-side-leg-raise': [2, 5, 1, 10],
          'calf-raise': [2, 6, 1, 12],
          'heel-to-toe-stand': [2, 10, 2, 24],
          'single-leg-balance': [2, 8, 1, 15],
        },
      },
      {
        name: 'Walking practice',
        weekdays: [2, 6],
        items: {
          'side-step': [2, 6, 1, 10],
          'heel-to-toe-walk': [2, 3],
          'easy-walk': [1, 400, 50, 750],
        },
      },
    ],
  },
  {
    key: 'general-strength',
    title: 'General strength: whole body',
    weeks: 8,
    workouts: [
      {
        name: 'Squat and push',
        weekdays: [1],
        items: {
          'goblet-squat': [3, 6, 1, 12],
          'press-up': [3, 5, 1, 10],
          'band-row': [3, 8, 1, 14],
          'calf-raise': [3, 10, 1, 15],
          plank: [3, 20, 3, 40],
        },
      },
      {
        name: 'Lift and pull',
        weekdays: [4],
        items: {
          'romanian-deadlift': [3, 6, 1, 12],
          'single-arm-row': [3, 6, 1, 12],
          'split-squat': [3, 5, 1, 10],
          'overhead-press': [3, 6, 1, 12],
          'farmers-carry': [3, 20, 3, 40],
        },
      },
    ],
  },
];
