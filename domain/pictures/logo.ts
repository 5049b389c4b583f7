import type { Picture } from './picture';
export function logoPicture(colours: { ink: string; accent: string }): Picture {
  return { width: 100, height: 100, shapes: [{ d: 'M10 60Q30 40 50 60Q70 80 90 60', stroke: colours.ink, strokeWidth: 10 }] };
}
