import { INKS, type Paper } from './paper';

/** Something measured but not yet placed, so that a layout can first ask whether it fits. */
export interface Block {
  height: number;
  draw(x: number, y: number): void;
}

export function rule(paper: Paper, width: number): Block {
  const height = 0.6;
  return { height, draw: (x, y) => paper.rect(x, y, width, height).fill(INKS.line) };
}

/** One under another. A number is a gap. */
export function stack(...parts: (Block | number)[]): Block {
  const heightOf = (part: Block | number): number =>
    typeof part === 'number' ? part : part.height;
  return {
    height: parts.map(heightOf).reduce((sum, height) => sum + height, 0),
    draw(x, y) {
      let top = y;
      for (const part of parts) {
        if (typeof part !== 'number') part.draw(x, top);
        top += heightOf(part);
      }
    },
  };
}

/** Side by side with their tops level, each at its distance from the left. */
export function row(...cells: [left: number, block: Block][]): Block {
  return {
    height: Math.max(...cells.map(([, block]) => block.height)),
    draw(x, y) {
      for (const [left, block] of cells) block.draw(x + left, y);
    },
  };
}
