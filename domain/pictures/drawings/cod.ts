import { spots } from '../curves';
import { fin, fish, lateralLine } from '../fish';
import { fill, line, soft } from '../paint';
import type { Shape } from '../picture';

const BARBEL = 'M11.5 57.5Q12.5 62 10 66.5Q14 63.5 14 59Z';

export function pacificCod(): Shape[] {
  return fish(
    {
      back: 'M6 51C7 45 22 36 38 33C50 30.5 64 31.5 78 34.5C98 38.5 116 45 134 46.2Q139 47 139.5 50',
      belly:
        'M6 51C7 58 22 65 38 69C52 72.5 66 71.5 80 67.5C98 62.5 118 55 134 53.8Q139 53 139.5 50',
      fins: [
        // Three dorsals
        fin('M44 34Q46 21 52 17.5Q61 20 66 30L65 34', 6),
        fin('M70 35Q73 24 78 22Q89 27 97 36.5L96 41', 7),
        fin('M102 42Q106 32 110 30.5Q119 35 125 42.5L124 47', 6),
        fin(
          'M130 46.5C139 45 144 38 153 35.5Q155 43 153 50Q155 57 153 64.5C144 62 139 55 130 53.5',
          9,
        ),
      ],
      lowerFins: [
        fin('M35 66Q38 76 47 81Q46 76 46.5 73L42 67', 2),
        fin('M73 67Q76 77 81 78.5Q91 73 97 64.5L96 60', 6),
        fin('M102 59Q106 68 110 69.5Q119 65 124 57.5L123 53', 6),
      ],
      pectoral: fin('M43 52.5Q53 49.5 62 53Q63 61 54 63Q47 61 43 57', 5),
      gill: [
        [34, 37],
        [48, 52],
        [31, 67],
      ],
      mouth: 'M7 53Q15 53 23 56.5',
      eye: [20, 45.5, 3.3],
    },
    {
      back: '#6A5C38',
      shoulder: '#9C8A55',
      flank: '#CDBF92',
      belly: '#FBF7EA',
      fin: '#66593B',
      lowerFin: '#7D7050',
    },
    (side) => [
      fill(
        spots(side, {
          count: 70,
          radius: 0.95,
          stretch: 1.25,
          along: [0.2, 0.93],
          across: [0.07, 0.62],
        }),
        '#4D3F20',
        0.55,
      ),
      line(lateralLine(side, [0.27, 0.23, 0.42, 0.5, 0.5], 0.3), '#FBF7EA', 1),
      soft(BARBEL, '#66593B', 0.6),
    ],
  );
}
