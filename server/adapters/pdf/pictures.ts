import { logoPicture } from '@tidecall/domain/pictures/logo';
import type { Picture } from '@tidecall/domain/pictures/picture';
import { encode } from 'uqr';
import { INKS, type Box, type Ink, type Paper } from './paper';
import { paragraph } from './text';

/** As large as fits in the box, and centred. */
export function drawPicture(paper: Paper, picture: Picture, box: Box): void {
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  const left = box.x + (box.width - picture.width * scale) / 2;
  const top = box.y + (box.height - picture.height * scale) / 2;
  paper.save().translate(left, top).scale(scale).lineCap('round').lineJoin('round');
  for (const { d, fill, stroke, strokeWidth = 1, opacity = 1 } of picture.shapes) {
    // A PDF allows no change of colour between a path and its painting.
    if (fill) paper.fillColor(fill);
    if (stroke) paper.strokeColor(stroke).lineWidth(strokeWidth);
    paper.opacity(opacity).path(d);
    if (fill && stroke) paper.fillAndStroke();
    else if (fill) paper.fill();
    else paper.stroke();
  }
  paper.restore();
}

/** The logo at the height of the box, with the name beside it. */
export function drawBrand(paper: Paper, box: Box, ink: Ink, accent: Ink): void {
  const { x, y, width, height } = box;
  const logo = logoPicture({ ink: INKS[ink], accent: INKS[accent] });
  drawPicture(paper, logo, { ...box, width: height });
  const name = paragraph(paper, 'Tidecall', width, { size: height / 1.35, weight: 'bold', ink });
  name.draw(x + height * 1.3, y);
}

/** Black on white, with the margin of four modules that a scanner needs. */
export function drawQrCode(paper: Paper, text: string, x: number, y: number, side: number): void {
  const { data, size } = encode(text, { ecc: 'Q', border: 4 });
  paper
    .save()
    .translate(x, y)
    .scale(side / size);
  paper.roundedRect(0, 0, size, size, 3).fill(INKS.paper).fillColor('black');
  for (const [top, modules] of data.entries()) {
    for (const [left, dark] of modules.entries()) if (dark) paper.rect(left, top, 1, 1);
  }
  // Filled as one path, so that no seams show between the modules.
  paper.fill().restore();
}
