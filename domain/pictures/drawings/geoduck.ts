import { lengthwise, ruffle, strip, type Surface, tube } from '../curves';
import { fill, line, outlined, placed, WHITE } from '../paint';
import { dot, ellipse, noise, type Point, shrink, spell, steps } from '../paths';
import type { Shape } from '../picture';

const VALVE =
  'M2 -22C16 -23 33 -16 34 -1C35 14 21 22 4 22C-8 22 -21 21 -27 15C-32 9 -32 -8 -27 -14C-21 -20 -8 -21 2 -22Z';
const UMBO: Point = [4, -21.5];

export function geoduck(): Shape[] {
  const siphon = tube('M104 60C82 67 62 70 49 55C39 43 38 26 14 24', [38, 27, 21, 18, 16, 13]);
  const tip: Surface = (u, v) => siphon(0.84 + 0.16 * u, v);
  const wrinkles = steps(21, 0.16, 0.95).map((u, i) => {
    const [from, to] = i % 2 ? [0.03, 0.5 + 0.3 * noise(i)] : [0.2 + 0.3 * noise(i), 0.97];
    return `M${spell(siphon(u, from))}Q${spell(siphon(u + 0.018, (from + to) / 2), siphon(u, to))}`;
  });
  const shell = [
    outlined(VALVE, '#E2DAC6', '#85704F', 1.2),
    fill(shrink(VALVE, UMBO, 0.84), '#FBF8EF'),
    fill(shrink(VALVE, UMBO, 0.36), '#EAE2CF'),
    line(
      [0.2, 0.36, 0.5, 0.62, 0.73, 0.84, 0.92]
        .map((scale, i) => ruffle(shrink(VALVE, UMBO, scale), 13, 0.15, i))
        .join(''),
      '#9C8A69',
      0.65,
      0.75,
    ),
  ];
  return [
    // The mantle bulges out of a shell too small to close over it
    outlined(ellipse(115, 62, 35, 23, -10), '#C4914F', '#8F5F2E', 0.9),
    outlined(strip(siphon, -0.04, 1.04, 22), '#C4914F', '#8F5F2E', 0.9),
    fill(ellipse(115, 62, 34.5, 22.5, -10), '#C4914F'),
    fill(strip(siphon, 0.26, 1, 22), '#E9C487'),
    fill(strip(tip, 0, 1, 6), '#8F5A2E', 0.4),
    line(wrinkles.join(''), '#8F5F2E', 0.7, 0.6),
    line(lengthwise(siphon, 0.76, 0.22, 0.76), WHITE, 1.8, 0.4),
    fill(ellipse(13.5, 24, 4.4, 7.7, 5), '#8F5A2E'),
    fill(dot([13.3, 21], 2, 0.8) + dot([12.8, 27], 2, 0.8), '#442813'),
    ...placed(shell, { at: [117, 57], turn: -10, scale: 1.04 }),
  ];
}
