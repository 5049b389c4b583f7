// Every path here is spelled with absolute M, L, Q, C and Z, and spaces between its numbers. Each
// pair of numbers is then a point, so a path can be moved without a renderer's transforms.

export type Point = readonly [x: number, y: number];

export interface Placement {
  /** Where the path's origin lands. */
  at: Point;
  /** Degrees, clockwise. */
  turn?: number;
  scale?: number;
  flip?: boolean;
}

export const POINT_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;

/** The handle length that makes a cubic a quarter of a unit circle. */
const KAPPA = 0.5523;

// Number-to-string conversion dominates drawing time, and the same 2,000 or so values recur.
const textByTenths: Record<number, string> = {};

function formatCoordinate(value: number): string {
  const tenths = Math.round(value * 10);
  return (textByTenths[tenths] ??= String(tenths / 10));
}

function formatPoint(point: Point): string {
  return `${formatCoordinate(point[0])} ${formatCoordinate(point[1])}`;
}

export function spell(...points: Point[]): string {
  return points.map(formatPoint).join(' ');
}

export function mix(a: Point, b: Point, t: number): Point {
  return [a[0] + (b[0] - a[0]) * t, a[1] + (b[1] - a[1]) * t];
}

export function polar(origin: Point, distance: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [origin[0] + distance * Math.cos(radians), origin[1] + distance * Math.sin(radians)];
}

export function bearing(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/** `count` even values, both ends included. */
export function steps(count: number, from = 0, to = 1): number[] {
  return Array.from({ length: count }, (_, i) => from + ((to - from) * i) / (count - 1));
}

/** `count` even angles around a full turn. */
export function around(count: number, start = 0): number[] {
  return steps(count, start, start + 360 - 360 / count);
}

/** From 0 to 1. Integer arithmetic, so that a spot falls in the same place on every engine. */
export function noise(seed: number): number {
  const a = Math.imul(seed + 1, 0x9e3779b1);
  const b = Math.imul(a ^ (a >>> 15), 0x85ebca6b);
  return ((b ^ (b >>> 13)) >>> 0) / 2 ** 32;
}

export function polyline(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function polygon(...points: Point[]): string {
  return `${polyline(...points)}Z`;
}

/** A Catmull-Rom curve through the points. */
export function smooth(points: readonly Point[], closed = false): string {
  const count = points.length;
  const at = (i: number): Point =>
    points[closed ? (i + count) % count : Math.max(0, Math.min(count - 1, i))] ?? [0, 0];
  const handle = (i: number, side: number): Point => [
    at(i)[0] + (at(i + side)[0] - at(i - side)[0]) / 6,
    at(i)[1] + (at(i + side)[1] - at(i - side)[1]) / 6,
  ];
  let d = `M${spell(at(0))}`;
  for (let i = 0; i < (closed ? count : count - 1); i++) {
    d += `C${spell(handle(i, 1), handle(i + 1, -1), at(i + 1))}`;
  }
  return closed ? `${d}Z` : d;
}

export function warp(d: string, move: (point: Point) => Point): string {
  return d.replace(POINT_PATTERN, (_, x: string, y: string) =>
    formatPoint(move([Number(x), Number(y)])),
  );
}

export function place(d: string, { at, turn = 0, scale = 1, flip = false }: Placement): string {
  return warp(d, ([x, y]) => polar(polar(at, (flip ? -x : x) * scale, turn), y * scale, turn + 90));
}

export function shrink(d: string, towards: Point, scale: number): string {
  return warp(d, (point) => mix(towards, point, scale));
}

/** The path together with its reflection in the upright line at `axis`. */
export function mirrored(d: string, axis = 80): string {
  return d + warp(d, ([x, y]) => [2 * axis - x, y]);
}

export function ellipse(x: number, y: number, rx: number, ry: number, turn = 0): string {
  const at = (u: number, v: number): Point => polar(polar([x, y], u * rx, turn), v * ry, turn + 90);
  return (
    `M${spell(at(-1, 0))}C${spell(at(-1, -KAPPA), at(-KAPPA, -1), at(0, -1))}` +
    `C${spell(at(KAPPA, -1), at(1, -KAPPA), at(1, 0))}` +
    `C${spell(at(1, KAPPA), at(KAPPA, 1), at(0, 1))}` +
    `C${spell(at(-KAPPA, 1), at(-1, KAPPA), at(-1, 0))}Z`
  );
}

export function circle(x: number, y: number, radius: number): string {
  return ellipse(x, y, radius, radius);
}

/** Nearly a circle in half the path data, for markings that come by the dozen. */
export function dot([x, y]: Point, radius: number, stretch = 1): string {
  const [left, right, lift] = [x - radius * stretch, x + radius * stretch, (radius * 4) / 3];
  return (
    `M${spell([left, y])}C${spell([left, y - lift], [right, y - lift], [right, y])}` +
    `C${spell([right, y + lift], [left, y + lift], [left, y])}Z`
  );
}

export function box(x: number, y: number, width: number, height: number, radius: number): string {
  const [right, bottom] = [x + width, y + height];
  return (
    `M${spell([right - radius, y])}Q${spell([right, y], [right, y + radius])}` +
    `L${spell([right, bottom - radius])}Q${spell([right, bottom], [right - radius, bottom])}` +
    `L${spell([x + radius, bottom])}Q${spell([x, bottom], [x, bottom - radius])}` +
    `L${spell([x, y + radius])}Q${spell([x, y], [x + radius, y])}Z`
  );
}

/** A spine that narrows from `width` at its root to a blunt point. */
export function spike(root: Point, tip: Point, width: number): string {
  const across = bearing(root, tip) + 90;
  return polygon(
    polar(root, -width / 2, across),
    polar(tip, -width / 9, across),
    polar(tip, width / 9, across),
    polar(root, width / 2, across),
    polar(root, width / 2, across + 90),
  );
}
