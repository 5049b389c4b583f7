import { smooth, steps, type Point } from '@tidecall/domain/pictures/paths';
import { speciesPicture } from '@tidecall/domain/pictures/species-picture';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import { fitCardWords } from './card-words';
import { stack } from './layout';
import { drawPdf, INKS, type Ink, type Paper } from './paper';
import { drawBrand, drawPicture, drawQrCode } from './pictures';
import { figure, label } from './text';

// 5 × 7 inches, the size of a table stand or a photo frame, whose lip the margin allows for.
const [WIDTH, HEIGHT, MARGIN, RADIUS] = [360, 504, 14, 18];
const LEFT = 36;
const MEASURE = WIDTH - 2 * LEFT;
const TOP = 34;
const FOOT = 408;
const QR_SIDE = 60;
const SMALLEST_PICTURE = 84;
const GAPS = { overPicture: 5, overShore: 14, overStory: 16, overFoot: 18 };

/** Everything below a gentle swell at this height. `phase` shifts its crests, in wavelengths. */
function swell(y: number, phase: number): string {
  const crests = steps(49).map((along): Point => [
    along * WIDTH,
    y + 2.6 * Math.cos(2 * Math.PI * (along * 4 + phase)),
  ]);
  return `${smooth(crests)}L${WIDTH} ${HEIGHT}L0 ${HEIGHT}Z`;
}

function clipToFrame(paper: Paper, inset: number): void {
  const edge = MARGIN + inset;
  paper.save();
  paper.roundedRect(edge, edge, WIDTH - 2 * edge, HEIGHT - 2 * edge, RADIUS - inset).clip();
}

function drawWaters(paper: Paper, { category }: Lot, shore: number): void {
  const flood = (path: string, ink: Ink, opacity = 1): Paper =>
    paper.fillColor(INKS[ink], opacity).path(path).fill();

  clipToFrame(paper, 0);
  paper.rect(0, 0, WIDTH, FOOT).fill(INKS[category]);
  // Just inside the frame, which leaves a line of the tint down each side.
  clipToFrame(paper, 1.5);
  flood(swell(shore - 7, 0.3), 'paper', 0.45);
  flood(swell(shore, 0), 'paper');
  paper.restore();
  flood(swell(FOOT - 6, 0.8), category);
  flood(swell(FOOT, 0.5), 'brand');
  paper.restore();
}

function drawFoot(paper: Paper, { code }: Lot): void {
  const width = MEASURE - QR_SIDE - 12;
  const top = FOOT + 12;
  stack(
    label(paper, 'Traceable lot', width, { ink: 'brandTint' }),
    figure(paper, code, width, { size: 16, weight: 'bold', ink: 'paper' }),
  ).draw(LEFT, top + 3);
  drawBrand(paper, { x: LEFT, y: top + 42, width, height: 13 }, 'paper', 'moon');
  drawQrCode(paper, code, LEFT + MEASURE - QR_SIDE, top, QR_SIDE);
}

/** The traceability card: always one page, whose picture takes the room that its words leave. */
export function drawCard(lot: Lot, restaurantName?: string): Promise<Buffer> {
  return drawPdf(`${lot.species}, lot ${lot.code}`, [WIDTH, HEIGHT], (paper) => {
    const gaps = Object.values(GAPS).reduce((sum, gap) => sum + gap);
    const room = { width: MEASURE, height: FOOT - TOP - gaps - SMALLEST_PICTURE };
    const { heading, story } = fitCardWords(paper, lot, restaurantName, room);
    const storyTop = FOOT - GAPS.overFoot - story.height;
    const shore = storyTop - GAPS.overStory;
    const y = TOP + heading.height + GAPS.overPicture;
    const pool = { x: LEFT, y, width: MEASURE, height: shore - GAPS.overShore - y };

    drawWaters(paper, lot, shore);
    heading.draw(LEFT, TOP);
    drawPicture(paper, speciesPicture(lot.species, lot.category), pool);
    story.draw(LEFT, storyTop);
    drawFoot(paper, lot);
  });
}
