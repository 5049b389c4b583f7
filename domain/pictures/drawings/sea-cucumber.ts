import { join, lengthwise, reversed, sideBetween, spots } from '../curves';
import { fill, outlined } from '../paint';
import { bearing, noise, place, type Placement, steps } from '../paths';
import type { Shape } from '../picture';

const BACK = 'M8 64C6 52 28 33 54 31C76 29 90 41 110 41C126 41 136 33 146 35Q153 37 152 44';
const SOLE = 'M8 64C10 76 30 70 48 68C70 66 84 79 108 78C132 77 151 60 152 44';
const PAPILLA = 'M-5 1.5Q-2 -2 -0.6 -9.5Q0.4 -11 1 -9.5Q2 -2 5 1.5';
const PAPILLA_TIP = 'M-1.9 -4L-0.6 -9.5Q0.4 -11 1 -9.5L2.1 -4Q0 -3 -1.9 -4Z';

export function giantRedSeaCucumber(): Shape[] {
  const body = sideBetween(BACK, SOLE);
  const row = (count: number, v: number, size: number, seed: number): Placement[] =>
    steps(count, 0.1 + 0.1 * v, 0.9 - 0.1 * v).map((even, i) => {
      const u = even + 0.04 * (noise(i + seed) - 0.5);
      return {
        at: body(u, v + 0.7 * v * (1 - v) * (noise(i + seed * 3) - 0.5)),
        turn: bearing(body(u - 0.04, v), body(u + 0.04, v)) + 30 * (u - 0.5),
        scale: size * (0.55 + 0.35 * Math.sin(u * Math.PI) + 0.25 * noise(i + seed * 7)),
      };
    });
  const copies = (d: string, placements: Placement[]): string =>
    placements.map((placement) => place(d, placement)).join('');
  // A negative size hangs a row upside down.
  const edge = [...row(9, 0.02, 1.2, 2), ...row(7, 0.985, -0.75, 5)];
  const near = [...row(8, 0.38, 0.95, 13), ...row(7, 0.72, 0.7, 24)];
  return [
    outlined(join(BACK, reversed(SOLE)), '#B23B2A', '#741E1C', 1.4),
    outlined(copies(PAPILLA, edge), '#C95234', '#741E1C', 0.7),
    fill(join(BACK, lengthwise(body, 0.32, 1, 0, 20)), '#C95234'),
    fill(join(SOLE, lengthwise(body, 0.8, 1, 0, 20)), '#922B23'),
    fill(
      spots(body, {
        count: 26,
        radius: 2.2,
        stretch: 1.5,
        along: [0.1, 0.9],
        across: [0.15, 0.85],
      }),
      '#5E1618',
      0.25,
    ),
    fill(
      spots(body, { count: 60, radius: 0.6, seed: 5, along: [0.03, 0.97], across: [0.1, 0.9] }),
      '#F8C08A',
      0.55,
    ),
    outlined(copies(PAPILLA, near), '#CF5C38', '#741E1C', 0.5),
    fill(copies(PAPILLA_TIP, [...edge, ...near]), '#F8B265'),
  ];
}
