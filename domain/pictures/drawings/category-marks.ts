import { fill, line, soft, WHITE } from '../paint';
import { circle, place } from '../paths';
import type { Shape } from '../picture';

// Emblems on a disc, so that none is taken for the portrait of a particular animal.

function disc(colour: string): Shape[] {
  return [fill(circle(80, 50, 40), colour), line(circle(80, 50, 36), WHITE, 0.9, 0.4)];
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
    soft('M74 68L59 56C45 25 115 25 101 56L86 68Q80 72 74 68Z', WHITE, 2),
    line('M80 62L80 38M75 61L66 43M85 61L94 43', colour, 1.8),
  ];
}

export function crustaceanMark(): Shape[] {
  const colour = '#9C5634';
  return [
    ...disc(colour),
    // Each stroke passes behind the carapace to form a pair: eye stalks, arms, then the legs.
    line(
      'M76 41Q80 70 84 41M62 42Q80 64 98 42M53 59Q80 46 107 59M58 68Q80 44 102 68M68 74Q80 44 92 74',
      WHITE,
      3,
    ),
    // Carapace and claws
    soft(
      'M62 53C67 42 93 42 98 53C92 69 68 69 62 53M66 27C50 35 64 52 72 34L64 37ZM94 27C110 35 96 52 88 34L96 37Z',
      WHITE,
      1.5,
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
