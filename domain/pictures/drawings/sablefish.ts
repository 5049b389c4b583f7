import { fin, fish, lateralLine, scales } from '../fish';
import { line, WHITE } from '../paint';
import type { Shape } from '../picture';

export function sablefish(): Shape[] {
  return fish(
    {
      back: 'M6 52C8 45.5 22 39 38 36C52 33.5 66 34 80 36C100 39 116 45 132 46.3Q137 47 137.5 50',
      belly:
        'M6 52C7 57 22 63 38 65.5C52 67.5 68 67.5 82 65C100 62 118 55 132 53.7Q137 53 137.5 50',
      fins: [
        // Two dorsals, set well apart
        fin('M48 36Q51 24 57 20Q67 24 74 33L73 37', 7),
        fin('M90 39Q93 29 98 26Q107 35 117 40.5L116 45', 7),
        fin(
          'M128 46.7C139 45 144 36 154 32.5Q152 43 146 50Q152 57 154 67.5C144 64 139 55 128 53.3',
          10,
        ),
      ],
      lowerFins: [
        fin('M44 64Q46 73 53 77.5Q56 74 56 71L51 64', 3),
        fin('M92 61Q95 71 100 74Q108 65 118 59.5L116 55', 7),
      ],
      pectoral: fin('M41 54Q52 52 63 57Q60 64 52 64.5Q45 62 41 58', 5),
      gill: [
        [32, 40],
        [45, 52],
        [30, 63.8],
      ],
      mouth: 'M6.7 52.8Q14 53.5 21 55.8',
      eye: [19, 47, 2.8],
    },
    {
      back: '#1D222C',
      shoulder: '#373F4E',
      flank: '#5C6676',
      belly: '#B3BBC7',
      fin: '#222834',
      lowerFin: '#2E3543',
      iris: '#D5E3D2',
    },
    (side) => [
      line(scales(side, 0.3, 4, 0.125), WHITE, 0.4, 0.11),
      line(lateralLine(side, [0.3, 0.35, 0.44, 0.5]), WHITE, 0.7, 0.55),
    ],
  );
}
