import { spots } from '../curves';
import { fin, fish, spinyFin } from '../fish';
import { fill, WHITE } from '../paint';
import { mix, polar, spike, steps } from '../paths';
import type { Shape } from '../picture';

export function lingcod(): Shape[] {
  const teeth = steps(5, 0.1, 0.62).map((t) => {
    const root = mix([6.5, 48.8], [27, 55.5], t);
    return spike(root, polar(root, 3 - 2 * t, 100), 1.7);
  });
  return fish(
    {
      back: 'M6.5 49C11 43.5 22 37.5 36 36C52 34.5 66 36 80 38C100 41 118 45.5 134 46.5Q139 47 139.5 51',
      belly:
        'M6.5 49C2 56 20 64.5 36 67C52 69 68 67.5 82 65C100 62 118 56.5 134 55.5Q139 55 139.5 51',
      fins: [
        // One long dorsal, notched between its spiny and soft halves
        spinyFin('M41 37Q60 36 80 40', [6, 10, 12, 13, 13, 12.5, 12, 11, 9, 6], 0.2),
        fin('M84 41Q88 32 94 30.5C106 32 120 36 127 41L125 47', 12),
        fin('M130 47C139 46 144 40 152 37.5Q155 44 154 51Q155 58 152 64.5C144 62 139 56 130 55', 9),
      ],
      lowerFins: [
        fin('M38 65Q39 75 46 79Q49 76 49 72L45 66', 3),
        fin('M86 62Q89 70 94 71.5C106 70 119 66 126 61L124 55', 11),
      ],
      pectoral: fin('M45 53Q55 48.5 65 52C71 59 66 71 57 71.5Q48 68 44 61', 8),
      gill: [
        [35, 39],
        [51, 52],
        [33, 66.3],
      ],
      mouth: 'M6.7 49L27 55.5',
      eye: [22, 44.5, 2.9],
    },
    {
      back: '#3D5142',
      shoulder: '#667F61',
      flank: '#96AE8E',
      belly: '#DDEBD9',
      fin: '#425441',
      lowerFin: '#50664E',
      iris: '#EDCB68',
    },
    (side) => [
      fill(
        spots(side, {
          count: 34,
          radius: 2,
          stretch: 1.4,
          along: [0.22, 0.9],
          across: [0.16, 0.66],
        }),
        '#26332A',
        0.55,
      ),
      fill(
        spots(side, { count: 48, radius: 0.8, seed: 7, along: [0.17, 0.94], across: [0.08, 0.66] }),
        '#E0B15E',
        0.85,
      ),
      fill('M6.5 49L27 55.5L6.2 53.2Q5.3 51 6.5 49Z', '#2B2226'),
      fill(teeth.join(''), WHITE),
    ],
  );
}
