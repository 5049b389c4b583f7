import {
  bearing,
  dot,
  mix,
  noise,
  type Point,
  POINT_PATTERN,
  polar,
  smooth,
  spell,
  steps,
} from './paths';

/** The point a fraction `t` of the way along a line, by length. */
export type Curve = (t: number) => Point;

/** The point `u` along and `v` across a body. Markings laid out on one need no clipping. */
export type Surface = (u: number, v: number) => Point;

/** The values of `t` at which each segment is sampled. */
const SAMPLE_PARAMETERS = steps(14);
const GOLDEN_RATIO = 0.618034;

/** The control points of each segment of a path with a single M. */
export function segmentsOf(d: string): Point[][] {
  const segments: Point[][] = [];
  let pen: Point | undefined;
  for (const command of d.match(/[MLQC][^MLQCZ]+/g) ?? []) {
    const points = (command.match(POINT_PATTERN) ?? []).map((pair): Point => {
      const [x, y] = pair.split(' ');
      return [Number(x), Number(y)];
    });
    if (pen) segments.push([pen, ...points]);
    pen = points[points.length - 1];
  }
  return segments;
}

function bezier([a = [0, 0], b = a, c, d]: readonly Point[], t: number): Point {
  if (!c) return mix(a, b, t);
  const middle = mix(b, c, t);
  const first = mix(mix(a, b, t), middle, t);
  return d ? mix(first, mix(middle, mix(c, d, t), t), t) : first;
}

interface Sample {
  point: Point;
  /** The arc length from the start of the curve. */
  distance: number;
}

/** Binary search for the first sample at or beyond `distance`. */
function findSampleIndex(samples: readonly Sample[], distance: number): number {
  let low = 0;
  let high = samples.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((samples[middle]?.distance ?? Infinity) < distance) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function follow(segments: readonly Point[][]): Curve {
  const samples: Sample[] = [];
  let length = 0;
  for (const segment of segments) {
    for (const t of SAMPLE_PARAMETERS) {
      const point = bezier(segment, t);
      const last = samples[samples.length - 1]?.point ?? point;
      length += Math.hypot(point[0] - last[0], point[1] - last[1]);
      samples.push({ point, distance: length });
    }
  }
  return (t) => {
    const distance = Math.max(0, Math.min(1, t)) * length;
    const index = findSampleIndex(samples, distance);
    const from = samples[index - 1];
    const to = samples[index];
    if (!to) throw new Error('A curve needs at least one segment');
    if (!from) return to.point;
    return mix(from.point, to.point, (distance - from.distance) / (to.distance - from.distance));
  };
}

export function trace(d: string): Curve {
  return follow(segmentsOf(d));
}

/** A point to the right of the direction of travel, or to the left at a negative distance. */
export function beside(curve: Curve, t: number, distance: number): Point {
  return polar(curve(t), distance, bearing(curve(t - 0.015), curve(t + 0.015)) + 90);
}

/** Reads evenly spaced values as a smooth function from 0 to 1. */
export function profile(values: readonly number[], t: number): number {
  const position = t * (values.length - 1);
  const i = Math.min(values.length - 1, Math.max(0, Math.floor(position)));
  const f = position - i;
  const b = values[i] ?? 0;
  const c = values[i + 1] ?? b;
  const a = values[i - 1] ?? 2 * b - c;
  const d = values[i + 2] ?? 2 * c - b;
  return b + (f * (c - a + f * (2 * a - 5 * b + 4 * c - d + f * (3 * (b - c) + d - a)))) / 2;
}

/** The body around a centre line, as thick as `widths` says from its start to its end. */
export function tube(centre: string, widths: readonly number[]): Surface {
  const curve = trace(centre);
  return (u, v) => beside(curve, u, (v - 0.5) * profile(widths, u));
}

/** The same line from its other end. A reversed outline cuts a hole in the one around it. */
export function reversed(d: string): string {
  return segmentsOf(d)
    .reverse()
    .map((segment, i) => {
      const points = [...segment].reverse();
      const start = i === 0 ? `M${spell(...points.slice(0, 1))}` : '';
      return `${start}${'LQC'.charAt(points.length - 2)}${spell(...points.slice(1))}`;
    })
    .join('');
}

export function sideBetween(back: string, belly: string): Surface {
  const [top, bottom] = [trace(back), trace(belly)];
  return (u, v) => mix(top(u), bottom(u), v);
}

export function lengthwise(surface: Surface, v: number, from = 0, to = 1, count = 10): string {
  return smooth(steps(count, from, to).map((u) => surface(u, v)));
}

/** Joins lines end to start into one closed outline. */
export function join(first: string, ...rest: string[]): string {
  return `${first}${rest.map((d) => d.replace('M', 'L')).join('')}Z`;
}

/** The full-length strip of a surface between two depths. */
export function strip(surface: Surface, top = 0, bottom = 1, count = 16): string {
  return join(lengthwise(surface, top, 0, 1, count), lengthwise(surface, bottom, 1, 0, count));
}

export interface Scatter {
  count: number;
  radius: number;
  along: readonly [from: number, to: number];
  across: readonly [from: number, to: number];
  stretch?: number;
  seed?: number;
}

/** Spots of mixed sizes that look random and never clump. */
export function spots(surface: Surface, scatter: Scatter): string {
  const { count, radius, along, across, stretch = 1, seed = 0 } = scatter;
  return steps(count, ...along)
    .map((u, i) => {
      const depth = ((i + seed) * GOLDEN_RATIO + noise(i + seed) * 0.2) % 1;
      const size = radius * (0.65 + 0.55 * noise(i + seed + 99));
      return dot(surface(u, across[0] + (across[1] - across[0]) * depth), size, stretch);
    })
    .join('');
}

/** A closed outline with an uneven frill. */
export function ruffle(d: string, waves: number, depth: number, seed = 0): string {
  const curve = trace(d);
  const points = Array.from({ length: waves * 2 }, (_, i) =>
    beside(
      curve,
      (i + 0.5 * noise(i + seed)) / (waves * 2),
      (i % 2 ? depth : -depth) * (0.3 + noise(i + seed + 50)),
    ),
  );
  return smooth(points, true);
}
