import { reversed } from './curves';
import { circle, place, type Placement } from './paths';
import type { Shape } from './picture';

export const INK = '#161B26';
export const WHITE = '#FFFFFF';

export type Eye = readonly [x: number, y: number, radius: number];

export function fill(d: string, colour: string, opacity?: number): Shape {
  return { d, fill: colour, ...(opacity === undefined ? {} : { opacity }) };
}

export function line(d: string, colour: string, width: number, opacity?: number): Shape {
  return { d, stroke: colour, strokeWidth: width, ...(opacity === undefined ? {} : { opacity }) };
}

export function outlined(d: string, colour: string, edge: string, width: number): Shape {
  return { d, fill: colour, stroke: edge, strokeWidth: width };
}

/** A fill whose corners are rounded off by a stroke of its own colour. */
export function soft(d: string, colour: string, width = 1): Shape {
  return outlined(d, colour, colour, width);
}

export function placed(shapes: readonly Shape[], placement: Placement): Shape[] {
  return shapes.map((shape) => ({ ...shape, d: place(shape.d, placement) }));
}

export function eyes(iris: string, ...all: Eye[]): Shape[] {
  const glintingPupil = ([x, y, r]: Eye): string =>
    circle(x, y, r * 0.7) + reversed(circle(x - r * 0.22, y - r * 0.24, r * 0.19));
  return [
    outlined(all.map((eye) => circle(...eye)).join(''), iris, INK, 0.3),
    fill(all.map(glintingPupil).join(''), INK),
  ];
}
