import {between, direction, move} from './geometry.js';
import {colours, disc, group, placed, tube} from './shapes.js';

const FOOT =
  'M-3.3,1C-4,-1 -6,-3 -5.8,-5Q-5.6,-7 -3,-7H16Q19,-7 18.6,-5Q18.2,-3.6 15,-3.1C10,-2.2 6,0 3.2,2Z';
const NOSE = 'M9,2.5L12.3,-2.4Q12.6,-3.4 11.4,-3.8L8,-5Z';
const CHIN = 'M9.8,-2Q10,-11.5 5,-11.5Q0,-11.2 -4,-8Z';
const HAIR = {
  side: 'M9.6,5.4C7,12.6 -3,13 -8,8C-12.4,3.6 -11.4,-3.6 -7,-8C-5,-6 -4.4,-3 -2,-1.6C0,-0.4 0.6,2.6 2.4,4C4.4,5.4 7,5 9.6,5.4Z',
  front:
    'M-10.4,-1C-12.6,8 -6,11.8 0,11.8C6,11.8 12.6,8 10.4,-1C9.4,2.6 7.6,4.6 5,5.8C0,3.4 -7,5.6 -10.4,-1Z',
};

// The pale edge keeps a limb apart from whatever lies behind it.
const paint = (shape, fill, edged) =>
  group([
    ...(edged
      ? [
          group(
            [shape],
            `stroke="${colours.ground}" stroke-width="1.5" fill="none"`,
          ),
        ]
      : []),
    group([shape], `fill="${fill}"`),
  ]);

/** Where a hand holds something. */
export const gripOf = ({end, tip}) => move(end, tip, 5);

const armShape = (arm) =>
  tube([
    [arm.root, 5.2],
    [arm.middle, 3.8],
    [between(arm.middle, arm.end, 0.25), 3.9],
    [arm.end, 2.5],
    [gripOf(arm), 3.1],
    [move(arm.end, arm.tip, 10), 2],
  ]);

function legShape({root, middle, end, tip}, front) {
  const calf = move(
    between(middle, end, 0.3),
    direction(middle, end) - 90,
    front ? 0 : 0.7,
  );
  const foot = front
    ? tube([
        [end, 3.3],
        [move(end, tip, 6), 3.8],
      ])
    : {...placed(FOOT, end, tip), points: [move(end, tip, 19)]};
  return group([
    tube([
      [root, front ? 7.8 : 9],
      [middle, 5.4],
      [calf, 5.6],
      [end, 3.3],
    ]),
    foot,
  ]);
}

function trunkShape({hip, shoulder, trunk, curve, front, arm, farArm}) {
  const radii = front
    ? [8, 13.6, 13.4, 13.2, 13.6, 14.6, 15.6]
    : [10, 10, 9.6, 9.5, 9.8, 10.4, 10.8, 10.4, 8];
  const spine = radii.map((radius, index) => {
    const share = index / 8;
    const bow = curve * Math.sin(share * Math.PI);
    return [move(between(hip, shoulder, share), trunk + 90, bow), radius];
  });
  const neck = move(shoulder, trunk, 1);
  const [chest] = spine[6];
  const shoulders = [arm, farArm].flatMap(({root}) => [
    tube([
      [root, 5.2],
      [neck, 7],
    ]),
    tube([
      [root, 5.2],
      [chest, 15],
    ]),
  ]);
  return group([tube(spine), ...(front ? shoulders : [])]);
}

function headShape({shoulder, trunk, head, front}, neckColour) {
  const neck = move(shoulder, trunk, 6);
  const centre = move(neck, head, 17);
  const feature = (path, fill) => placed(path, centre, head - 90, fill);
  return group([
    paint(
      tube([
        [neck, 4.6],
        [centre, 4.2],
      ]),
      neckColour,
    ),
    disc(centre, 10.2),
    ...(front
      ? [disc(move(centre, head, -3.4), 8.2)]
      : [feature(NOSE), feature(CHIN)]),
    feature(front ? HAIR.front : HAIR.side, colours.hair),
  ]);
}

/** Draws solved joints, with the parts named in `works` in the strong blue. */
export function drawFigure(joints, works) {
  const {front} = joints;
  const near = (part) =>
    works.includes(part) ? colours.working : colours.body;
  const behind = (part) =>
    works.includes(part) ? colours.farWorking : colours.farBody;
  const far = front ? near : behind;
  const farArm = paint(armShape(joints.farArm), far('farArm'));
  const farLeg = paint(legShape(joints.farLeg, front), far('farLeg'));
  const head = paint(headShape(joints, near('neck')), colours.body);
  const trunk = paint(trunkShape(joints), near('trunk'));
  const leg = paint(legShape(joints.leg, front), near('leg'));
  const arm = paint(armShape(joints.arm), near('arm'), !front);
  return group(
    front
      ? [trunk, head, farLeg, leg, farArm, arm]
      : [farArm, farLeg, head, trunk, leg, arm],
  );
}
