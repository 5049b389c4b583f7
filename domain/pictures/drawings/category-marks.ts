import { fill, line, soft, WHITE } from '../paint';
import { circle, place } from '../paths';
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
    soft('M74 68L59 56C45 25 115 25 101 56L86 68Q80 72 74 68Z', WHITE, 2),
    line('M80 62L80 38M75 61L66 43M85 61L94 43', colour, 1.8),
  ];
}

export function crustaceanMark(): Shape[] {
  const colour = '#9C5634';
  return [
    ...disc(colour),
    // A pincer
    soft(
      'M71 65C56 58 58 33 78 24C73 33 73 42 78 49Q86 48 93 55Q92 62 86 65ZM83 45Q89 39 88 29C97 35 99 44 95 51Q90 46 83 45ZM72 69L85 69L84 75L73 75Z',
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
