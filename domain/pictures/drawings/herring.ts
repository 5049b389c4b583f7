import { join, lengthwise, reversed, sideBetween } from '../curves';
import { fin, scales } from '../fish';
import { eyes, fill, INK, line, outlined, soft, WHITE } from '../paint';
import { place } from '../paths';
import type { Shape } from '../picture';

const BACK = 'M-64 -1.5C-56 -8 -38 -13 -16 -13C8 -13 28 -6 46 -3Q49 -2.5 49.5 0';
const BELLY = 'M-64 -1.5C-63 5 -40 14 -16 14C8 14 28 6.5 46 3Q49 2.5 49.5 0';

/** A pair, so that it reads as a small schooling fish and not as a salmon. */
export function pacificHerring(): Shape[] {
  const side = sideBetween(BACK, BELLY);
  const tone = (edge: string, v: number): string => join(edge, lengthwise(side, v, 1, 0, 14));
  const fins = [
    fin('M-17 -12Q-14 -19 -10 -21.5Q-5 -16 2 -13.5L1 -10', 5),
    fin('M43 -3C51 -5 55 -12 65 -14.5Q61 -6 55 0Q61 6 65 14.5C55 12 51 5 43 3', 8),
    fin('M-11 13Q-8 18 -3 19.5Q-2 17 -2 15.5L-5 12', 2),
    fin('M19 8Q21 13 24 14Q30 9.5 37 7.5L36 4', 4),
  ];
  const one = [
    soft(fins.map(({ outline }) => outline).join(''), '#386480', 0.8),
    line(fins.map(({ rays }) => rays).join(''), WHITE, 0.5, 0.3),
    outlined(join(BACK, reversed(BELLY)), '#BFD6E2', '#386480', 1.1),
    fill(tone(BELLY, 0.66), '#FBFDFD'),
    fill(tone(BELLY, 0.89), '#17506F', 0.2),
    fill(tone(BACK, 0.38), '#3F9BB0'),
    soft(tone(BACK, 0.2), '#17506F', 0.3),
    line(scales(side, 0.25, 3, 0.18), WHITE, 0.4, 0.35),
    line('M-43 -7.5Q-36 1 -45 9.5M-63.5 -1.5Q-59 0 -56 3', INK, 0.9, 0.5),
    soft('M-39 5Q-31 5 -25 9Q-33 11 -39 6.5Z', '#386480', 0.8),
    ...eyes('#F6EDD0', [-52.5, -2, 2.9]),
  ];
  return one.map((shape) => ({
    ...shape,
    d: place(shape.d, { at: [71, 29] }) + place(shape.d, { at: [89, 73] }),
  }));
}
