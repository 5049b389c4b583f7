import { fill } from './paint';
import { circle } from './paths';
import type { Picture } from './picture';

const BUBBLE =
  'M50 4C75.4 4 96 24.6 96 50C96 75.4 75.4 96 50 96L9 96Q4 96 4 91L4 50C4 24.6 24.6 4 50 4Z';
// Wound against the bubble, so that it cuts the sky out and leaves the wave standing.
const SKY =
  'M50 13C29.6 13 13 29.6 13 50L13 68C19 52 28 40 42 40C50 40 56 44 58.5 51C51 47.5 44.5 52 44.5 59C44.5 67 52 72.5 62 72.5C76 72.5 87 63 87 50C87 29.6 70.4 13 50 13Z';

/** A speech bubble, for the call, holding a wave and the moon that raises it. */
export function logoPicture(colours: { ink: string; accent: string }): Picture {
  return {
    width: 100,
    height: 100,
    shapes: [fill(BUBBLE + SKY, colours.ink), fill(circle(67, 35, 8), colours.accent)],
  };
}
