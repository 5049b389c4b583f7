import { ruffle } from '../curves';
import { fill, line, outlined, soft } from '../paint';
import { around, circle, noise, place, type Point, polar, spike, steps } from '../paths';
import type { Shape } from '../picture';

interface Urchin {
  /** The shell's radius; the spines make up the rest of the same overall size. */
  radius: number;
  spineCount: number;
  spineWidth: number;
  dark: string;
  mid: string;
  bright: string;
  tip: string;
}

const WHOLE: Point = [53, 50];
const OPENED: Point = [122, 62];
const REACH = 45;
const GOLDEN_ANGLE = 137.5;
const ROE = 'M2.5 0C5 -3 9 -5.6 13 -5.4C17 -5 20 -2 20 0C20 2 17 5 13 5.4C9 5.6 5 3 2.5 0Z';
const ROE_CREASE = 'M6.5 0Q12 1.4 17.5 0Q12 -0.4 6.5 0Z';

/** One whole, and one opened to show its five tongues of uni. */
function urchins({ radius, spineCount, spineWidth, dark, mid, bright, tip }: Urchin): Shape[] {
  const ring = (centre: Point, share: number, from: number, to: number, seed: number): string =>
    around(Math.round(spineCount * share), seed * 5)
      .map((angle, i) => {
        const reach = to - (to - from) * 0.3 * noise(i + seed * 70);
        const lean = 12 * (noise(i + seed * 31) - 0.5);
        return spike(polar(centre, from, angle), polar(centre, reach, angle + lean), spineWidth);
      })
      .join('');
  // Spines on the near side point at the viewer, so they shorten towards the middle.
  const facing = (layer: number): string =>
    steps(spineCount, 0.02, 1)
      .map((t, i) => {
        const n = i * 3 + layer;
        const angle = i * GOLDEN_ANGLE + layer * 70 + 20 * noise(n);
        const root = polar(WHOLE, radius * Math.sqrt(t) * (1 - layer * 0.07), angle);
        const length = (4 + (REACH - radius - 5) * Math.sqrt(t)) * (1 - layer * 0.2);
        return spike(
          root,
          polar(root, length, angle + 30 * (noise(n) - 0.5)),
          spineWidth * (1 - layer * 0.2),
        );
      })
      .join('');
  const fivefold = (d: string): string =>
    around(5, -74)
      .map((turn) => place(d, { at: OPENED, turn }))
      .join('');
  return [
    fill(ring(WHOLE, 1, radius - 3, REACH, 1), dark),
    fill(circle(...WHOLE, radius), dark),
    ...[mid, bright, tip].map((colour, layer) => fill(facing(layer), colour)),
    soft(ring(OPENED, 0.9, 20, 33 - radius / 10, 5), mid, 0.3),
    outlined(circle(...OPENED, 22.5), '#F7E9D8', mid, 2.4),
    fill(circle(...OPENED, 20.3), '#5C3526'),
    outlined(fivefold(ruffle(ROE, 10, 0.18)), '#F9AE2B', '#E2861A', 0.7),
    fill(fivefold(ROE_CREASE), '#D97812'),
    line(fivefold('M9.5 -2.4Q12.5 -3.9 15.5 -2.8'), '#FFDC82', 1),
  ];
}

export function redSeaUrchin(): Shape[] {
  return urchins({
    radius: 23,
    spineCount: 38,
    spineWidth: 2.6,
    dark: '#5A1228',
    mid: '#951F3A',
    bright: '#C73E52',
    tip: '#E97C80',
  });
}

export function greenSeaUrchin(): Shape[] {
  return urchins({
    radius: 34,
    spineCount: 84,
    spineWidth: 1.9,
    dark: '#34492A',
    mid: '#587D36',
    bright: '#86AB4C',
    tip: '#C0D783',
  });
}
