import { fill, line, soft, WHITE } from '../paint';
import { circle, ellipse, mirrored, place } from '../paths';
import type { Shape } from '../picture';

// Emblems on a disc, so that none is taken for the portrait of a particular animal.

function disc(colour: string): Shape[] {
  return [fill(circle(80, 50, 40), colour), line(circle(80, 50, 35.5), WHITE, 0.9, 0.4)];
}

export function finfishMark(): Shape[] {
  const colour = '#3C5C88';
  return [
    ...disc(colour),
    soft('M54 50C63 35 82 34 94 47L105 39Q101 50 105 61L94 53C82 66 63 65 54 50Z', WHITE, 1.5),
    line('M70 43Q74 50 70 57', colour, 1.8),
    fill(circle(63, 48.5, 1.8), colour),
  ];
}

export function shellfishMark(): Shape[] {
  const colour = '#386B5E';
  return [
    ...disc(colour),
    soft('M71 65L56 52C54 22 106 22 104 52L89 65L91 71L69 71Z', WHITE, 2),
    line('M80 62L80 36M76.5 62L69 39M83.5 62L91 39M72.5 61L61.5 47M87.5 61L98.5 47', colour, 1.8),
  ];
}

export function crustaceanMark(): Shape[] {
  const colour = '#9C5634';
  return [
    ...disc(colour),
    // Claws, a shell and jointed legs
    line(
      mirrored('M70 52L63 45M68 56L58 55L54 59M69 60L61 63L59 68M73 63L68 68L68 72M76 50L75.5 44'),
      WHITE,
      2.8,
    ),
    soft(
      ellipse(80, 56, 14, 9.5) +
        mirrored('M63 45C54 41 57 30 66 28L64.5 37L72 33C73 40 69 45 63 45Z'),
      WHITE,
    ),
  ];
}

export function otherMark(): Shape[] {
  const wave = 'M-22 0Q-16.5 -6 -11 0Q-5.5 6 0 0Q5.5 -6 11 0Q16.5 6 22 0';
  return [
    ...disc('#6E4F7B'),
    line([37, 50, 63].map((y) => place(wave, { at: [80, y] })).join(''), WHITE, 3.6),
  ];
}
