import { lengthwise, spots, strip, type Surface, trace, tube } from '../curves';
import { eyes, fill, line, outlined, soft, WHITE } from '../paint';
import {
  dot,
  ellipse,
  mix,
  place,
  type Point,
  polar,
  polygon,
  polyline,
  spell,
  steps,
} from '../paths';
import type { Shape } from '../picture';

interface Prawn {
  /** The centre line, from the face round to the root of the tail fan. */
  spine: string;
  shell: string;
  dark: string;
  pale: string;
}

const ARCHED = 'M36 41C58 38 84 28 106 30C130 32 143 48 137 63C134 71 127 76 118 78';
const HUMPED = 'M36 41C60 38 88 33 108 27C128 22 143 46 137 62C134 71 127 76 118 78';
const GIRTH = [7, 26, 30, 30, 28, 25, 20, 14, 8];
/** Where the carapace and each plate of the abdomen end. */
const SEAMS = [0.31, 0.41, 0.52, 0.63, 0.74, 0.85];
const ROSTRUM = 'M70 21C50 27 32 36 13 25';
const TAIL_FAN =
  'M1 -4C-6 -10 -15 -13 -19 -10C-20 -6 -10 -2 1 -1ZM1 4C-6 10 -15 13 -19 10C-20 6 -10 2 1 1ZM1 -1Q-17 -7 -23 0Q-17 7 1 1Z';
const ANTENNAE = 'M38 44C14 46 4 58 9 72C15 88 50 94 84 90M38 42C20 44 4 36 7 21C10 6 52 5 92 10';

function prawn({ spine, shell, dark, pale }: Prawn, markings: (body: Surface) => Shape[]): Shape[] {
  const body = tube(spine, GIRTH);
  const rostrum = trace(ROSTRUM);
  const teeth = steps(8, 0.02, 0.74).map((t) =>
    polygon(rostrum(t), polar(rostrum(t + 0.09), 2.8, -95), rostrum(t + 0.08)),
  );
  const legs = steps(5, 0.09, 0.29).map((u, i): [Point, Point, Point] => {
    const hip = body(u, 0.9);
    const knee = polar(hip, 15, 122 - i * 9);
    return [hip, knee, polar(knee, 16, 150 - i * 10)];
  });
  const legBands = legs.flatMap(([hip, knee, toe]) => [
    polyline(mix(hip, knee, 0.6), mix(hip, knee, 0.72)),
    polyline(mix(knee, toe, 0.25), mix(knee, toe, 0.38)),
    polyline(mix(knee, toe, 0.65), mix(knee, toe, 0.76)),
  ]);
  const swimmerets = steps(4, 0.37, 0.62).map((u, i) => {
    const heading = 100 + i * 9;
    return ellipse(...polar(body(u, 1), 3, heading), 8 - i, 1.7, heading);
  });
  const tailRoot = body(0.99, 0.5);
  const fan = place(TAIL_FAN, { at: tailRoot, turn: -12 });
  const seams = SEAMS.map(
    (u) => `M${spell(body(u, 0))}Q${spell(body(u + 0.045, 0.55), body(u - 0.01, 1))}`,
  );
  return [
    line(ANTENNAE, dark, 0.9),
    line(legs.map((leg) => polyline(...leg)).join(''), dark, 1.9),
    line(legBands.join(''), WHITE, 1.2, 0.9),
    outlined(swimmerets.join(''), pale, dark, 0.6),
    outlined(fan, shell, dark, 0.7),
    soft(`${ROSTRUM}C20 34 30 38 37 44.5L50 40Z${teeth.join('')}`, dark, 0.6),
    outlined(strip(body, 0, 1, 26), shell, dark, 0.8),
    fill(strip(body, 0.72, 0.98, 22), pale, 0.8),
    fill(strip(body, 0, 0.2, 26), dark, 0.45),
    line(seams.join(''), dark, 0.9),
    ...markings(body),
    ...eyes(dark, [43, 37.5, 3.6]),
  ];
}

export function spotPrawn(): Shape[] {
  return prawn({ spine: ARCHED, shell: '#EF6F45', dark: '#B53A22', pale: '#FDBE98' }, (body) => [
    line(
      [0.32, 0.52, 0.72].map((v) => lengthwise(body, v, 0.11, 0.29, 5)).join(''),
      WHITE,
      1.2,
      0.9,
    ),
    // The spots sit on the first and fifth plates
    fill(dot(body(0.38, 0.36), 3.2) + dot(body(0.815, 0.4), 2.6), WHITE),
  ]);
}

export function sidestripeShrimp(): Shape[] {
  return prawn({ spine: ARCHED, shell: '#EE6F6A', dark: '#B5363F', pale: '#FBB9AE' }, (body) => [
    line(
      [0.28, 0.48, 0.68].map((v) => lengthwise(body, v, 0.11, 0.96, 16)).join(''),
      WHITE,
      1.3,
      0.92,
    ),
  ]);
}

export function humpbackShrimp(): Shape[] {
  return prawn({ spine: HUMPED, shell: '#E39A6C', dark: '#93352A', pale: '#FAD9B8' }, (body) => [
    fill(
      [0.14, ...SEAMS]
        .map((from) =>
          strip((u, v) => body(from + 0.03 + 0.04 * v + 0.02 * Math.sin(u * 3), u * 0.8), 0, 1, 5),
        )
        .join(''),
      '#93352A',
      0.7,
    ),
    fill(
      spots(body, { count: 26, radius: 0.8, along: [0.06, 0.9], across: [0.2, 0.75] }),
      WHITE,
      0.85,
    ),
  ]);
}
