import { fill, line, outlined, placed, WHITE } from '../paint';
import { type Point, shrink } from '../paths';
import type { Shape } from '../picture';

const VALVE =
  'M-6 -15C10 -15 26 -14.5 38 -12C54 -9 55 8 39 12C20 17 -18 17.5 -37 13C-55 9 -55 -9 -38 -12.5C-29 -14.3 -18 -15 -6 -15Z';
const UMBO: Point = [-8, -15];
const SIPHON = 'M46 -7Q57 -6 67 -6.5Q71 -5 68 -2Q71 1.5 67 2.5Q57 4 46 8Z';
const FOOT = 'M-46 -7C-54 -6 -61 -4 -68 4C-62 9 -53 8 -45 8Z';

export function razorClam(): Shape[] {
  const clam = [
    outlined(SIPHON + FOOT, '#F6E2BF', '#B8955F', 0.8),
    line('M55 -4.5L55.5 4M59 -4.5L59.5 3M63 -4.5L63.2 2', '#B8955F', 0.7),
    outlined(VALVE, '#7D5F22', '#503C15', 1.1),
    fill(shrink(VALVE, UMBO, 0.85), '#AC8733'),
    fill(shrink(VALVE, UMBO, 0.56), '#CFAE5C'),
    fill(shrink(VALVE, UMBO, 0.26), '#EBDFD3', 0.5),
    line(
      [0.26, 0.42, 0.56, 0.7, 0.85, 0.93].map((scale) => shrink(VALVE, UMBO, scale)).join(''),
      '#503C15',
      0.55,
      0.45,
    ),
    line('M-36 5.5Q-24 8.5 -6 8.7M0 8.7L4 8.6', WHITE, 1.7, 0.55),
  ];
  return [
    ...placed(clam, { at: [73, 32], turn: -11, scale: 0.92 }),
    ...placed(clam, { at: [85, 67], turn: -11, scale: 1.02 }),
  ];
}
