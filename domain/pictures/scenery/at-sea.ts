import { lengthwise, type Surface, trace } from '../curves';
import { fill, line, outlined, placed, soft } from '../paint';
import { box, circle, ellipse, mirrored, mix, smooth, spell, steps } from '../paths';
import type { Shape } from '../picture';
import { PEN, type ScenePalette } from './palette';

const HALF_WAVE = 16;

function wave(x: number, y: number, halves: number): string {
  const swells = Array.from({ length: halves }, (_, i) => {
    const start = x + i * HALF_WAVE;
    return `Q${spell([start + HALF_WAVE / 2, y + (i % 2 ? 6 : -6)], [start + HALF_WAVE, y])}`;
  });
  return `M${spell([x, y])}${swells.join('')}`;
}

/** Drawn last: its first shape hides whatever sits below the waterline. */
function sea({ disc, water }: ScenePalette): Shape[] {
  const surface = wave(24, 117, 7);
  return [fill(`${surface}L128 130L32 130Z`, disc), line(surface + wave(40, 131, 5), water, 4)];
}

export function boat(palette: ScenePalette): Shape[] {
  const { ink, paper, accent, water } = palette;
  return [
    fill(circle(116, 45, 13), accent),
    line('M66 32L35 87M66 32L98 64M57 48L75 48', ink, 1.8),
    line('M66 22L66 92M104 58L104 65', ink, PEN),
    soft('M68 20L80 24L68 28Z', water, 1.5),
    outlined('M77 67L110 67L112 96L75 96Z', paper, ink, PEN),
    fill(box(72, 63.5, 43, 5, 2.5), ink),
    fill(box(82, 74, 9.5, 9, 2) + box(95.5, 74, 9.5, 9, 2), water),
    soft('M30 86Q72 98 130 92Q129 110 120 122L50 122Q36 108 30 86Z', ink, PEN),
    fill(circle(54, 102, 2.6) + circle(65, 103.5, 2.6) + circle(76, 104.3, 2.6), paper),
    line(circle(109, 103, 4.6), accent, PEN),
    ...sea(palette),
  ];
}

export function net({ ink, paper, accent, water }: ScenePalette): Shape[] {
  const [left, right] = [
    trace('M31 62C31 94 42 128 68 130'),
    trace('M105 62C105 94 94 128 68 130'),
  ];
  const bag: Surface = (u, v) => mix(left(u), right(u), v);
  const twine = steps(9, -0.8, 0.8).map((start) =>
    smooth(steps(8, Math.max(0, -start), Math.min(1, 1 - start)).map((u) => bag(u, start + u))),
  );
  return [
    fill('M31 62C31 94 42 128 68 130C94 128 105 94 105 62Z', paper),
    line(mirrored(twine.join(''), 68), water, 1.8),
    line(mirrored(lengthwise(bag, 0), 68), ink, PEN),
    line('M104 57L128 45', ink, 5),
    outlined('M118 45.5L131 39C136 37 140 45 135 47.5L122 54Z', accent, ink, 2.4),
    outlined(ellipse(68, 62, 38, 13), paper, ink, 4.5),
    line(
      circle(119, 102, 5) + circle(129, 85, 3) + circle(60, 33, 4) + circle(74, 24, 2.4),
      water,
      2.2,
    ),
  ];
}

export function fog(palette: ScenePalette): Shape[] {
  const { ink, paper, accent } = palette;
  return [
    fill(circle(108, 47, 16), accent),
    outlined(
      'M47 80C29 80 28 56 47 55C47 30 82 25 90 48C100 44 110 50 110 59C127 58 129 80 112 80Z',
      paper,
      ink,
      PEN,
    ),
    line('M30 91L88 91M99 91L130 91M42 102L58 102M69 102L118 102', ink, 4, 0.45),
    ...sea(palette),
  ];
}

export function buoy(palette: ScenePalette): Shape[] {
  const { ink, paper, accent, water } = palette;
  const upright = [
    line(mirrored('M-16 -84Q-21 -76 -16 -68M-26 -88Q-33 -76 -26 -64', 0), water, PEN),
    outlined(circle(0, -75, 8.5), accent, ink, PEN),
    line(mirrored('M-8 -64L-20 -20M-13 -45L19 -21', 0), ink, PEN),
    outlined(box(-14, -64, 28, 18, 3), water, ink, PEN),
    outlined(
      'M-27 -20L27 -20Q32 -20 32 -14Q31 0 20 6L-20 6Q-31 0 -32 -14Q-32 -20 -27 -20Z',
      paper,
      ink,
      PEN,
    ),
    fill(box(-35, -22, 70, 10, 5), ink),
  ];
  return [...placed(upright, { at: [76, 116], turn: 10 }), ...sea(palette)];
}

export function lighthouse(palette: ScenePalette): Shape[] {
  const { ink, paper, accent, water } = palette;
  const tower = 'M70 56L90 56L96 108L64 108Z';
  return [
    soft(mirrored('M64 42L33 33Q25 44 25 57L64 48Z'), accent, 2),
    fill(tower, paper),
    fill('M68.8 66L91.2 66L92.4 76L67.6 76ZM66.5 86L93.5 86L94.7 96L65.3 96Z', water),
    line(tower, ink, PEN),
    outlined(box(72, 37, 16, 17, 1), accent, ink, PEN),
    soft(
      `M68 36L80 24L92 36Z${box(65, 54, 30, 2, 1)}M44 122Q48 108 62 106L100 106Q112 109 116 122Z`,
      ink,
      PEN,
    ),
    ...sea(palette),
  ];
}
