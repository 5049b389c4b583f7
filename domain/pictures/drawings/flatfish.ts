import { beside, join, lengthwise, profile, reversed, sideBetween, spots, trace } from '../curves';
import { type Fin, fin } from '../fish';
import { eyes, fill, INK, line, soft, WHITE } from '../paint';
import { type Point, polyline, smooth, steps, warp } from '../paths';
import type { Shape } from '../picture';

interface Flatfish {
  /** The upper edge from snout to tail; the lower edge is its reflection. */
  edge: string;
  /** The height of the fringing fins along their length. */
  fringe: readonly number[];
  tail: string;
  skin: string;
  shade: string;
  fins: string;
  mottle: string;
}

function fringeFin(edge: string, from: number, heights: readonly number[], side: 1 | -1): Fin {
  const curve = trace(edge);
  const along = (t: number): number => from + (0.9 - from) * t;
  const root = (t: number): Point => beside(curve, along(t), -side);
  const tip = (t: number): Point => beside(curve, along(t) + 0.012, side * profile(heights, t));
  return {
    outline: join(smooth(steps(19).map(tip)), smooth(steps(12, 1, 0).map(root))),
    rays: steps(32, 0.05, 0.96)
      .map((t) => polyline(root(t), tip(t)))
      .join(''),
  };
}

function flatfish({ edge, fringe, tail, skin, shade, fins, mottle }: Flatfish): Shape[] {
  const lower = warp(edge, ([x, y]) => [x, 100 - y]);
  const side = sideBetween(edge, lower);
  const allFins = [
    fringeFin(edge, 0.12, fringe, -1),
    fringeFin(lower, 0.24, fringe, 1),
    fin(tail, 9),
  ];
  const pectoral = fin('M43 52Q51 50 59 54Q59 60 53 61Q46 59 43 55', 4);
  return [
    soft(allFins.map(({ outline }) => outline).join(''), fins),
    line(allFins.map(({ rays }) => rays).join(''), WHITE, 0.5, 0.3),
    fill(join(edge, reversed(lower)), skin),
    fill(join(edge, lengthwise(side, 0.26, 1, 0, 20)), shade),
    fill(join(lower, lengthwise(side, 0.84, 1, 0, 20)), mottle, 0.35),
    fill(
      spots(side, {
        count: 34,
        radius: 2.1,
        stretch: 1.3,
        along: [0.29, 0.86],
        across: [0.1, 0.9],
      }),
      INK,
      0.16,
    ),
    fill(
      spots(side, { count: 46, radius: 1, seed: 11, along: [0.24, 0.92], across: [0.07, 0.9] }),
      mottle,
      0.7,
    ),
    // The lateral line arches over the pectoral
    line('M40 47C47 39 57 39 64 46C68 50 76 50 86 50L131 50', mottle, 0.8, 0.85),
    fill('M34 38Q46 52 32 65Q50 52 34 38Z', INK, 0.4),
    line('M8.8 50.5Q14 52 19 56', INK, 0.9, 0.8),
    soft(pectoral.outline, fins, 0.8),
    line(pectoral.rays, WHITE, 0.5, 0.35),
    ...eyes('#EFDDA6', [21, 47.5, 2.9], [26.5, 41.8, 2.9]),
  ];
}

export function pacificHalibut(): Shape[] {
  return flatfish({
    edge: 'M8 50C11 43 24 37 36 31.5C48 26 58 22 70 22.5C92 24 110 42 129 45Q135 46 135.5 50',
    fringe: [0.5, 4, 7, 13, 7.5, 4.5, 1],
    tail: 'M126 45.5C137 44 142 33 153 29Q152 41 148 50Q152 59 153 71C142 67 137 56 126 54.5',
    skin: '#6E6C4E',
    shade: '#57573F',
    fins: '#424433',
    mottle: '#E5E1C3',
  });
}

export function petraleSole(): Shape[] {
  return flatfish({
    edge: 'M8 50C10 43 20 38 28 33C40 24 54 19.5 70 20C96 21 110 41 127 44Q134 45 134.5 50',
    fringe: [0.5, 6, 9, 10, 10, 7.5, 1.5],
    tail: 'M124 44.5Q136 43 146 35Q152 41 153.5 50Q152 59 146 65Q136 57 124 55.5',
    skin: '#B58656',
    shade: '#9B6D42',
    fins: '#7C5333',
    mottle: '#F8E6C6',
  });
}

export function doverSole(): Shape[] {
  return flatfish({
    edge: 'M8 50C8 42 20 35.5 32 32C44 28 56 26.5 70 27C96 28 112 41 129 44.5Q135 45.5 135.5 50',
    fringe: [0.5, 6, 8, 8.5, 8.5, 7, 1.5],
    tail: 'M126 45Q137 43 146 38Q153 41 153.5 50Q153 59 146 62Q137 57 126 55',
    skin: '#86705F',
    shade: '#6C584B',
    fins: '#433732',
    mottle: '#DCCBB8',
  });
}
