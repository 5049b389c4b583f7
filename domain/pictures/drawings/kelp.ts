import { join, strip, tube } from '../curves';
import { fill, line, soft } from '../paint';
import { smooth, spell, steps } from '../paths';
import type { Shape } from '../picture';

const TAPER = [0.08, 0.78, 1, 1, 0.96, 0.9, 0.8, 0.66, 0.22];
const STIPES = 'M17 84Q20 72 27 62M17 84Q25 74 36 69M17 84Q28 79 42 81';
const HOLDFAST = 'M17 84L9 85L7 88M17 84L12 91M17 84L18 90L16 93M17 84L23 89L24 92';

/** A ribless blade with frilled edges and a puckered middle. */
function blade(centre: string, width: number, frill: string, middle: string): Shape[] {
  const leaf = tube(
    centre,
    TAPER.map((share) => share * width),
  );
  const edge = (v: number, from: number, to: number): string =>
    smooth(
      steps(44, from, to).map((u) =>
        leaf(u, v + 0.085 * Math.sin(u * 50 + 1.6 * Math.sin(u * 13 + width) + v * 2)),
      ),
    );
  const pleats = steps(15, 0.09, 0.9).flatMap((u) => [
    `M${spell(leaf(u, 0.28))}Q${spell(leaf(u, 0.16), leaf(u + 0.012, 0.08))}`,
    `M${spell(leaf(u, 0.72))}Q${spell(leaf(u, 0.84), leaf(u + 0.012, 0.92))}`,
    `M${spell(leaf(u + 0.02, 0.4))}Q${spell(leaf(u + 0.04, 0.5), leaf(u + 0.02, 0.6))}`,
  ]);
  return [
    soft(join(edge(0, 0, 1), edge(1, 1, 0)), frill, 0.6),
    fill(strip(leaf, 0.27, 0.73), middle),
    line(pleats.join(''), '#33300F', 0.7, 0.35),
  ];
}

export function sugarKelp(): Shape[] {
  return [
    line(STIPES + HOLDFAST, '#57491A', 2.3),
    ...blade('M26 63C34 46 38 26 60 21C82 16 96 26 122 11', 21, '#5F6424', '#7E8232'),
    ...blade('M40 81C58 84 72 76 90 75C112 74 124 88 148 78', 22, '#6E6420', '#8F822E'),
    ...blade('M34 70C52 62 60 46 82 45C108 44 124 60 152 34', 27, '#9C8226', '#C4A63E'),
  ];
}
