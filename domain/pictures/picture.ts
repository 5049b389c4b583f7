/** One SVG path. Fills use non-zero winding; strokes have round caps and joins. */
export interface Shape {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

/** Plain paths, back to front, so that the app and the printed card draw the same thing. */
export interface Picture {
  width: number;
  height: number;
  shapes: readonly Shape[];
}
