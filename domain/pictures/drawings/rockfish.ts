import { spots, type Surface } from '../curves';
import { fin, fish, type FishColours, lateralLine, scales, spinyFin } from '../fish';
import { fill, line, WHITE } from '../paint';
import type { Shape } from '../picture';

interface Spines {
  height: number;
  /** How far down each spine the membrane is cut away. */
  notch: number;
}

const SPINE_HEIGHTS = [0.55, 0.82, 0.97, 1, 0.98, 0.92, 0.84, 0.74, 0.62];

function rockfish(
  { height, notch }: Spines,
  colours: FishColours,
  markings: (side: Surface) => Shape[],
): Shape[] {
  return fish(
    {
      back: 'M10 52C16 44 28 33 46 29C60 26 76 27 90 31.5C106 36.5 116 45 128 46Q134 47 134.5 52',
      belly: 'M10 52C5 58 26 70 44 74.5C58 78 76 77.5 90 73C106 68 116 59 128 58Q134 57 134.5 52',
      fins: [
        spinyFin(
          'M43 32Q66 25.5 89 33',
          SPINE_HEIGHTS.map((share) => share * height),
          notch,
        ),
        fin('M93 35Q96 23 103 21.5C112 22 120 32 121 39L116 45', 8),
        fin(
          'M124 46.5C134 45 140 37 150 34.5Q152 43 149 52Q152 61 150 69.5C140 67 134 59 124 57.5',
          10,
        ),
      ],
      lowerFins: [
        fin('M48 73Q51 84 61 90Q65 85 65 80L58 74', 4),
        fin('M93 70Q97 82 105 84.5C112 82 116 74 116 68L112 61', 6),
      ],
      pectoral: fin('M50 56Q61 50 72 53.5C77 60 72 71 63 71.5Q54 69 49.5 63', 7),
      gill: [
        [38, 35],
        [57, 52],
        [35, 71.5],
      ],
      mouth: 'M10.3 52.2Q18 54 25.5 60',
      eye: [26.5, 45.5, 4.3],
    },
    colours,
    (side) => [line(scales(side, 0.36, 5, 0.11), WHITE, 0.45, 0.2), ...markings(side)],
  );
}

export function yellowtailRockfish(): Shape[] {
  return rockfish(
    { height: 14, notch: 0.28 },
    {
      back: '#484A30',
      shoulder: '#74754A',
      flank: '#A8A77E',
      belly: '#F1EFDA',
      fin: '#D2A922',
      lowerFin: '#DDB836',
    },
    (side) => [
      fill(
        spots(side, {
          count: 6,
          radius: 1.9,
          stretch: 1.5,
          along: [0.4, 0.78],
          across: [0.1, 0.18],
        }),
        '#F1EFDA',
        0.5,
      ),
      line(lateralLine(side, [0.28, 0.32, 0.42, 0.5], 0.33), '#F1EFDA', 0.7, 0.7),
    ],
  );
}

export function canaryRockfish(): Shape[] {
  return rockfish(
    { height: 16, notch: 0.34 },
    {
      back: '#E2601A',
      shoulder: '#F58A25',
      flank: '#FBB252',
      belly: '#FFEBD0',
      fin: '#DA5518',
      lowerFin: '#E8681C',
    },
    (side) => [
      line('M32 45L41 46.5M31 50L42 55.5M29 54L37 63', '#DA5518', 1.7, 0.75),
      line(lateralLine(side, [0.3, 0.34, 0.44, 0.5], 0.34), '#F0ECE6', 2),
    ],
  );
}

export function quillbackRockfish(): Shape[] {
  const saddles = (side: Surface): string =>
    spots(side, { count: 26, radius: 2.3, along: [0.33, 0.4], across: [0.07, 0.5] }) +
    spots(side, { count: 14, radius: 2.1, seed: 4, along: [0.47, 0.52], across: [0.06, 0.33] }) +
    spots(side, { count: 9, radius: 1.3, seed: 9, along: [0.56, 0.68], across: [0.06, 0.26] });
  return rockfish(
    { height: 23, notch: 0.58 },
    {
      back: '#3A2A22',
      shoulder: '#5B402D',
      flank: '#8A6238',
      belly: '#E3BC72',
      fin: '#35271F',
      lowerFin: '#35271F',
      iris: '#F1CE78',
    },
    (side) => [
      fill(saddles(side), '#E8AE48', 0.72),
      fill(
        spots(side, { count: 24, radius: 0.85, along: [0.18, 0.42], across: [0.5, 0.92] }),
        '#5B3018',
        0.7,
      ),
    ],
  );
}
