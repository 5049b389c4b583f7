import {
  follow,
  join,
  lengthwise,
  profile,
  reversed,
  segmentsOf,
  sideBetween,
  type Surface,
  trace,
} from './curves';
import { type Eye, eyes, fill, INK, line, outlined, soft, WHITE } from './paint';
import { mix, type Point, polar, polyline, shrink, smooth, spell, steps } from './paths';
import type { Shape } from './picture';

export interface Fin {
  outline: string;
  rays: string;
}

export interface FishAnatomy {
  /** `back` and `belly` both run from the snout to the root of the tail. */
  back: string;
  belly: string;
  /** The dorsals and the tail. */
  fins: readonly Fin[];
  lowerFins: readonly Fin[];
  pectoral: Fin;
  /** The gill cover's edge: its top, the point it bulges towards, and its bottom. */
  gill: readonly [Point, Point, Point];
  mouth: string;
  eye: Eye;
}

export interface FishColours {
  back: string;
  shoulder: string;
  flank: string;
  belly: string;
  fin: string;
  lowerFin: string;
  iris?: string;
}

/** The outline's first segment leaves the body and its last returns; rays fan out between them. */
export function fin(d: string, rayCount: number): Fin {
  const segments = segmentsOf(d);
  const leading = follow(segments.slice(0, 1));
  const margin = follow(segments.slice(1, -1));
  const trailing = follow(segments.slice(-1));
  const web = (t: number, reach: number): Point => {
    const [x, y] = mix(leading(reach), trailing(1 - reach), t);
    const [edge, chord] = [margin(t), mix(leading(1), trailing(0), t)];
    return [x + (edge[0] - chord[0]) * reach, y + (edge[1] - chord[1]) * reach];
  };
  const rays = steps(rayCount + 2)
    .slice(1, -1)
    .map((t) => `M${spell(web(t, 0.15))}Q${spell(web(t, 0.55), web(t, 0.94))}`);
  return { outline: `${d}Z`, rays: rays.join('') };
}

/** A spine of each height along `root`, with the membrane dipping between them. */
export function spinyFin(root: string, heights: readonly number[], notch: number): Fin {
  const base = trace(root);
  const spines = steps(heights.length).map((t) => ({
    foot: base(t),
    tip: polar(base(t), profile(heights, t), -80 + 28 * t),
  }));
  const webs = spines.map(({ foot, tip }, i) => {
    const next = spines[i + 1];
    if (!next) return `L${spell(tip)}L${spell(polar(foot, 7, 25))}`;
    const dip = mix(next.tip, next.foot, notch);
    return `L${spell(tip)}Q${spell(mix(mix(tip, foot, notch), dip, 0.3), dip)}`;
  });
  return {
    outline: `M${spell(base(0))}${webs.join('')}Z`,
    rays: spines
      .map(({ foot, tip }) => polyline(polar(foot, 1.5, 0), polar(mix(foot, tip, 0.8), 0.4, 0)))
      .join(''),
  };
}

/** Staggered rows of overlapping scale edges over the middle of the side. */
export function scales(side: Surface, from: number, rows: number, rowHeight: number): string {
  return steps(Math.round((0.8 - from) / 0.02), from, 0.8)
    .flatMap((u, column) =>
      steps(rows, 0, rows - 1).map((row) => {
        const v = 0.12 + (row + (column % 2) / 2) * rowHeight;
        const bulge = side(u + 0.032, v + rowHeight / 2);
        return `M${spell(side(u, v))}Q${spell(bulge, side(u, v + rowHeight))}`;
      }),
    )
    .join('');
}

export function lateralLine(side: Surface, depths: readonly number[], from = 0.29): string {
  return smooth(steps(9).map((t) => side(from + (0.95 - from) * t, profile(depths, t))));
}

/** A counter-shaded fish facing left. Its markings lie over the body and under the head's lines. */
export function fish(
  anatomy: FishAnatomy,
  colours: FishColours,
  markings: (side: Surface) => Shape[],
): Shape[] {
  const { back, belly, fins, lowerFins, pectoral, mouth, eye } = anatomy;
  const [gillTop, gillBulge, gillBottom] = anatomy.gill;
  const side = sideBetween(back, belly);
  const tone = (edge: string, depths: readonly number[]): string =>
    join(edge, smooth(steps(20, 1, 0).map((u) => side(u, profile(depths, u)))));
  const gill = `M${spell(gillTop)}Q${spell(gillBulge, gillBottom)}Q${spell(polar(gillBulge, 3, 0), gillTop)}Z`;

  return [
    soft(fins.map(({ outline }) => outline).join(''), colours.fin, 0.8),
    soft(lowerFins.map(({ outline }) => outline).join(''), colours.lowerFin, 0.8),
    line([...fins, ...lowerFins].map(({ rays }) => rays).join(''), WHITE, 0.5, 0.3),
    outlined(join(back, reversed(belly)), colours.flank, colours.back, 1.1),
    fill(tone(belly, [0.62, 0.66, 0.7, 0.7, 0.7, 0.8]), colours.belly),
    fill(join(belly, lengthwise(side, 0.91, 1, 0, 20)), colours.back, 0.18),
    fill(tone(back, [0.55, 0.42, 0.42, 0.44, 0.48, 0.56]), colours.shoulder),
    soft(tone(back, [0.4, 0.25, 0.23, 0.24, 0.27, 0.36]), colours.back, 0.3),
    ...markings(side),
    fill(gill + shrink(gill, [eye[0], eye[1] + 8], 0.56), INK, 0.36),
    line(mouth, INK, 0.9, 0.8),
    soft(pectoral.outline, colours.fin, 0.8),
    line(pectoral.rays, WHITE, 0.5, 0.35),
    ...eyes(colours.iris ?? '#F6EDD0', eye),
  ];
}
