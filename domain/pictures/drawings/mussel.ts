import { ruffle } from '../curves';
import { fill, line, outlined, placed, soft, WHITE } from '../paint';
import { type Point, shrink, warp } from '../paths';
import type { Shape } from '../picture';

interface Mussel {
  /** 1 is a blue mussel's slim wedge. */
  breadth: number;
  shell: string;
  sheen: string;
  ring: string;
  beak: string;
  meat: string;
}

const VALVE =
  'M-48 8C-46 0 -26 -12 -10 -19C8 -26 42 -19 48 -1C52 14 36 21 18 20C0 19 -14 15 -28 15C-38 15 -49 14 -48 8Z';
const MEAT = 'M-26 5C-20 -3 -8 -11 4 -13C20 -15 36 -9 38 1C39 11 26 13 14 12C0 11 -22 12 -26 5Z';
const UMBO: Point = [-47, 9];

function mussels({ breadth, shell, sheen, ring, beak, meat }: Mussel): Shape[] {
  const broad = (shape: Shape): Shape => ({
    ...shape,
    d: warp(shape.d, ([x, y]) => [x, y * breadth]),
  });
  const open = [
    soft(VALVE, shell),
    fill(shrink(VALVE, [2, 2], 0.9), ring),
    fill(shrink(VALVE, [-14, 3], 0.82), '#E9EEF5'),
    outlined(ruffle(MEAT, 15, 0.4), meat, '#6B3418', 1.2),
    fill(shrink(MEAT, [2, -9], 0.62), WHITE, 0.28),
    line('M-15 5Q8 -1 31 3Q10 8 -15 5', '#A34A16', 0.9),
  ];
  const closed = [
    soft(VALVE, shell),
    fill(shrink(VALVE, UMBO, 0.78), sheen, 0.55),
    fill(shrink(VALVE, UMBO, 0.52), sheen),
    fill(shrink(VALVE, UMBO, 0.22), beak),
    line(
      [0.3, 0.41, 0.52, 0.66, 0.78, 0.87, 0.94].map((scale) => shrink(VALVE, UMBO, scale)).join(''),
      ring,
      0.55,
      0.5,
    ),
    line('M-16 -10Q0 -19 19 -15.5M25 -14L28 -12.8', WHITE, 2, 0.55),
  ];
  return [
    ...placed(open.map(broad), { at: [100, 35], turn: -14, scale: 1.02 }),
    ...placed(closed.map(broad), { at: [62, 69], turn: -6, scale: 1.06 }),
  ];
}

export function blueMussel(): Shape[] {
  return mussels({
    breadth: 0.96,
    shell: '#171F3D',
    sheen: '#324A8C',
    ring: '#93A9DC',
    beak: '#C5CCE0',
    meat: '#F29A3E',
  });
}

export function mediterraneanMussel(): Shape[] {
  return mussels({
    breadth: 1.14,
    shell: '#1E1922',
    sheen: '#4D3A54',
    ring: '#B09FC0',
    beak: '#C4965A',
    meat: '#EE7F35',
  });
}
