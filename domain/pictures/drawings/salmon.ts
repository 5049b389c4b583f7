import { join, lengthwise, spots, strip, type Surface, tube } from '../curves';
import { fin, fish, type FishColours, lateralLine, scales } from '../fish';
import { fill, INK, line, soft, WHITE } from '../paint';
import { noise, smooth, spell, steps, warp } from '../paths';
import type { Shape } from '../picture';

interface Build {
  /** 1 is a chinook's depth of body. */
  depth: number;
  /** How far the tail's fork cuts in. */
  fork: number;
}

const BACK =
  'M6 51.5C9 45 22 38.5 38 34.5C52 31 68 30.5 82 32.5C100 35 116 42.5 131 44.2Q137 45 137.5 50';
const BELLY =
  'M6 51.5C7 57 22 64 38 67.5C54 71 72 71.5 88 68.5C104 65.5 118 57.5 131 55.8Q137 55 137.5 50';

function salmon(
  { depth, fork }: Build,
  colours: FishColours,
  markings: (side: Surface) => Shape[],
): Shape[] {
  const deep = (d: string): string => warp(d, ([x, y]) => [x, 50 + (y - 50) * depth]);
  return fish(
    {
      back: deep(BACK),
      belly: deep(BELLY),
      fins: [
        fin(deep('M61 33Q66 22 74 19Q79 26 86 30.5L84 35'), 6),
        // Adipose fin
        fin(deep('M109 40Q114 35 118.5 36.5Q120 37.5 118.5 39L116 43'), 0),
        fin(
          `M127 45C138 43 143 34 154 30.5Q153 42 ${154 - fork} 50Q153 58 154 69.5C143 66 138 57 127 55`,
          10,
        ),
      ],
      lowerFins: [
        fin(deep('M73 68Q76 77 84 81Q87 77 87.5 73L81 67'), 3),
        fin(deep('M102 62Q105 72 111 76Q115 68 121 63L118 57'), 5),
      ],
      pectoral: fin(deep('M39 59Q49 60 58 67Q54 70 48 69.5Q42 66 39 61.5'), 3),
      gill: [
        [31, 50 - 11 * depth],
        [43, 53],
        [29, 50 + 15 * depth],
      ],
      mouth: 'M6.6 52Q14 52.5 23 55.5',
      eye: [18.5, 47.3, 2.7],
    },
    colours,
    (side) => [
      line(scales(side, 0.29, 4, 0.125), WHITE, 0.4, 0.22),
      ...markings(side),
      line(lateralLine(side, [0.42, 0.47, 0.5, 0.52]), WHITE, 0.7, 0.7),
    ],
  );
}

function backSpots(side: Surface, count: number, radius: number, stretch = 1): string {
  return spots(side, { count, radius, stretch, along: [0.24, 0.92], across: [0.08, 0.37] });
}

function tailSpots(lobes: 'upper' | 'both', radius: number): string {
  return ['M138 46L151 36', ...(lobes === 'both' ? ['M138 54L151 64'] : [])]
    .map((lobe) =>
      spots(tube(lobe, [7, 8, 3]), { count: 7, radius, along: [0.1, 1], across: [0.1, 0.9] }),
    )
    .join('');
}

export function chinookSalmon(): Shape[] {
  return salmon(
    { depth: 1.04, fork: 5 },
    {
      back: '#1B5061',
      shoulder: '#4A8B99',
      flank: '#B7CFD8',
      belly: '#FBFCFA',
      fin: '#25596A',
      lowerFin: '#326475',
    },
    (side) => [fill(backSpots(side, 40, 0.95, 1.25) + tailSpots('both', 0.85), INK, 0.8)],
  );
}

export function cohoSalmon(): Shape[] {
  return salmon(
    { depth: 0.95, fork: 6 },
    {
      back: '#1F4178',
      shoulder: '#5585BF',
      flank: '#C3D3E4',
      belly: '#FFFFFF',
      fin: '#2B4A7A',
      lowerFin: '#3B5886',
    },
    (side) => [fill(backSpots(side, 26, 0.7) + tailSpots('upper', 0.7), INK, 0.8)],
  );
}

/** In its red and green, which is how everyone tells a sockeye from the other salmon. */
export function sockeyeSalmon(): Shape[] {
  return salmon(
    { depth: 1, fork: 7 },
    {
      back: '#A8232A',
      shoulder: '#CE3832',
      flank: '#E55843',
      belly: '#F39A7E',
      fin: '#47633F',
      lowerFin: '#96302F',
    },
    (side) => {
      const jaw = lengthwise(side, 1, 0.195, 0, 14);
      return [
        soft(
          join(`${lengthwise(side, 0, 0, 0.205, 14)}Q44 52 ${spell(side(0.195, 1))}`, jaw),
          '#67884C',
          0.5,
        ),
        soft(join('M6.3 52Q14 52.5 23 55.5Q29 57.5 35.5 56Q34 61 29.5 65', jaw), '#DADDB4', 0.5),
      ];
    },
  );
}

export function pinkSalmon(): Shape[] {
  return salmon(
    { depth: 0.93, fork: 8 },
    {
      back: '#42597A',
      shoulder: '#8C9FBC',
      flank: '#EDC0C4',
      belly: '#FFF7F4',
      fin: '#445373',
      lowerFin: '#8E586C',
    },
    (side) => [fill(backSpots(side, 19, 1.15, 1.7) + tailSpots('both', 1.15), INK, 0.7)],
  );
}

export function chumSalmon(): Shape[] {
  const bars = (side: Surface): string =>
    steps(9, 0.34, 0.84)
      .map((u, i) => {
        const [top, bottom] = [0.16 + 0.12 * noise(i), 0.72 + 0.16 * noise(i + 20)];
        const width = 0.008 + 0.01 * noise(i + 7);
        return smooth(
          [
            side(u + 0.008, top),
            side(u + width, 0.5),
            side(u - 0.006, bottom),
            side(u - width, 0.54),
          ],
          true,
        );
      })
      .join('');
  return salmon(
    { depth: 0.98, fork: 9 },
    {
      back: '#35544C',
      shoulder: '#73927A',
      flank: '#C7D2BC',
      belly: '#FAFAF0',
      fin: '#3B544E',
      lowerFin: '#596764',
    },
    (side) => [fill(bars(side), '#853D66', 0.5)],
  );
}

export function steelhead(): Shape[] {
  return salmon(
    { depth: 0.9, fork: 2 },
    {
      back: '#456040',
      shoulder: '#8BA172',
      flank: '#D5DCCF',
      belly: '#FFFDF7',
      fin: '#536B49',
      lowerFin: '#875953',
    },
    (side) => [
      fill(strip(tube('M24 52Q70 49.5 135 50.5', [2, 8, 9, 8, 5.5, 1.5])), '#E9798B', 0.9),
      fill(backSpots(side, 56, 0.62) + tailSpots('both', 0.65), INK, 0.8),
    ],
  );
}
