// pdfkit can wrap or align text of one font only, and a name here may need several.
import { LineBreaker } from 'linebreak';
import { lettersOf, runsOf, type Run, type Weight } from './fonts';
import type { Block } from './layout';
import { INKS, type Ink, type Paper } from './paper';
import { leftToRight } from './reading-order';

export interface Style {
  size: number;
  weight?: Weight;
  ink?: Ink;
  align?: keyof typeof INDENTS;
  /** Extra space between letters, in points. */
  tracking?: number;
  /** The height of a line, as a multiple of the size. */
  leading?: number;
}

const INDENTS = { left: 0, centre: 0.5, right: 1 };
const LEADING = 1.35;
const CAP_HEIGHT = 0.7;

function runWidth(paper: Paper, { font, text }: Run, { size, tracking = 0 }: Style): number {
  return paper.font(font, size).widthOfString(text, { characterSpacing: tracking });
}

function widthOf(paper: Paper, text: string, style: Style): number {
  return runsOf(text, style.weight).reduce((sum, run) => sum + runWidth(paper, run, style), 0);
}

/** The pieces between the places where Unicode allows a line to break. */
function* wordsOf(text: string): Generator<string> {
  const breaker = new LineBreaker(text);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    yield text.slice(start, next.position);
    start = next.position;
  }
}

function wrap(paper: Paper, text: string, width: number, style: Style): string[] {
  const fits = (line: string): boolean => widthOf(paper, line.trimEnd(), style) <= width;
  if (fits(text)) return [text];

  const lines: string[] = [];
  let line = '';
  for (const piece of [...wordsOf(text)].flatMap((word) => (fits(word) ? word : lettersOf(word)))) {
    if (line && !fits(line + piece)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line];
}

/** Centred lines of about one length, rather than a full one over a lone word. */
function balance(paper: Paper, text: string, width: number, style: Style): string[] {
  const lines = wrap(paper, text, width, style);
  if (lines.length === 1) return lines;
  const longestWord = Math.max(...[...wordsOf(text)].map((word) => widthOf(paper, word, style)));
  const least = Math.max(longestWord, widthOf(paper, text, style) / lines.length);
  for (let narrow = least; narrow < width; narrow += style.size) {
    const even = wrap(paper, text, narrow, style);
    if (even.length <= lines.length) return even;
  }
  return lines;
}

/** Spells out a text whose accents are placed one by one, which a search would read as gaps. */
function spellOut(paper: Paper, text: string, draw: () => void): void {
  // Poppler places the text by the axes in force where its span ends, and pdfkit's are upside down.
  const flip = (): Paper => paper.transform(1, 0, 0, -1, 0, paper.page.height);
  paper.markContent('Span', { actual: text });
  draw();
  flip().endMarkedContent();
  flip();
}

function drawLine(paper: Paper, line: string, x: number, baseline: number, style: Style): void {
  const options = {
    lineBreak: false,
    baseline: 'alphabetic',
    characterSpacing: style.tracking,
  } as const;
  paper.fillColor(INKS[style.ink ?? 'text']);
  let left = x;
  for (const run of leftToRight(runsOf(line, style.weight))) {
    const draw = (): Paper =>
      paper.font(run.font, style.size).text(run.text, left, baseline, options);
    if (/\p{M}/u.test(run.text)) spellOut(paper, run.text, draw);
    else draw();
    left += runWidth(paper, run, style);
  }
}

export function paragraph(paper: Paper, text: string, width: number, style: Style): Block {
  const { size, leading = LEADING, align = 'left' } = style;
  const lines = (align === 'centre' ? balance : wrap)(
    paper,
    text.replace(/\s+/g, ' '),
    width,
    style,
  );
  return {
    height: lines.length * size * leading,
    draw(x, y) {
      for (const [index, line] of lines.entries()) {
        const indent = (width - widthOf(paper, line, style)) * INDENTS[align];
        const baseline = y + size * (leading * (index + 0.5) + CAP_HEIGHT / 2);
        drawLine(paper, line, x + indent, baseline, style);
      }
    },
  };
}

/** An amount or a code, which shrinks rather than break, and keeps the height of its style. */
export function figure(paper: Paper, text: string, width: number, style: Style): Block {
  const scale = Math.min(1, (width - 0.1) / widthOf(paper, text, style));
  const { size, leading = LEADING } = style;
  return paragraph(paper, text, width, { ...style, size: size * scale, leading: leading / scale });
}

/** The small capitals that name a fact or a column. */
export function label(paper: Paper, text: string, width: number, style?: Partial<Style>): Block {
  const usual: Style = { size: 7, weight: 'semibold', ink: 'muted', tracking: 0.6 };
  return paragraph(paper, text.toUpperCase(), width, { ...usual, ...style });
}
