import { ruffle, trace } from '../curves';
import { fill, line, outlined, placed, WHITE } from '../paint';
import { ellipse, mix, type Point, polyline, shrink, spike, steps, warp } from '../paths';
import type { Shape } from '../picture';

interface Oyster {
  /** 1 is the long teardrop of a Pacific. */
  breadth: number;
  flutes: number;
  fluteDepth: number;
  dark: string;
  mid: string;
  pale: string;
  streak: string;
}

const SHELL =
  'M-50 1C-47 -10 -24 -17 -6 -23C16 -30 48 -25 50 -2C52 20 24 29 0 25C-20 22 -47 12 -50 1Z';
const MEAT = 'M-33 1C-31 -7 -16 -9 -3 -14C14 -20 36 -17 38 -2C39 12 20 19 2 16C-12 14 -31 9 -33 1Z';
const HINGE: Point = [-49, 1];

function broadened(shapes: Shape[], breadth: number): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    d: warp(shape.d, ([x, y]) => [x / breadth, y * breadth]),
  }));
}

function closedShell({ breadth, flutes, fluteDepth, dark, mid, pale, streak }: Oyster): Shape[] {
  const rim = trace(SHELL);
  const layer = (scale: number, seed: number): string =>
    ruffle(
      shrink(SHELL, HINGE, scale),
      Math.round(flutes * (0.4 + 0.6 * scale)),
      fluteDepth * scale,
      seed,
    );
  const ribs = steps(7, 0.27, 0.72).map((t) =>
    spike(mix(HINGE, rim(t), 0.94), mix(HINGE, rim(t), 0.2), 3),
  );
  return broadened(
    [
      outlined(layer(1, 3), pale, dark, 1.1),
      outlined(layer(0.9, 9), mid, dark, 0.9),
      outlined(layer(0.7, 14), pale, dark, 0.7),
      outlined(layer(0.52, 21) + layer(0.3, 30), mid, dark, 0.7),
      fill(ribs.join(''), streak, 0.35),
    ],
    breadth,
  );
}

function halfShell({ breadth, flutes, fluteDepth, dark, mid }: Oyster): Shape[] {
  const mantle = trace(MEAT);
  const gills = steps(22, 0.36, 0.86).map((t) =>
    polyline(mix([8, -2], mantle(t), 0.7), mix([8, -2], mantle(t), 0.92)),
  );
  return broadened(
    [
      outlined(ruffle(SHELL, flutes, fluteDepth), mid, dark, 1.1),
      fill(ruffle(shrink(SHELL, [2, 0], 0.87), flutes, fluteDepth * 0.5), '#FDFCF7'),
      fill(shrink(MEAT, [14, -8], 1.13), '#D8DBDC'),
      outlined(ruffle(MEAT, 19, 0.55, 5), '#D9C198', '#5A4B44', 1),
      line(gills.join(''), '#A98D62', 0.55),
      fill(
        'M-31 1C-29 -6 -15 -7 -3 -12C8 -16 19 -15 22 -9C27 2 17 11 3 11C-10 11 -29 7 -31 1Z',
        '#F6E9CC',
      ),
      // Adductor muscle
      outlined(ellipse(21, -5, 7, 5.8, 35), '#CDAF87', '#F6E9CC', 1.3),
      line('M-21 -1.5Q-12 -3.5 -4 -7M1 -8.5L3 -9', WHITE, 1.8, 0.9),
    ],
    breadth,
  );
}

function oysters(oyster: Oyster): Shape[] {
  return [
    ...placed(closedShell(oyster), { at: [106, 44], turn: 32, scale: 0.92, flip: true }),
    ...placed(halfShell(oyster), { at: [62, 57], turn: 24, scale: 1.04, flip: true }),
  ];
}

export function pacificOyster(): Shape[] {
  return oysters({
    breadth: 1,
    flutes: 17,
    fluteDepth: 1.5,
    dark: '#4A4745',
    mid: '#A39D90',
    pale: '#E2DDCE',
    streak: '#5F4A6B',
  });
}

export function kumamotoOyster(): Shape[] {
  return oysters({
    breadth: 1.18,
    flutes: 13,
    fluteDepth: 2.3,
    dark: '#3B4636',
    mid: '#7F8C67',
    pale: '#CBCFA9',
    streak: '#2B3027',
  });
}
