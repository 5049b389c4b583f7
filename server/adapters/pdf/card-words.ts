import { dayOf } from '@tidecall/domain/calendar';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import { findSpecies } from '@tidecall/domain/species';
import { formatDate, formatTime } from '@tidecall/domain/time-words';
import { row, stack, type Block } from './layout';
import type { Box, Paper } from './paper';
import { label, paragraph, type Style } from './text';

const GUTTER = 16;

/** A long name is set smaller, before anything else has to be. */
function sizeFor(name: string, largest: number, lettersThatFit: number): number {
  return largest * Math.min(1, Math.sqrt(lettersThatFit / name.length));
}

function headingOf(paper: Paper, name: string | undefined, width: number, scale: number): Block {
  const style = { align: 'centre', ink: 'brand' } as const;
  if (!name) return label(paper, 'Harvested to order', width, { ...style, size: 9 });
  const size = sizeFor(name, 18, 26) * scale;
  return stack(
    label(paper, 'Harvested to order for', width, style),
    2,
    paragraph(paper, name, width, { ...style, size, weight: 'bold', leading: 1.25 }),
  );
}

function storyOf(paper: Paper, lot: Lot, width: number, scale: number): Block {
  const half = (width - GUTTER) / 2;
  const centred = (text: string | undefined, measure: number, style: Style): Block | number =>
    text
      ? paragraph(paper, text, measure, { ...style, size: style.size * scale, align: 'centre' })
      : 0;
  const fact = (name: string, value: string, detail?: string): Block =>
    stack(
      label(paper, name, half, { align: 'centre', ink: 'brand' }),
      2,
      centred(value, half, { size: 11, weight: 'semibold', leading: 1.28 }),
      centred(detail, half, { size: 9, ink: 'muted' }),
    );
  const harvestedAt = Date.parse(lot.harvestedAt);

  return stack(
    centred(lot.species, width, {
      size: sizeFor(lot.species, 28, 15),
      weight: 'bold',
      leading: 1.2,
    }),
    centred(findSpecies(lot.species)?.scientificName, width, {
      size: 11,
      weight: 'italic',
      ink: 'muted',
    }),
    15 * scale,
    row([0, fact('Where', lot.area)], [half + GUTTER, fact('How', lot.method)]),
    11 * scale,
    row(
      [0, fact('Who', lot.harvesterName, lot.vessel === lot.harvesterName ? '' : lot.vessel)],
      [half + GUTTER, fact('When', formatDate(dayOf(harvestedAt)), formatTime(harvestedAt))],
    ),
  );
}

/** The words above and below the picture, at the largest size that fits. Nothing is ever cut. */
export function fitCardWords(
  paper: Paper,
  lot: Lot,
  restaurantName: string | undefined,
  { width, height }: Pick<Box, 'width' | 'height'>,
): { heading: Block; story: Block } {
  for (let scale = 1; ; scale *= 0.92) {
    const heading = headingOf(paper, restaurantName, width, scale);
    const story = storyOf(paper, lot, width, scale);
    if (heading.height + story.height <= height) return { heading, story };
  }
}
