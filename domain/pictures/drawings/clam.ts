import { lengthwise, strip, type Surface, trace } from '../curves';
import { fill, line, outlined, placed, WHITE } from '../paint';
import { ellipse, mix, noise, type Point, polyline, shrink, spell, steps, warp } from '../paths';
import type { Shape } from '../picture';

interface Clam {
  /** 1 is a Manila's oval; more is rounder. */
  height: number;
  edge: string;
  shell: string;
  band: string;
  beak: string;
}

const VALVE =
  'M-14 -27C-7 -28 -2 -25 6 -23.5C26 -20 42 -11 42 4C42 21 21 29 -1 29C-24 29 -41 20 -41 4C-41 -7 -33 -14 -25 -19C-22 -22 -20 -26 -14 -27Z';
const UMBO: Point = [-14, -27];

function heightened(shapes: Shape[], height: number): Shape[] {
  return shapes.map((shape) => ({ ...shape, d: warp(shape.d, ([x, y]) => [x, y * height]) }));
}

function valve(
  { height, edge, shell, band, beak }: Clam,
  pattern: (face: Surface) => Shape[],
): Shape[] {
  const rim = trace(VALVE);
  const face: Surface = (u, v) => mix(UMBO, rim(u), v);
  return heightened(
    [
      outlined(VALVE, band, edge, 1),
      fill(shrink(VALVE, UMBO, 0.84), shell),
      fill(shrink(VALVE, UMBO, 0.52), beak, 0.55),
      line(
        [0.25, 0.4, 0.52, 0.63, 0.74, 0.84, 0.92]
          .map((scale) => shrink(VALVE, UMBO, scale))
          .join(''),
        edge,
        0.6,
        0.45,
      ),
      ...pattern(face),
    ],
    height,
  );
}

function pair(front: Shape[], behind = front): Shape[] {
  return [
    ...placed(behind, { at: [114, 41], turn: 20, scale: 0.88, flip: true }),
    ...placed(front, { at: [55, 55], turn: -8, scale: 1.1 }),
  ];
}

function ribs(face: Surface, count: number): string {
  return steps(count, 0.2, 0.84)
    .map((u) => polyline(face(u, 0.2), face(u, 0.99)))
    .join('');
}

export function manilaClam(): Shape[] {
  const zigzags = (face: Surface): string =>
    [0.46, 0.62, 0.77, 0.9]
      .map((v, row) =>
        polyline(
          ...steps(21 + row * 8, 0.2, 0.84).map((u, i) =>
            face(u, v + (i % 2 ? 0.042 : -0.042) * (0.3 + noise(i + row * 40))),
          ),
        ),
      )
      .join('');
  const rays = (face: Surface): string =>
    [0.27, 0.45, 0.65]
      .map((u) => `${lengthwise(face, 1, u, u + 0.065, 4)}L${spell(UMBO)}Z`)
      .join('');
  return pair(
    valve(
      { height: 0.96, edge: '#5C4635', shell: '#DEC9A5', band: '#BCA078', beak: '#F4E9D2' },
      (face) => [fill(rays(face), '#5C4635', 0.36), line(zigzags(face), '#4E392B', 0.75, 0.75)],
    ),
  );
}

export function littleneckClam(): Shape[] {
  return pair(
    valve(
      { height: 1.1, edge: '#756C5B', shell: '#EBE4D2', band: '#C9BEA4', beak: '#FCF9F0' },
      (face) => [
        fill(strip(face, 0.52, 0.63, 28), '#A08A63', 0.35),
        line(ribs(face, 30), '#756C5B', 0.6, 0.55),
      ],
    ),
  );
}

/** One valve lies open to show the purple lining that sets this clam apart. */
export function savouryClam(): Shape[] {
  const lining = [
    outlined(VALVE, '#E6D8EE', '#4A2A1A', 1.2),
    fill(shrink(VALVE, [-2, -4], 0.86), '#A47FC4'),
    fill(shrink(VALVE, [-8, -14], 0.62), '#825AA9', 0.6),
    fill(ellipse(-26, 3, 4, 6.5, 15) + ellipse(27, 3, 4.5, 6, -15), '#CDB5E0'),
  ];
  return pair(
    valve(
      { height: 1.04, edge: '#43240F', shell: '#9A5C2B', band: '#74401D', beak: '#C99660' },
      (face) => [
        fill(shrink(VALVE, UMBO, 0.25), '#EADFE6', 0.5),
        line(
          lengthwise(face, 0.69, 0.62, 0.76) + lengthwise(face, 0.69, 0.57, 0.585, 3),
          WHITE,
          2.4,
          0.55,
        ),
      ],
    ),
    lining,
  );
}
