import { beside, spots, trace, tube } from '../curves';
import { fill, INK, line, outlined, soft } from '../paint';
import {
  bearing,
  circle,
  mirrored,
  mix,
  type Point,
  polar,
  polyline,
  spell,
  steps,
} from '../paths';
import type { Shape } from '../picture';

interface Crab {
  shell: string;
  crown: string;
  edge: string;
  leg: string;
  pale: string;
  clawTip: string;
  /** How far the ten teeth on each side of the carapace stand out. */
  toothDepth: number;
}

type Leg = readonly [hip: Point, knee: Point, ankle: Point, toe: Point];

// Only the left half is drawn; the right is its reflection.
const LEGS: readonly Leg[] = [
  [
    [52, 56],
    [27, 46],
    [14, 51],
    [7, 63],
  ],
  [
    [53, 61],
    [28, 60],
    [17, 69],
    [15, 82],
  ],
  [
    [57, 66],
    [36, 71],
    [29, 82],
    [32, 93],
  ],
  [
    [65, 70],
    [49, 79],
    [48, 88],
    [58, 94],
  ],
];
const FRONT_EDGE = 'M80 34C60 33 43 38 38 55';
const PALM = 'M35 31C30 22 37 11 50 10C55 10 58 13 57 17L59 23C55 30 43 35 35 31Z';
const FINGERS =
  'M51 10C59 6 68 8 73 14C67 12.5 61 13.5 56 17.5Q52 15 51 10ZM56 19.5Q64 21 72 18C69 24 62 27 55 26.5Q54 23 56 19.5Z';

function joint(from: Point, to: Point, width: number, endWidth: number): string {
  const heading = bearing(from, to);
  const at = (t: number, offset: number): Point => polar(mix(from, to, t), offset, heading + 90);
  return (
    `M${spell(at(0, -width * 0.36))}Q${spell(at(0.5, -width * 0.7), at(1, -endWidth / 2))}` +
    `Q${spell(polar(to, endWidth * 0.7, heading), at(1, endWidth / 2))}` +
    `Q${spell(at(0.5, width * 0.6), at(0, width * 0.36))}` +
    `Q${spell(polar(from, -width * 0.5, heading), at(0, -width * 0.36))}Z`
  );
}

function crab({ shell, crown, edge, leg, pale, clawTip, toothDepth }: Crab): Shape[] {
  const front = trace(FRONT_EDGE);
  const teeth = steps(10, 0.24, 0.93).map(
    (t) => `L${spell(front(t))}L${spell(beside(front, t + 0.02, toothDepth))}`,
  );
  const rim = `M80 33L78 34.5L76 33L73 35.5${teeth.join('')}L36 56C44 62 52 70 61 75Q68 79 80 79`;
  const eachLeg = (part: (leg: Leg) => string): string => LEGS.map(part).join('');
  const shine = eachLeg(
    ([hip, knee, ankle]) =>
      polyline(mix(hip, knee, 0.3), mix(hip, knee, 0.88)) +
      polyline(mix(knee, ankle, 0.35), mix(knee, ankle, 0.8)),
  );
  return [
    outlined(mirrored(eachLeg(([, , ankle, toe]) => joint(ankle, toe, 3.4, 0.3))), pale, edge, 0.7),
    outlined(mirrored(eachLeg(([, knee, ankle]) => joint(knee, ankle, 6, 3.4))), leg, edge, 0.7),
    outlined(
      mirrored(
        eachLeg(([hip, knee]) => joint(hip, knee, 8.5, 5.2)) + joint([55, 49], [36, 33], 11.5, 9),
      ),
      leg,
      edge,
      0.7,
    ),
    outlined(mirrored(PALM), leg, edge, 0.7),
    outlined(mirrored(FINGERS), clawTip, edge, 0.7),
    line(mirrored(`${shine}M37.5 24Q39 16.5 47 14.5`), pale, 1.5, 0.6),
    line(mirrored('M73.5 36L72.5 31M78 34L77 29'), edge, 1),
    fill(mirrored(circle(72.3, 31, 1.9)), INK),
    soft(mirrored(`${rim}Z`), shell, 0.6),
    soft(mirrored('M80 37.5C62 37 48 41 43.5 53C56 60 66 63 80 63Z'), crown, 0.6),
    line(mirrored(rim), edge, 0.8),
    line(
      mirrored('M69 44Q69 52 74 56Q70 62 72 70M74 56L80 57M54 53Q61 51 66 55M68 74.5Q74 76 80 76'),
      edge,
      0.9,
      0.6,
    ),
    fill(
      spots(tube('M50 51Q80 44 110 51', [6, 17, 19, 17, 6]), {
        count: 40,
        radius: 0.6,
        along: [0, 1],
        across: [0, 1],
      }),
      pale,
      0.6,
    ),
  ];
}

export function dungenessCrab(): Shape[] {
  return crab({
    shell: '#A6452B',
    crown: '#C45F38',
    edge: '#762E1C',
    leg: '#E88A48',
    pale: '#FCDDB2',
    clawTip: '#FFF6E6',
    toothDepth: 2,
  });
}

export function redRockCrab(): Shape[] {
  return crab({
    shell: '#96201F',
    crown: '#B9322B',
    edge: '#641416',
    leg: '#CF4635',
    pale: '#F6AE90',
    clawTip: '#1F191C',
    toothDepth: 1.2,
  });
}
